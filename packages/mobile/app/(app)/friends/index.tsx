import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { BlockedPeople } from '../../../components/friends/BlockedPeople';
import { FriendList } from '../../../components/friends/FriendList';
import { List, ListRow, Screen } from '../../../components/ui';
import { useApiQuery } from '../../../hooks/useApiQuery';

/** Two people often add each other side by side, each with this screen open. */
const POLL_MS = 5000;

export default function FriendsScreen(): ReactElement {
  const { t } = useTranslation(['friends', 'invites']);
  const query = useApiQuery('listFriends', undefined, { refetchInterval: POLL_MS });
  return (
    <Screen refreshable title={t('title')}>
      <List>
        <ListRow
          icon="qrcode"
          title={t('link.title')}
          onPress={() => router.push('/friends/link')}
        />
        <ListRow
          icon="qrcode-scan"
          title={t('invites:scan.title')}
          onPress={() => router.push('/scan')}
        />
      </List>
      <QueryView query={query}>{(friends) => <FriendList friends={friends} />}</QueryView>
      <BlockedPeople />
    </Screen>
  );
}
