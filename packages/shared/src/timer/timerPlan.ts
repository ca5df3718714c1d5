import { z } from 'zod';

export const TIMER_LIMITS = {
  workSeconds: { min: 1, max: 3600 },
  restSeconds: { min: 0, max: 3600 },
  sets: { min: 1, max: 99 },
  countInSeconds: { min: 0, max: 60 },
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodInt => z.int().min(min).max(max);

export const timerPlanSchema = z.object({
  workSeconds: within(TIMER_LIMITS.workSeconds),
  restSeconds: within(TIMER_LIMITS.restSeconds),
  sets: within(TIMER_LIMITS.sets),
  countInSeconds: within(TIMER_LIMITS.countInSeconds),
});

export type TimerPlan = z.infer<typeof timerPlanSchema>;

export const DEFAULT_TIMER_PLAN: TimerPlan = {
  workSeconds: 30,
  restSeconds: 15,
  sets: 8,
  countInSeconds: 5,
};

export const timerSegmentSchema = z.object({
  kind: z.enum(['countIn', 'work', 'rest']),
  seconds: z.int().positive(),
  /** The set being worked, or the one that this pause leads to. */
  setIndex: z.int(),
});
export type TimerSegment = z.infer<typeof timerSegmentSchema>;

/** A count-in, then the work periods with a rest between each two. */
export function timerSegments(
  workPeriods: readonly number[],
  { restSeconds, countInSeconds }: Pick<TimerPlan, 'restSeconds' | 'countInSeconds'>,
): TimerSegment[] {
  return workPeriods
    .flatMap((seconds, setIndex): TimerSegment[] => [
      setIndex === 0
        ? { kind: 'countIn', seconds: countInSeconds, setIndex }
        : { kind: 'rest', seconds: restSeconds, setIndex },
      { kind: 'work', seconds, setIndex },
    ])
    .filter((segment) => segment.seconds > 0);
}

export function planSegments(plan: TimerPlan): TimerSegment[] {
  return timerSegments(Array<number>(plan.sets).fill(plan.workSeconds), plan);
}

export function totalSegmentSeconds(segments: readonly TimerSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.seconds, 0);
}
