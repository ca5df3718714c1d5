import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/outbox';
import { Notice } from '../ui';

export function RefusedWritesNotice(): ReactElement | null {
  const { t } = useTranslation('system', { keyPrefix: 'unsent' });
  const count = useOutbox(({ writes }) => writes.filter(({ refusal }) => refusal).length);
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      message={t('refusedCount', { count })}
      action={{ label: t('review'), onPress: () => router.push('/unsent') }}
    />
  );
}
