import {
  boardSchema,
  DEFAULT_TIMER_PLAN,
  stopwatchElapsed,
  stopwatchSchema,
  timerPlanSchema,
  timerSegmentSchema,
  type Stopwatch,
  type TimerPlan,
} from '@hanekumi/shared';
import { z } from 'zod';
import { deviceStore } from './deviceStore';

export const MOST_TIMER_PRESETS = 30;

const presetSchema = z.object({ name: z.string(), plan: timerPlanSchema });
export type TimerPreset = z.infer<typeof presetSchema>;

const runSchema = z.object({
  segments: z.array(timerSegmentSchema),
  stopwatch: stopwatchSchema,
  /** A practice menu has one drill for each set. */
  menu: z
    .object({
      name: z.string(),
      drills: z.array(z.object({ name: z.string(), board: boardSchema })),
    })
    .optional(),
});
export type TimerRun = z.infer<typeof runSchema>;

export const useTimer = deviceStore(
  'timer',
  z.object({
    plan: timerPlanSchema,
    presets: z.array(presetSchema),
    beeps: z.boolean(),
    run: runSchema.nullable(),
  }),
  { plan: DEFAULT_TIMER_PLAN, presets: [], beeps: true, run: null },
);

export function changeTimerPlan(change: Partial<TimerPlan>): void {
  useTimer.setState(({ plan }) => ({ plan: { ...plan, ...change } }));
}

export function deleteTimerPreset(name: string): void {
  useTimer.setState(({ presets }) => ({
    presets: presets.filter((preset) => preset.name !== name),
  }));
}

/** Replaces a preset of the same name. */
export function saveTimerPreset(preset: TimerPreset): void {
  deleteTimerPreset(preset.name);
  useTimer.setState(({ presets }) => ({ presets: [preset, ...presets] }));
}

export function startTimer(run: Omit<TimerRun, 'stopwatch'>): void {
  useTimer.setState({ run: { ...run, stopwatch: { bankedMs: 0, runningSince: Date.now() } } });
}

export function endTimer(): void {
  useTimer.setState({ run: null });
}

/** A practice menu's run holds an account's drills, and this store is shared by the device. */
export function endMenuTimer(): void {
  if (useTimer.getState().run?.menu) endTimer();
}

function setStopwatch(next: (stopwatch: Stopwatch, now: number) => Stopwatch): void {
  useTimer.setState(({ run }) => ({
    run: run && { ...run, stopwatch: next(run.stopwatch, Date.now()) },
  }));
}

export function pauseOrResumeTimer(): void {
  setStopwatch((stopwatch, now) => ({
    bankedMs: stopwatchElapsed(stopwatch, now),
    runningSince: stopwatch.runningSince === null ? now : null,
  }));
}

export function skipTimerTo(elapsedMs: number): void {
  setStopwatch(({ runningSince }, now) => ({
    bankedMs: elapsedMs,
    runningSince: runningSince === null ? null : now,
  }));
}
