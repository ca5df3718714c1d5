import { z } from 'zod';
import type { TimerSegment } from './timerPlan';

/** Elapsed time is read off the clock, so it never depends on how often the app gets to run. */
export const stopwatchSchema = z.object({
  bankedMs: z.number(),
  /** Null while paused. */
  runningSince: z.number().nullable(),
});
export type Stopwatch = z.infer<typeof stopwatchSchema>;

export interface TimerPosition {
  segment: TimerSegment;
  /** Rounded up, so a segment shows its full length first and never shows 0. */
  secondsLeft: number;
  /** The elapsed time at which this segment ends. */
  endsAtMs: number;
}

export type TimerCue = 'tick' | 'work' | 'rest' | 'finish';

const TICKING_SECONDS = 3;

export function stopwatchElapsed({ bankedMs, runningSince }: Stopwatch, now: number): number {
  return bankedMs + Math.max(0, now - (runningSince ?? now));
}

/** Null once the last segment has run out. */
export function timerPosition(
  segments: readonly TimerSegment[],
  elapsedMs: number,
): TimerPosition | null {
  let endsAtMs = 0;
  for (const segment of segments) {
    endsAtMs += segment.seconds * 1000;
    if (elapsedMs < endsAtMs) {
      return { segment, secondsLeft: Math.ceil((endsAtMs - elapsedMs) / 1000), endsAtMs };
    }
  }
  return null;
}

/** The sound that belongs to this second, if any. */
export function timerCue(position: TimerPosition | null): TimerCue | null {
  if (!position) return 'finish';
  const { segment, secondsLeft } = position;
  if (segment.kind !== 'countIn' && secondsLeft === segment.seconds) return segment.kind;
  return secondsLeft <= TICKING_SECONDS ? 'tick' : null;
}
