import type { PersonalRecord } from '@hanekumi/shared';
import { StorageError, userStorage } from '../storage/userStorage';

/** Android reads at most 2 MB an entry, and a small chunk is quick to rewrite. */
const CHUNKS = 64;
/** Half of Android's 6 MB, so that the copy never crowds out the outbox. */
const BUDGET_BYTES = 3_000_000;

interface Chunk {
  bytes: number;
  records: PersonalRecord[];
}

export interface PullProgress {
  /** Every change up to this version has been applied. */
  cursor: number;
  complete: boolean;
}

interface ReplicaStorage {
  records: PersonalRecord[];
  progress: PullProgress;
  /** Rewrites the chunks that hold `changedIds`, given all the records as they now are. */
  save: (changedIds: string[], all: PersonalRecord[], progress: PullProgress) => Promise<void>;
}

const chunks = userStorage<Chunk>('records');
const marks = userStorage<PullProgress>('record-pull');

const chunkOf = (id: string): string => String(parseInt(id.slice(-2), 16) % CHUNKS);

export async function openReplicaStorage(closed: AbortSignal): Promise<ReplicaStorage> {
  const progress = (await marks.read('progress')) ?? { cursor: 0, complete: false };
  const stored = Object.entries(await chunks.readAll());
  const sizes = new Map(stored.map(([name, { bytes }]) => [name, bytes]));
  const stale = new Set<string>();
  let lastSave = Promise.resolve();

  async function writeChunk(name: string, records: PersonalRecord[]): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(records)).length;
    const used = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    if (closed.aborted || used - (sizes.get(name) ?? 0) + bytes > BUDGET_BYTES) return;
    await chunks.write(name, { bytes, records });
    sizes.set(name, bytes);
    stale.delete(name);
  }

  const write: ReplicaStorage['save'] = async (changedIds, all, reached) => {
    for (const id of changedIds) stale.add(chunkOf(id));
    const rewritten = new Map([...stale].map((name) => [name, [] as PersonalRecord[]]));
    for (const record of all) rewritten.get(chunkOf(record.id))?.push(record);
    for (const [name, records] of rewritten) await writeChunk(name, records);
    // The stored cursor waits for every chunk, so whatever did not fit is pulled again next time.
    if (stale.size === 0 && !closed.aborted) await marks.write('progress', reached);
  };

  return {
    records: stored.flatMap(([, { records }]) => records),
    progress,
    save(...state) {
      lastSave = lastSave
        .then(() => write(...state))
        .catch((error: unknown) => {
          if (!(error instanceof StorageError)) throw error;
        });
      return lastSave;
    },
  };
}
