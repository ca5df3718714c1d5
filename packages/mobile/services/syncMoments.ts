import { createSignal } from './signal';

const syncMoment = createSignal();

/** Runs when a session opens, the network returns, or the app comes to the foreground. */
export const onSyncMoment = syncMoment.listen;

export function announceSyncMoment(): void {
  void syncMoment.emit();
}
