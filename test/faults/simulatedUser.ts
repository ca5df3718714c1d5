import { setTimeout } from 'node:timers/promises';
import { openSession } from '@hanekumi/server/src/modules/accounts/sessions.service';
import { startHeadlessDevice } from '../app/headlessDevice';

/** The user pauses at this queue length, so that writes are still being made when faults strike. */
const MAX_QUEUE_LENGTH = 20;

export async function waitUntil(isMet) {
  while (!(await isMet())) await setTimeout(20);
}

/** One account on one device, which runs the app's own outbox against `serverUrl`. */
export async function startSimulatedUser({ token, id }, serverUrl) {
  const account = { id };
  const device = await startHeadlessDevice((app) => app.createHttpBackend(serverUrl), {
    token,
    account,
  });
  const { app, storage } = device;
  const countUnsentWrites = () =>
    device.listQueuedWrites().filter(({ refusal }) => !refusal).length;
  const isSignedIn = () => app.useSession.getState().session !== null;
  const savedWrites = [];
  const errorTexts = [];

  return {
    device,
    /** The writes that the app reported as saved, in order. */
    savedWrites,
    /** The sentence that the app showed for each write that it did not save. */
    errorTexts,

    /** Saves writes until `signal` aborts, then waits for the outbox to drain. */
    async saveWrites(buildWrite, signal) {
      while (!signal.aborted) {
        await waitUntil(() => isSignedIn() && countUnsentWrites() < MAX_QUEUE_LENGTH);
        const write = buildWrite();
        try {
          await app.queueWrite(write.name, write.request, { key: write.key, label: write.name });
          savedWrites.push(write);
        } catch (error) {
          errorTexts.push(app.errorText(error));
          await setTimeout(100);
        }
      }
      await waitUntil(() => countUnsentWrites() === 0);
    },

    /** Expires the token and signs in again. Returns the number of writes queued in between. */
    async expireToken(db) {
      await db.$client.query(
        "update sessions set last_used_at = now() - interval '1 year' where user_id = $1",
        [id],
      );
      await waitUntil(() => !isSignedIn());
      const storedKeys = await storage.getAllKeys();
      await app.signIn(await openSession(db, account));
      return storedKeys.filter((key) => key.includes('/outbox/')).length;
    },

    /** Keeps the storage full until it has rejected a write and the outbox has drained. */
    async fillStorage() {
      storage.capacity = 0;
      await waitUntil(() => errorTexts.length > 0 && countUnsentWrites() === 0);
      storage.capacity = Infinity;
    },
  };
}
