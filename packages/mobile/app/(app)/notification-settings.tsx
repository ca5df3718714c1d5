import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data/QueryView';
import { AlertPermissionNotice } from '../../components/notifications/AlertPermissionNotice';
import { NotificationSwitches } from '../../components/notifications/NotificationSwitches';
import { Screen } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <Screen title={t('settings')}>
      <AlertPermissionNotice />
      <QueryView query={useApiQuery('getNotificationSettings')}>
        {(saved) => <NotificationSwitches saved={saved} />}
      </QueryView>
    </Screen>
  );
}
