import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../hooks/notifications/useInbox';
import { IconButton } from '../ui';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const { unread } = useInbox();
  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      count={unread.length}
      onPress={() => router.push('/inbox')}
    />
  );
}
