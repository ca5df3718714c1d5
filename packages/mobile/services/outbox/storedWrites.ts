import type { ErrorBody } from '@hanekumi/shared';
import { useOutbox, type QueuedWrite } from '../../store/outbox';
import { emptyOfflineCache } from '../api/offlineCache';
import { userStorage } from '../storage/userStorage';

const storage = userStorage<QueuedWrite>('outbox');
let lastId = 0;
let earlierStores: Promise<unknown> = Promise.resolve();

function show(writes: QueuedWrite[]): void {
  useOutbox.setState({ writes: writes.sort((a, b) => Number(a.id) - Number(b.id)) });
}

function allExcept(id: string): QueuedWrite[] {
  return useOutbox.getState().writes.filter((write) => write.id !== id);
}

export async function loadWrites(): Promise<void> {
  show(Object.values(await storage.readAll()));
  lastId = Number(useOutbox.getState().writes.at(-1)?.id ?? 0);
}

/** Follows the clock, so that browser tabs do not collide, but never goes back with it. */
export function nextWriteId(): string {
  lastId = Math.max(lastId + 1, Date.now());
  return String(lastId);
}

export async function storeWrite(write: QueuedWrite): Promise<void> {
  const stored = storage.write(write.id, write).catch(async () => {
    await emptyOfflineCache();
    await storage.write(write.id, write);
  });
  // The sender must not see this write before an earlier one that is slower to store.
  earlierStores = Promise.allSettled([earlierStores, stored]).then(() => undefined);
  await earlierStores;
  await stored;
  show([...allExcept(write.id), write]);
}

/** On a full device the refusal is kept in memory only, and the next launch resends the write. */
export async function storeRefusal(write: QueuedWrite, refusal: ErrorBody): Promise<void> {
  const refusedWrite = { ...write, refusal };
  await storeWrite(refusedWrite).catch(() => show([...allExcept(write.id), refusedWrite]));
}

export async function removeWrite(id: string): Promise<void> {
  await storage.remove(id);
  show(allExcept(id));
}

/** False once another browser tab has sent it, or a newer write has replaced it. */
export async function isStillStored({ id }: QueuedWrite): Promise<boolean> {
  return (await storage.read(id)) !== undefined;
}
