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
  'thirdPlace',
  'final',
]);
export type DrawRound = z.infer<typeof drawRoundSchema>;

const drawSideSchema = z.object({
  /** Null until the match or league that feeds this side is decided. */
  entrantId: z.string().nullable(),
  from: z
    .union([
      z.object({ winnerOf: z.int() }),
      z.object({ loserOf: z.int() }),
      z.object({ league: z.string(), place: z.int() }),
    ])
    .optional(),
});
export type DrawSide = z.infer<typeof drawSideSchema>;

const drawScoreSchema = z.object({
  /** `withdrawn` is a walkover whose loser has left the league. */
  outcome: z.enum(['played', 'walkover', 'retired', 'withdrawn', 'cancelled']),
  /** Null only for a cancelled match. */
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

const drawLeagueSchema = z.object({
  name: z.string(),
  entrantIds: z.array(z.string()),
  /** The entrants who won a tie by lot, first winner first. */
  lotWinnerIds: z.array(z.string()),
});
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

export function getWithdrawnEntrantId(match: LiveMatch): string | null {
  return match.score?.outcome === 'withdrawn' ? loserOfMatch(match) : null;
}

/** Whether the draw can finish without a winner of this match. */
export function canCancelMatch({ round }: LiveMatch): boolean {
  return round === 'league' || round === 'thirdPlace';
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

/** Returns the rounds after the leagues, in order of play. */
export function listKnockoutRounds(draw: Draw): DrawRound[] {
  return [...new Set(draw.matches.map(({ round }) => round))].filter((round) => round !== 'league');
}

/** Returns the knockout rounds that lead to the title, which are the columns of a bracket. */
export function listBracketRounds(draw: Draw): DrawRound[] {
  return listKnockoutRounds(draw).filter((round) => round !== 'thirdPlace');
}
