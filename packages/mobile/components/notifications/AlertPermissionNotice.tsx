import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { alertsAllowed, askForAlerts } from '../../services/notifications/alerts';
import { Notice } from '../ui';

export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications');
  // As a query, it is read again on the return from the system's settings.
  const allowed = useQuery({
    queryKey: ['alertsAllowed'],
    queryFn: alertsAllowed,
    networkMode: 'always',
  });
  if (allowed.data !== false) return null;
  return (
    <Notice
      icon="bell-off-outline"
      message={t('alertsOff')}
      action={{ label: t('turnOn'), onPress: () => askForAlerts().then(() => allowed.refetch()) }}
    />
  );
}
