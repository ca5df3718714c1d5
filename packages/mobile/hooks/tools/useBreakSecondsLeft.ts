import { BREAK_SECONDS, type MatchState } from '@hanekumi/shared';
import { useMemo } from 'react';
import { useScoreboard } from '../../store/scoreboard';
import { useElapsed } from './useElapsed';

/** Null outside a break. */
export function useBreakSecondsLeft({ gameOver }: MatchState): number | null {
  const runningSince = useScoreboard((scoreboard) => scoreboard.breakStartedAt);
  const stopwatch = useMemo(() => ({ bankedMs: 0, runningSince }), [runningSince]);
  const seconds = gameOver ? BREAK_SECONDS.betweenGames : BREAK_SECONDS.interval;
  const elapsedMs = useElapsed(stopwatch, seconds * 1000);
  return runningSince === null ? null : Math.max(0, seconds - Math.floor(elapsedMs / 1000));
}
