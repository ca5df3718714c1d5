import type { Session } from '@hanekumi/shared';
import { dismissConfirmation } from '../../store/confirmation';
import { clearPendingSignIn } from '../../store/pendingSignIn';
import { useSession } from '../../store/session';
import { dismissAllToasts } from '../../store/toasts';
import { api, onTokenRefused } from '../api/api';
import { inBackground } from '../background';
import { wipeUserStorage } from '../storage/userStorage';
import { announceSyncMoment } from '../syncMoments';
import { announceSignOut } from './startup';
import { clearStoredSession, readStoredSession, storeSession } from './storedSession';
import { startUserServices } from './userServices';

let stopUserServices: (() => void) | undefined;

async function open(session: Session): Promise<void> {
  stopUserServices = await startUserServices(session.account.id);
  useSession.setState({ session, expired: false });
  announceSyncMoment();
}

function close({ expired = false } = {}): void {
  // Their buttons would act on the data of a user who is no longer signed in.
  dismissConfirmation();
  dismissAllToasts();
  stopUserServices?.();
  stopUserServices = undefined;
  useSession.setState({ session: null, expired });
}

/** The outbox and the cache stay on the device, for when the same person signs in again. */
function expire(): Promise<void> {
  close({ expired: true });
  return clearStoredSession();
}

/** Opens the stored session, without a network. The returned function closes it. */
export function restoreSession(): () => void {
  useSession.setState({ restored: false });
  inBackground(
    readStoredSession()
      .then((session) => session && open(session))
      .finally(() => useSession.setState({ restored: true })),
  );
  const stopListening = onTokenRefused(expire);
  return () => {
    stopListening();
    close();
  };
}

export async function signIn(session: Session): Promise<void> {
  await storeSession(session);
  await open(session);
  clearPendingSignIn();
}

/** Removes everything of this user from the device. It works offline too. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([announceSignOut()]);
  inBackground(api.deleteSession());
  close();
  await clearStoredSession();
  await wipeUserStorage();
}
