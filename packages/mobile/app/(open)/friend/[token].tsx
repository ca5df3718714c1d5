import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '../../../components/accounts/RequireAccount';
import { FriendLinkOwner } from '../../../components/friends/FriendLinkOwner';
import { Screen } from '../../../components/ui';

export default function FriendLinkScreen(): ReactElement {
  const { t } = useTranslation('friends');
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <Screen key={token} title={t('add')} width="narrow">
      <RequireAccount>
        <FriendLinkOwner token={token} />
      </RequireAccount>
    </Screen>
  );
}
