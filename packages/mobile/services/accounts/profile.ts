import type { Account, Profile } from '@hanekumi/shared';

import { queuedWrites } from '../../store/outbox';
import { useSession } from '../../store/session';
import { i18n } from '../i18n';
import { queueWrite } from '../outbox/outbox';
import { storeAccount } from '../session/storedSession';

/** Shows and stores the account, with any profile that is still waiting to be sent laid over it. */
export async function adoptAccount(known: Account): Promise<void> {
  const { session } = useSession.getState();
  if (session?.account.id !== known.id) return;
  const account = { ...known, ...queuedWrites('saveProfile').at(-1)?.request.body };
  useSession.setState({ session: { ...session, account } });
  await storeAccount(account);
}

export async function saveProfile(account: Account, profile: Profile): Promise<void> {
  const label = i18n.t('accounts:profile.title');
  await queueWrite('saveProfile', { body: profile }, { key: 'profile', label, href: '/profile' });
  await adoptAccount({ ...account, ...profile });
}
