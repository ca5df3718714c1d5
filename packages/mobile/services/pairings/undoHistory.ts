import { includesRevisions, markRoundPlayed, type PairingNight } from '@hanekumi/shared';
import { usePairingStore, type UndoHistory } from '../../store/pairings';
import type { LoadedSession } from './localSessions';
import { updateSession } from './sessionWrites';

const MAX_UNDO_STEPS = 50;

/** Empty once another organiser has edited the session, since undoing would overwrite that edit. */
export function getUndoSnapshots(
  { id, session }: LoadedSession,
  history: UndoHistory | null = usePairingStore.getState().undoHistory,
): PairingNight[] {
  const isValid =
    history?.sessionId === id &&
    includesRevisions(history.revisions, session.revisions) &&
    includesRevisions(session.revisions, history.revisions);
  return isValid ? history.snapshots : [];
}

async function updateWithHistory(
  base: LoadedSession,
  night: PairingNight,
  snapshots: PairingNight[],
): Promise<void> {
  const { revisions } = await updateSession(base, night);
  usePairingStore.setState({
    undoHistory: { sessionId: base.id, revisions, snapshots: snapshots.slice(-MAX_UNDO_STEPS) },
  });
}

export function applyEdit(base: LoadedSession, night: PairingNight): Promise<void> {
  return updateWithHistory(base, night, [...getUndoSnapshots(base), base.session]);
}

/** Only the mark itself can be undone: earlier snapshots could change the played round. */
export function applyRoundPlayed(base: LoadedSession, roundIndex: number): Promise<void> {
  return updateWithHistory(base, markRoundPlayed(base.session, roundIndex), [base.session]);
}

/** Returns the restored snapshot, or undefined if the history is empty. */
export async function undoLastEdit(base: LoadedSession): Promise<PairingNight | undefined> {
  const snapshots = getUndoSnapshots(base);
  const snapshot = snapshots.at(-1);
  if (snapshot) await updateWithHistory(base, snapshot, snapshots.slice(0, -1));
  return snapshot;
}
