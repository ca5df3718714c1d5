import type {
  PairingNight,
  PairingParticipant,
  PairingRevisions,
  PairingSession,
} from '@hanekumi/shared';
import { create } from 'zustand';

export interface PairingDraft {
  id: string;
  session: PairingSession;
}

export interface UndoHistory {
  sessionId: string;
  /** The revisions after this device's last edit. Any other revisions invalidate the history. */
  revisions: PairingRevisions;
  /** Oldest first. */
  snapshots: PairingNight[];
}

interface PairingState {
  /** Sessions that were generated and not yet saved, at most one per event. */
  drafts: PairingDraft[];
  /** Most recently used first. */
  guests: PairingParticipant[];
  undoHistory: UndoHistory | null;
}

export const usePairingStore = create<PairingState>(() => ({
  drafts: [],
  guests: [],
  undoHistory: null,
}));

/** A separate store, so that progress re-renders the progress bar and not the player tiles. */
export const useEngineProgress = create<{ fraction: number }>(() => ({ fraction: 0 }));
