import type { EndpointName, ErrorBody, RequestOf } from '@hanekumi/shared';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export interface WriteSubject {
  /** Names the record that the write changes. */
  key: string;
  /** What the user calls that record. */
  label: string;
  /** The screen on which a refused write can be put right. */
  href?: string;
}

export interface QueuedWrite<N extends EndpointName = EndpointName> extends WriteSubject {
  /** Sorts in the order in which the writes were made. */
  id: string;
  name: N;
  request: RequestOf<N>;
  refusal?: ErrorBody;
}

/** Mirrors the signed-in user's stored outbox, oldest first. */
export const useOutbox = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

export function queuedWrites<N extends EndpointName>(
  name: N,
  { writes } = useOutbox.getState(),
): QueuedWrite<N>[] {
  return writes.filter((write) => write.name === name) as unknown as QueuedWrite<N>[];
}

export function useQueuedWrites<N extends EndpointName>(name: N): QueuedWrite<N>[] {
  return useOutbox(useShallow((outbox) => queuedWrites(name, outbox)));
}
