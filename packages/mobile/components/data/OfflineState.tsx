import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function OfflineState({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation('system');
  return (
    <EmptyState
      compact={compact}
      icon="wifi-off"
      tone="neutral"
      title={t('needsNetwork.title')}
      message={t('needsNetwork.message')}
    />
  );
}
