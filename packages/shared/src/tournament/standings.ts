import type { ScoreSide } from '../scoring';
import {
  allFinished,
  getWithdrawnEntrantId,
  hasAnyEntrant,
  loserOfMatch,
  winnerOfMatch,
  type Draw,
  type DrawLeague,
  type LiveMatch,
} from './draw';

export type StandingReason =
  'wins' | 'headToHead' | 'games' | 'points' | 'lot' | 'tied' | 'withdrawn';

interface Tally {
  won: number;
  lost: number;
}

interface EntrantRecord {
  entrantId: string;
  matches: Tally;
  games: Tally;
  points: Tally;
}

export interface LeagueStanding extends EntrantRecord {
  /** From 1. Tied entrants share a rank. */
  rank: number;
  /** The criterion that separated this entrant from the last of those level with it. */
  decidedBy: StandingReason;
}

/** The entrants of one rank. */
interface RankGroup {
  records: readonly EntrantRecord[];
  decidedBy: StandingReason;
}

const CRITERIA: { reason: StandingReason; measure: (record: EntrantRecord) => number }[] = [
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
function tallyEntrant(entrantId: string, leagueMatches: readonly LiveMatch[]): EntrantRecord {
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
  return { entrantId, matches, games, points };
}

/** Returns null unless `records` has exactly two entrants, and their match has a winner. */
function rankByHeadToHead(
  records: readonly EntrantRecord[],
  matches: readonly LiveMatch[],
): RankGroup[] | null {
  if (records.length !== 2) return null;
  const mutualMatch = matches.find((match) =>
    records.every(({ entrantId }) => hasAnyEntrant(match, [entrantId])),
  );
  const winnerId = mutualMatch && winnerOfMatch(mutualMatch);
  if (!winnerId) return null;

  const winnerFirst = records[0]?.entrantId === winnerId ? records : [...records].reverse();
  return winnerFirst.map((record) => ({ records: [record], decidedBy: 'headToHead' }));
}

function rankByLot(records: readonly EntrantRecord[], { lotWinnerIds }: DrawLeague): RankGroup[] {
  const winners = lotWinnerIds.map((id) => records.filter(({ entrantId }) => entrantId === id));
  const others = records.filter(({ entrantId }) => !lotWinnerIds.includes(entrantId));
  return [...winners, others].map((group) => ({
    records: group,
    decidedBy: group.length === 1 ? 'lot' : 'tied',
  }));
}

function rankByCriteria(
  records: readonly EntrantRecord[],
  matches: readonly LiveMatch[],
  [criterion, ...laterCriteria]: typeof CRITERIA,
): RankGroup[] {
  if (!criterion) return [{ records, decidedBy: 'tied' }];

  return [...new Set(records.map(criterion.measure))]
    .sort((a, b) => b - a)
    .flatMap((value): RankGroup[] => {
      const level = records.filter((record) => criterion.measure(record) === value);
      if (level.length === 1) return [{ records: level, decidedBy: criterion.reason }];
      return rankByHeadToHead(level, matches) ?? rankByCriteria(level, matches, laterCriteria);
    });
}

/**
 * Best first: by wins, game difference, point difference, then lot. Whenever exactly two are left
 * level, their own match decides. A withdrawn entrant is last, and its matches count for nobody.
 */
export function leagueStandings(draw: Draw, league: DrawLeague): LeagueStanding[] {
  const allMatches = matchesOfLeague(draw, league);
  const withdrawnIds = allMatches.flatMap((match) => getWithdrawnEntrantId(match) ?? []);
  const matches = allMatches.filter((match) => !hasAnyEntrant(match, withdrawnIds));
  const records = league.entrantIds.map((entrantId) => tallyEntrant(entrantId, matches));
  const withdrawn = records.filter(({ entrantId }) => withdrawnIds.includes(entrantId));
  const active = records.filter((record) => !withdrawn.includes(record));

  const groups = rankByCriteria(active, matches, CRITERIA)
    .flatMap((group) => (group.decidedBy === 'tied' ? rankByLot(group.records, league) : group))
    .concat({ records: withdrawn, decidedBy: 'withdrawn' });

  const standings: LeagueStanding[] = [];
  for (const { records, decidedBy } of groups) {
    const rank = standings.length + 1;
    standings.push(...records.map((record) => ({ ...record, rank, decidedBy })));
  }
  return standings;
}

/** Returns the finished leagues in which a tie leaves a side of the knockout undecided. */
export function listLeaguesAwaitingLot(draw: Draw): DrawLeague[] {
  const undecidedLeagueNames = draw.matches
    .flatMap(({ sides }) => sides)
    .flatMap(({ entrantId, from }) => (!entrantId && from && 'league' in from ? from.league : []));
  return draw.leagues.filter(
    (league) =>
      undecidedLeagueNames.includes(league.name) && allFinished(matchesOfLeague(draw, league)),
  );
}
