import { z } from 'zod';

export const SCORING_LIMITS = { minPoints: 5, maxPoints: 50 } as const;

const pointsSchema = z.int().min(SCORING_LIMITS.minPoints).max(SCORING_LIMITS.maxPoints);

export const scoringRuleSchema = z
  .object({
    /** Wins a game with a lead of two. */
    points: pointsSchema,
    /** Wins a game with any lead. Equal to `points` where an event plays no setting. */
    cap: pointsSchema,
    bestOf: z.literal([1, 3]),
  })
  .refine((rule) => rule.cap >= rule.points, {
    path: ['cap'],
    error: 'The cap cannot be below the points of a game',
  });

export type ScoringRule = z.infer<typeof scoringRuleSchema>;

export const SCORING_PRESETS = {
  '3x21': { points: 21, cap: 30, bestOf: 3 },
  '3x15': { points: 15, cap: 21, bestOf: 3 },
} as const satisfies Record<string, ScoringRule>;

export const DEFAULT_SCORING_RULE: ScoringRule = SCORING_PRESETS['3x21'];

/** The leading score at which a game pauses: 11 of 21, 8 of 15. */
export function intervalScore(rule: ScoringRule): number {
  return Math.ceil(rule.points / 2);
}

export function gamesToWin(rule: ScoringRule): number {
  return Math.ceil(rule.bestOf / 2);
}
