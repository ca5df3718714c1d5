import { createSignal } from './signal';

const syncMoment = createSignal();

/** Runs when a session opens, the network or the foreground returns, or on pull-to-refresh. */
export const onSyncMoment = syncMoment.listen;

/** Resolves once the promises that the `onSyncMoment` listeners return have. */
export const runSyncListeners = syncMoment.emit;

export function announceSyncMoment(): void {
  void runSyncListeners();
}
