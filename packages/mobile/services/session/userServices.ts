import { loadDrafts } from '../../store/drafts';
import { keepAnswersOffline, loadOfflineCache } from '../api/offlineCache';
import { queryClient } from '../api/queries';
import { drainOutbox, stopSending } from '../outbox/sender';
import { loadWrites } from '../outbox/storedWrites';
import { loadWriteSequence } from '../outbox/writeSequence';
import { setStorageOwner } from '../storage/userStorage';
import { onSyncMoment } from '../syncMoments';
import { featureStartups } from './featureStartups';

/** Loads one user's outbox, cache and drafts. The returned function unloads them, deleting nothing. */
export async function startUserServices(userId: string): Promise<() => void> {
  setStorageOwner(userId);
  queryClient.clear();
  await Promise.all([loadWrites(), loadWriteSequence(), loadOfflineCache(), loadDrafts()]);
  const stops = [
    keepAnswersOffline(),
    onSyncMoment(drainOutbox),
    onSyncMoment(() => queryClient.invalidateQueries({}, { cancelRefetch: false })),
    ...(await Promise.all(featureStartups.map(async (start) => start(userId)))),
  ];
  return () => {
    stops.forEach((stop) => stop());
    stopSending();
    queryClient.clear();
  };
}
