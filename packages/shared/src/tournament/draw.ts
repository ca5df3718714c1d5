import { z } from 'zod';

export const MIN_DRAW_ENTRANTS = 2;
export const MAX_DRAW_ENTRANTS = 512;

export const drawRoundSchema = z.enum([
  'league',
  'round1',
  'round2',
  'round3',
  'round4',
  'round5',
  'round6',
  'quarterfinal',
  'semifinal',
  'final',
]);
export type DrawRound = z.infer<typeof drawRoundSchema>;

const drawSideSchema = z.object({
  /** Null until the match or league that feeds this side is decided. */
  entrantId: z.string().nullable(),
  from: z
    .union([z.object({ match: z.int() }), z.object({ league: z.string(), place: z.int() })])
    .optional(),
});
export type DrawSide = z.infer<typeof drawSideSchema>;

const drawScoreSchema = z.object({
  outcome: z.enum(['played', 'walkover', 'retired', 'cancelled']),
  /** Null only for a cancelled league match. */
  winner: z.literal([0, 1]).nullable(),
  games: z.array(z.tuple([z.int(), z.int()]).readonly()),
});
export type DrawScore = z.infer<typeof drawScoreSchema>;

const liveMatchSchema = z.object({
  /** The order of play within a division, from 1. A match is fed only by lower numbers. */
  number: z.int(),
  round: drawRoundSchema,
  league: z.string().nullable(),
  sides: z.tuple([drawSideSchema, drawSideSchema]),
  status: z.enum(['scheduled', 'playing', 'finished']),
  court: z.int().nullable(),
  score: drawScoreSchema.nullable(),
});
export type LiveMatch = z.infer<typeof liveMatchSchema>;

const drawLeagueSchema = z.object({ name: z.string(), entrantIds: z.array(z.string()) });
export type DrawLeague = z.infer<typeof drawLeagueSchema>;

export const drawSchema = z.object({
  leagues: z.array(drawLeagueSchema),
  matches: z.array(liveMatchSchema),
});
export type Draw = z.infer<typeof drawSchema>;

export interface DrawEntrant {
  id: string;
  /** Entrants of one club are kept apart where the draw allows. Empty for none. */
  club: string;
}

export const UNPLAYED_MATCH = { status: 'scheduled', court: null, score: null } as const;

export function winnerOfMatch({ score, sides }: LiveMatch): string | null {
  return score?.winner == null ? null : sides[score.winner].entrantId;
}

export function loserOfMatch({ score, sides }: LiveMatch): string | null {
  return score?.winner == null ? null : sides[score.winner === 0 ? 1 : 0].entrantId;
}

export function entrantsOfMatch(match: LiveMatch): string[] {
  return match.sides.map(({ entrantId }) => entrantId).filter((entrantId) => entrantId !== null);
}

export function hasBothSides(match: LiveMatch): boolean {
  return match.sides.every(({ entrantId }) => entrantId !== null);
}

export function hasAnyEntrant(match: LiveMatch, entrantIds: readonly string[]): boolean {
  return match.sides.some(({ entrantId }) => entrantId !== null && entrantIds.includes(entrantId));
}

export function entrantsOfDraw(draw: Draw): string[] {
  return [...new Set(draw.matches.flatMap(entrantsOfMatch))];
}

export function countFinished(matches: readonly LiveMatch[]): number {
  return matches.filter((match) => match.status === 'finished').length;
}

export function allFinished(matches: readonly LiveMatch[]): boolean {
  return countFinished(matches) === matches.length;
}

export function knockoutRounds(draw: Draw): DrawRound[] {
  return [...new Set(draw.matches.map(({ round }) => round))].filter((round) => round !== 'league');
}
