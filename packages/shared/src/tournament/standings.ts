import type { ScoreSide } from '../scoring';
import { loserOfMatch, winnerOfMatch, type Draw, type DrawLeague, type LiveMatch } from './draw';

export type StandingReason = 'wins' | 'headToHead' | 'games' | 'points' | 'lot';

interface Tally {
  won: number;
  lost: number;
}

export interface LeagueStanding {
  entrantId: string;
  matches: Tally;
  games: Tally;
  points: Tally;
  /** The test that parted this entrant from the last of those level with it. */
  decidedBy: StandingReason;
}

const TESTS: { reason: StandingReason; measure: (row: LeagueStanding) => number }[] = [
  { reason: 'wins', measure: ({ matches }) => matches.won },
  { reason: 'games', measure: ({ games }) => games.won - games.lost },
  { reason: 'points', measure: ({ points }) => points.won - points.lost },
];

export function matchesOfLeague(draw: Draw, league: DrawLeague): LiveMatch[] {
  return draw.matches.filter((match) => match.league === league.name);
}

/** A match's games with the given side's points first. */
export function gamesFromSide(match: LiveMatch, side: ScoreSide): [number, number][] {
  return (match.score?.games ?? []).map(([a, b]) => (side === 0 ? [a, b] : [b, a]));
}

/** Only play counts: a walkover adds no games, and the game cut short by a retirement is nobody's. */
function tallyEntrant(entrantId: string, leagueMatches: readonly LiveMatch[]): LeagueStanding {
  const matches = { won: 0, lost: 0 };
  const games = { won: 0, lost: 0 };
  const points = { won: 0, lost: 0 };

  for (const match of leagueMatches) {
    const won = winnerOfMatch(match) === entrantId;
    if (!won && loserOfMatch(match) !== entrantId) continue;
    matches[won ? 'won' : 'lost']++;

    const played = gamesFromSide(match, match.sides[0].entrantId === entrantId ? 0 : 1);
    const completed = match.score?.outcome === 'retired' ? played.slice(0, -1) : played;
    for (const [own, other] of completed) games[own > other ? 'won' : 'lost']++;
    for (const [own, other] of played) {
      points.won += own;
      points.lost += other;
    }
  }
  return { entrantId, matches, games, points, decidedBy: 'lot' };
}

function byHeadToHead(
  [first, second, third]: readonly LeagueStanding[],
  matches: readonly LiveMatch[],
): LeagueStanding[] | null {
  if (!first || !second || third) return null;
  const beat = (winner: LeagueStanding, loser: LeagueStanding): boolean =>
    matches.some(
      (match) =>
        winnerOfMatch(match) === winner.entrantId && loserOfMatch(match) === loser.entrantId,
    );
  if (beat(first, second)) return [first, second];
  return beat(second, first) ? [second, first] : null;
}

function rank(
  rows: readonly LeagueStanding[],
  matches: readonly LiveMatch[],
  [test, ...laterTests]: typeof TESTS,
): LeagueStanding[] {
  if (!test) return [...rows];

  return [...new Set(rows.map(test.measure))]
    .sort((a, b) => b - a)
    .flatMap((value): LeagueStanding[] => {
      const level = rows.filter((row) => test.measure(row) === value);
      if (level.length === 1) return level.map((row) => ({ ...row, decidedBy: test.reason }));
      return (
        byHeadToHead(level, matches)?.map((row) => ({ ...row, decidedBy: 'headToHead' })) ??
        rank(level, matches, laterTests)
      );
    });
}

/**
 * Best first: by wins, then game difference, then point difference. Whenever exactly two are left
 * level, their own match decides. Those level on everything keep the league's order.
 */
export function leagueStandings(draw: Draw, league: DrawLeague): LeagueStanding[] {
  const matches = matchesOfLeague(draw, league);
  const rows = league.entrantIds.map((entrantId) => tallyEntrant(entrantId, matches));
  return rank(rows, matches, TESTS);
}
