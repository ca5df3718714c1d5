import type { PersonalRecord } from '@hanekumi/shared';
import { StorageError, userStorage } from '../storage/userStorage';
import { MAX_CHUNK_BYTES } from './chunkLimit';

/** Records are partitioned by id, so that a write replaces one small entry. */
const CHUNK_COUNT = 64;

export interface PullProgress {
  /** Every change up to this version has been applied. */
  cursor: number;
  complete: boolean;
}

interface ReplicaStorage {
  records: PersonalRecord[];
  progress: PullProgress;
  /** Rewrites the chunks that contain `changedIds` from `records`, which is the whole replica. */
  save: (changedIds: string[], records: PersonalRecord[], progress: PullProgress) => Promise<void>;
}

const chunkStorage = userStorage<PersonalRecord[]>('records');
const progressStorage = userStorage<PullProgress>('record-pull');

const getChunkName = (id: string): string => String(parseInt(id.slice(-2), 16) % CHUNK_COUNT);

/** Resolves to false if the chunk exceeds `MAX_CHUNK_BYTES` or the device is full. */
async function tryWriteChunk(name: string, records: PersonalRecord[]): Promise<boolean> {
  if (new TextEncoder().encode(JSON.stringify(records)).length > MAX_CHUNK_BYTES) return false;
  try {
    await chunkStorage.write(name, records);
    return true;
  } catch (error) {
    if (error instanceof StorageError) return false;
    throw error;
  }
}

export async function openReplicaStorage(signal: AbortSignal): Promise<ReplicaStorage> {
  const dirtyChunkNames = new Set<string>();
  let lastSave = Promise.resolve();

  const writeChanges: ReplicaStorage['save'] = async (changedIds, records, progress) => {
    for (const id of changedIds) dirtyChunkNames.add(getChunkName(id));
    const chunks = new Map([...dirtyChunkNames].map((name) => [name, [] as PersonalRecord[]]));
    for (const record of records) chunks.get(getChunkName(record.id))?.push(record);
    for (const [name, chunk] of chunks) {
      if (!signal.aborted && (await tryWriteChunk(name, chunk))) dirtyChunkNames.delete(name);
    }
    if (signal.aborted) return;
    // Without stored progress, the next launch reports the replica as incomplete and pulls it again.
    if (dirtyChunkNames.size > 0) await progressStorage.remove('progress');
    else await progressStorage.write('progress', progress);
  };

  return {
    progress: (await progressStorage.read('progress')) ?? { cursor: 0, complete: false },
    records: Object.values(await chunkStorage.readAll()).flat(),
    save(changedIds, records, progress) {
      lastSave = lastSave
        .then(() => writeChanges(changedIds, records, progress))
        .catch((error: unknown) => {
          // A cursor that could not be stored only makes the next pull repeat some changes.
          if (!(error instanceof StorageError)) throw error;
        });
      return lastSave;
    },
  };
}
