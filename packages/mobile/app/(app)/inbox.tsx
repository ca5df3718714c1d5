import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data/QueryView';
import { AlertPermissionNotice } from '../../components/notifications/AlertPermissionNotice';
import { InboxRow } from '../../components/notifications/InboxRow';
import { EmptyState, IconButton, List, Screen } from '../../components/ui';
import { useInbox } from '../../hooks/notifications/useInbox';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { query, unread, markRead } = useInbox();

  const actions = (
    <>
      {unread.length > 0 && (
        <IconButton icon="check-all" label={t('markAllRead')} onPress={() => markRead(unread)} />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings')}
        onPress={() => router.push('/notification-settings')}
      />
    </>
  );
  return (
    <Screen refreshable title={t('title')} actions={actions}>
      <AlertPermissionNotice />
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="bell-outline" title={t('empty')} message={t('emptyHint')} />
          ) : (
            <List>
              {items.map((item) => (
                <InboxRow key={item.id} item={item} />
              ))}
            </List>
          )
        }
      </QueryView>
    </Screen>
  );
}
