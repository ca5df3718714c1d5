import type { TimerSegment } from './timerPlan';

/** Two readings of the clock, so elapsed time never depends on how often the app gets to run. */
export interface Stopwatch {
  startedAt: number;
  pausedAt: number | null;
}

export interface TimerPosition {
  segment: TimerSegment;
  /** Rounded up, so a segment shows its full length first and never shows 0. */
  secondsLeft: number;
  /** The elapsed time at which this segment ends. */
  endsAtMs: number;
}

export type TimerCue = 'tick' | 'work' | 'rest' | 'finish';

const TICKING_SECONDS = 3;

export function stopwatchElapsed({ startedAt, pausedAt }: Stopwatch, now: number): number {
  return Math.max(0, (pausedAt ?? now) - startedAt);
}

/** A stopwatch that reads `elapsedMs` at `now`. */
export function stopwatchAt(elapsedMs: number, now: number, paused: boolean): Stopwatch {
  return { startedAt: now - elapsedMs, pausedAt: paused ? now : null };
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

/** 0:45, 12:00 or 1:05:00. */
export function formatCountdown(seconds: number): string {
  const padded = (part: number): string => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes}:${padded(seconds)}`;
  return `${Math.floor(minutes / 60)}:${padded(minutes)}:${padded(seconds)}`;
}
