import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '../../../components/accounts/RequireAccount';
import { AcceptInvite } from '../../../components/invites/AcceptInvite';
import { InviteBeforeSignIn } from '../../../components/invites/InviteBeforeSignIn';
import { Screen } from '../../../components/ui';
import { useSession } from '../../../store/session';

export default function InviteLinkScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const { token } = useLocalSearchParams<{ token: string }>();
  const signedIn = useSession(({ session }) => session !== null);
  const acceptance = (
    <RequireAccount>
      <AcceptInvite token={token} />
    </RequireAccount>
  );
  return (
    <Screen key={token} title={t('title')} width="narrow">
      {signedIn ? acceptance : <InviteBeforeSignIn token={token}>{acceptance}</InviteBeforeSignIn>}
    </Screen>
  );
}
