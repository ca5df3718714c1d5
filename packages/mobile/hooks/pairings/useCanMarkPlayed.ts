import type { LoadedSession } from '../../services/pairings/localSessions';
import { useDebouncedValue } from '../useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * False just after a save or a mark. "Mark played" then appears at the position of the button that
 * was pressed, so a double tap would mark a round that has not been played.
 */
export function useCanMarkPlayed({ session, syncState }: LoadedSession): boolean {
  const markableRoundIndex = syncState === 'unsaved' ? null : session.playedRounds;
  return useDebouncedValue(markableRoundIndex, DOUBLE_TAP_INTERVAL_MS) === session.playedRounds;
}
