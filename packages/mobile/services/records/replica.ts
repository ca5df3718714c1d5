import { RECORD_TYPES, type RecordChange } from '@hanekumi/shared';
import { useReplica } from '../../store/records';
import { api } from '../api/api';
import { applyEdits, type Edits } from './recordLists';
import { openReplicaStorage } from './replicaStorage';

interface Replica {
  /** Applies the server's response to one of this device's writes. */
  accept: (change: RecordChange) => Promise<void>;
  pull: () => Promise<void>;
  close: () => void;
}

function updateStore(edits: Edits, complete: boolean): void {
  useReplica.setState(({ lists }) => ({
    complete,
    lists: Object.fromEntries(
      RECORD_TYPES.map((type) => [type, applyEdits(lists[type] ?? [], type, edits)]),
    ),
  }));
}

/** This device's copy of the signed-in user's records, as the server holds them. */
export async function openReplica(): Promise<Replica> {
  const session = new AbortController();
  const storage = await openReplicaStorage(session.signal);
  let { progress } = storage;
  updateStore(new Map(storage.records.map((record) => [record.id, record])), progress.complete);

  /** A pull and a write's response can arrive in either order, and the older must not win. */
  const versions = new Map<string, number>();
  const unsavedIds: string[] = [];

  function applyChanges(changes: RecordChange[], nextProgress = progress): void {
    const edits: Edits = new Map();
    for (const { id, version, record } of changes) {
      if (version <= Math.max(progress.cursor, versions.get(id) ?? 0)) continue;
      versions.set(id, version);
      edits.set(id, record);
      unsavedIds.push(id);
    }
    progress = nextProgress;
    updateStore(edits, progress.complete);
  }

  function saveChanges(): Promise<void> {
    const records = Object.values(useReplica.getState().lists).flat();
    return storage.save(unsavedIds.splice(0), records, progress);
  }

  async function pullPages(): Promise<void> {
    const { changes, hasMore } = await api.listRecordChanges({ query: { after: progress.cursor } });
    if (session.signal.aborted) return;
    const isUpToDate = progress.complete && changes.length === 0 && unsavedIds.length === 0;
    if (isUpToDate) return;
    const cursor = changes.at(-1)?.version ?? progress.cursor;
    applyChanges(changes, { cursor, complete: progress.complete || !hasMore });
    // A full page touches every chunk, so saving after each page would take quadratic time.
    await (hasMore ? pullPages() : saveChanges());
  }

  let lastPull = Promise.resolve();
  return {
    accept(change) {
      applyChanges([change]);
      return saveChanges();
    },
    pull() {
      lastPull = lastPull.then(async () => {
        if (session.signal.aborted) return;
        useReplica.setState({ pullError: null });
        await pullPages().catch((pullError: Error) => {
          if (!session.signal.aborted) useReplica.setState({ pullError });
        });
      });
      return lastPull;
    },
    close() {
      session.abort();
      useReplica.setState(useReplica.getInitialState());
    },
  };
}
