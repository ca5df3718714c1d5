import { z } from 'zod';
import { looseNameKey, prefectureSchema, type Prefecture } from '../japan';
import { isWithinTop, type Placement } from '../results';

/** Best finish first. A placing earns the points of the first tier that reaches down to it. */
export const pointsTableSchema = z.array(z.object({ top: z.int(), points: z.int() }));
export type PointsTable = z.infer<typeof pointsTableSchema>;

export const DEFAULT_POINTS_TABLE: PointsTable = [
  { top: 1, points: 720 },
  { top: 2, points: 612 },
  { top: 4, points: 504 },
  { top: 8, points: 396 },
  { top: 16, points: 288 },
  { top: 32, points: 180 },
];

export function tierPlacement(top: number): Placement {
  return { type: top <= 2 ? 'place' : 'top', rank: top };
}

export const seniorRankSchema = z.object({
  rank: z.int(),
  playerName: z.string(),
  prefecture: prefectureSchema.nullable(),
  club: z.string(),
  points: z.int(),
});
export type SeniorRank = z.infer<typeof seniorRankSchema>;

interface SeniorResult extends Omit<SeniorRank, 'rank' | 'points'> {
  tournamentId: string;
  placement: Placement;
}

interface Tally extends Omit<SeniorRank, 'rank'> {
  tournamentIds: string[];
}

const agree = (a: Prefecture | null, b: Prefecture | null): boolean => !a || !b || a === b;

/** One name is one player, unless the prefectures differ or it stands twice in one tournament. */
function tallyPlayers(results: readonly SeniorResult[], table: PointsTable): Tally[] {
  const byName = new Map<string, Tally[]>();
  for (const { tournamentId, placement, playerName, prefecture, club } of results) {
    const key = looseNameKey(playerName);
    const namesakes = byName.get(key) ?? [];
    byName.set(key, namesakes);

    const points = table.find(({ top }) => isWithinTop(placement, top))?.points ?? 0;
    const known = namesakes.find(
      (tally) => agree(tally.prefecture, prefecture) && !tally.tournamentIds.includes(tournamentId),
    );
    if (known) {
      known.points += points;
      known.prefecture ??= prefecture;
      known.tournamentIds.push(tournamentId);
    } else {
      namesakes.push({ playerName, prefecture, club, points, tournamentIds: [tournamentId] });
    }
  }
  return [...byName.values()].flat();
}

/** Ranks one bracket, discipline and season. Ties share a rank, and the next is skipped. */
export function rankSeniors(results: readonly SeniorResult[], table: PointsTable): SeniorRank[] {
  const ranking: SeniorRank[] = [];
  const tallies = tallyPlayers(results, table).filter(({ points }) => points > 0);
  for (const { tournamentIds, ...player } of tallies.sort((a, b) => b.points - a.points)) {
    const above = ranking[ranking.length - 1];
    const rank = above?.points === player.points ? above.rank : ranking.length + 1;
    ranking.push({ rank, ...player });
  }
  return ranking;
}
