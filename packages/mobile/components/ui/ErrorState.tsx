import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => unknown;
  /** A strip, for a section or above data that is still worth showing. */
  compact?: boolean;
}

export function ErrorState({ message, title, onRetry, compact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const action = onRetry && { label: t('retry'), onPress: onRetry };
  return compact ? (
    <Notice tone="danger" title={title} message={message} action={action} />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={message}
      action={action}
    />
  );
}
