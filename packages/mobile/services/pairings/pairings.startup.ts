import { usePairingStore } from '../../store/pairings';
import { onWriteSent } from '../outbox/outbox';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';
import { resetWriterId } from './revisionClock';
import { cacheSavedSession, evictDeletedSession, prefetchSessions } from './sessionCache';
import { loadSessionDrafts } from './sessionDrafts';
import { loadGuests } from './storedGuests';

export const pairingsStartup: Startup = async () => {
  await Promise.all([loadSessionDrafts(), loadGuests()]);
  const subscriptions = [
    onSyncMoment(prefetchSessions),
    onWriteSent('savePairingSession', cacheSavedSession),
    onWriteSent('deletePairingSession', (_, { params }) => evictDeletedSession(params.sessionId)),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    usePairingStore.setState(usePairingStore.getInitialState());
    resetWriterId();
  };
};
