import type { PersonalRecord, RecordType } from '@hanekumi/shared';
import { create } from 'zustand';

/** Each type's records, newest first. */
export type RecordLists = Partial<Record<RecordType, PersonalRecord[]>>;

interface ReplicaState {
  /** What the server is known to hold. Queued writes are laid over it when it is read. */
  lists: RecordLists;
  /** Until this device has pulled to the end once, an empty list proves nothing. */
  complete: boolean;
  pullError: Error | null;
}

export const useReplica = create<ReplicaState>(() => ({
  lists: {},
  complete: false,
  pullError: null,
}));
