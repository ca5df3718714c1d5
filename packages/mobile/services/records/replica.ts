import { RECORD_TYPES, type RecordChange } from '@hanekumi/shared';
import { useReplica } from '../../store/records';
import { api } from '../api/api';
import { applyEdits, type Edits } from './recordLists';
import { openReplicaStorage } from './replicaStorage';

interface Replica {
  /** Takes the server's answer to one of this device's writes. */
  accept: (change: RecordChange) => Promise<void>;
  pull: () => Promise<void>;
  close: () => void;
}

function show(edits: Edits, complete: boolean): void {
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
  show(new Map(storage.records.map((record) => [record.id, record])), progress.complete);

  /** A pull and a write's answer can arrive in either order, and the older must not win. */
  const versions = new Map<string, number>();

  async function apply(changes: RecordChange[], reached = progress): Promise<void> {
    const edits: Edits = new Map();
    for (const { id, version, record } of changes) {
      if (version <= Math.max(progress.cursor, versions.get(id) ?? 0)) continue;
      versions.set(id, version);
      edits.set(id, record);
    }
    progress = reached;
    show(edits, progress.complete);
    await storage.save(
      [...edits.keys()],
      Object.values(useReplica.getState().lists).flat(),
      progress,
    );
  }

  async function pullPages(): Promise<void> {
    const { changes, hasMore } = await api.listRecordChanges({ query: { after: progress.cursor } });
    if (session.signal.aborted || (changes.length === 0 && progress.complete)) return;
    const cursor = changes.at(-1)?.version ?? progress.cursor;
    await apply(changes, { cursor, complete: progress.complete || !hasMore });
    if (hasMore) await pullPages();
  }

  let lastPull = Promise.resolve();
  return {
    accept: (change) => apply([change]),
    pull() {
      lastPull = lastPull.then(async () => {
        if (session.signal.aborted) return;
        useReplica.setState({ pullError: null });
        await pullPages().catch((pullError: Error) => useReplica.setState({ pullError }));
      });
      return lastPull;
    },
    close() {
      session.abort();
      useReplica.setState(useReplica.getInitialState());
    },
  };
}
