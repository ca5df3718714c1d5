import type { InboxItem } from '@hanekumi/shared';

/** A message counts as delivered once the listener's promise resolves. */
export type PushListener = (message: InboxItem) => Promise<void>;

export interface PushChannel {
  /** Tells the server that this device wants the signed-in user's notifications. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: PushListener): () => void;
}
