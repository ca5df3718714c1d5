import {
  allFinished,
  canCancelMatch,
  entrantsOfDraw,
  entrantsOfMatch,
  getWithdrawnEntrantId,
  hasAnyEntrant,
  hasBothSides,
  loserOfMatch,
  UNPLAYED_MATCH,
  winnerOfMatch,
  type Draw,
  type DrawLeague,
  type DrawScore,
  type DrawSide,
  type LiveMatch,
} from './draw';
import { leagueStandings, matchesOfLeague, type LeagueStanding } from './standings';

export type DrawChange =
  | { type: 'call'; match: number; court: number }
  | { type: 'score'; match: number; score: DrawScore }
  /** Takes a match off its court, or removes its result. */
  | { type: 'reopen'; match: number }
  /** Two entrants who have not played yet trade places. */
  | { type: 'swap'; entrantIds: [string, string] }
  /** Puts an entrant ahead of those still tied with it. */
  | { type: 'winLot'; league: string; entrantId: string }
  | { type: 'clearLot'; league: string };

export type DrawChangeProblem = 'notInDraw' | 'matchNotReady' | 'alreadyStarted' | 'needsWinner';

export function unstartedEntrants(draw: Draw): string[] {
  const started = new Set(
    draw.matches.filter(({ status }) => status !== 'scheduled').flatMap(entrantsOfMatch),
  );
  return entrantsOfDraw(draw).filter((id) => !started.has(id));
}

function findLeague(draw: Draw, leagueName: string | null): DrawLeague | undefined {
  return draw.leagues.find(({ name }) => name === leagueName);
}

export function drawChangeProblem(draw: Draw, change: DrawChange): DrawChangeProblem | null {
  if (change.type === 'clearLot') return findLeague(draw, change.league) ? null : 'notInDraw';
  if (change.type === 'winLot') {
    const isInLeague = findLeague(draw, change.league)?.entrantIds.includes(change.entrantId);
    return isInLeague ? null : 'notInDraw';
  }
  if (change.type === 'swap') {
    const drawn = entrantsOfDraw(draw);
    if (!change.entrantIds.every((id) => drawn.includes(id))) return 'notInDraw';
    const unstarted = unstartedEntrants(draw);
    return change.entrantIds.every((id) => unstarted.includes(id)) ? null : 'alreadyStarted';
  }

  const match = draw.matches[change.match - 1];
  if (!match) return 'notInDraw';
  if (!hasBothSides(match)) return 'matchNotReady';
  if (change.type === 'call' && match.status === 'finished') return 'alreadyStarted';
  if (change.type === 'score' && change.score.winner === null && !canCancelMatch(match))
    return 'needsWinner';
  return null;
}

function mapSides(match: LiveMatch, toEntrant: (side: DrawSide) => string | null): LiveMatch {
  const [first, second] = match.sides;
  return {
    ...match,
    sides: [
      { ...first, entrantId: toEntrant(first) },
      { ...second, entrantId: toEntrant(second) },
    ],
  };
}

function haveSameEntrants(a: LiveMatch, b: LiveMatch): boolean {
  return a.sides.every((side, index) => side.entrantId === b.sides[index]?.entrantId);
}

function haveSameRanks(a: LeagueStanding[], b: LeagueStanding[]): boolean {
  return a.every(
    ({ entrantId, rank }, index) => entrantId === b[index]?.entrantId && rank === b[index].rank,
  );
}

/**
 * Fills each side from its source match or league. A match whose entrants change loses its court
 * and result. A change affects at most one league, so only `changedLeague` is ranked again.
 */
function advanceEntrants(draw: Draw, changedLeague: DrawLeague | undefined): Draw {
  const isLeagueFinished = changedLeague && allFinished(matchesOfLeague(draw, changedLeague));
  const finalStandings = isLeagueFinished ? leagueStandings(draw, changedLeague) : [];
  const matches: LiveMatch[] = [];

  function getEntrantId({ entrantId, from }: DrawSide): string | null {
    if (!from) return entrantId;
    if ('winnerOf' in from) {
      const sourceMatch = matches[from.winnerOf - 1];
      return sourceMatch ? winnerOfMatch(sourceMatch) : null;
    }
    if ('loserOf' in from) {
      const sourceMatch = matches[from.loserOf - 1];
      return sourceMatch ? loserOfMatch(sourceMatch) : null;
    }
    if (from.league !== changedLeague?.name) return entrantId;
    const standing = finalStandings[from.place - 1];
    return standing && standing.decidedBy !== 'tied' ? standing.entrantId : null;
  }

  for (const match of draw.matches) {
    const isUnchanged = match.sides.every((side) => side.entrantId === getEntrantId(side));
    matches.push(isUnchanged ? match : { ...mapSides(match, getEntrantId), ...UNPLAYED_MATCH });
  }
  return { ...draw, matches };
}

function editMatch(draw: Draw, number: number, edit: Partial<LiveMatch>): Draw {
  const matches = draw.matches.map((match) =>
    match.number === number ? { ...match, ...edit } : match,
  );
  return { ...draw, matches };
}

/** Gives each of the entrant's league matches that has no result to the opponent. */
function withdrawEntrant(draw: Draw, entrantId: string): Draw {
  const matches = draw.matches.map((match): LiveMatch => {
    if (!match.league || match.score || !hasAnyEntrant(match, [entrantId])) return match;
    const winner = match.sides[0].entrantId === entrantId ? 1 : 0;
    return { ...match, status: 'finished', score: { outcome: 'withdrawn', winner, games: [] } };
  });
  return { ...draw, matches };
}

/** Reopens each match that the entrant lost by withdrawal. */
function reinstateEntrant(draw: Draw, entrantId: string): Draw {
  const matches = draw.matches.map((match) =>
    getWithdrawnEntrantId(match) === entrantId ? { ...match, ...UNPLAYED_MATCH } : match,
  );
  return { ...draw, matches };
}

/** A withdrawal is recorded on one match and removed from one, and the entrant's others follow. */
function editResult(draw: Draw, number: number, edit: Partial<LiveMatch>): Draw {
  const match = draw.matches[number - 1];
  if (!match) return draw;
  const reinstatedId = getWithdrawnEntrantId(match);
  const withdrawnId = getWithdrawnEntrantId({ ...match, ...edit });

  let edited = reinstatedId ? reinstateEntrant(draw, reinstatedId) : draw;
  edited = editMatch(edited, number, edit);
  if (withdrawnId) edited = withdrawEntrant(edited, withdrawnId);
  return advanceEntrants(edited, findLeague(draw, match.league));
}

function swapEntrants(draw: Draw, [a, b]: [string, string]): Draw {
  const swapped = (id: string): string => (id === a ? b : id === b ? a : id);
  return {
    leagues: draw.leagues.map((league) => ({
      ...league,
      entrantIds: league.entrantIds.map(swapped),
    })),
    matches: draw.matches.map((match) =>
      mapSides(match, ({ entrantId }) => entrantId && swapped(entrantId)),
    ),
  };
}

function editLot(draw: Draw, leagueName: string, edit: (winnerIds: string[]) => string[]): Draw {
  const leagues = draw.leagues.map((league) =>
    league.name === leagueName ? { ...league, lotWinnerIds: edit(league.lotWinnerIds) } : league,
  );
  const edited = { ...draw, leagues };
  return advanceEntrants(edited, findLeague(edited, leagueName));
}

/** The change must have passed `drawChangeProblem`. */
export function applyDrawChange(draw: Draw, change: DrawChange): Draw {
  switch (change.type) {
    case 'call':
      return editMatch(draw, change.match, { status: 'playing', court: change.court });
    case 'score':
      return editResult(draw, change.match, { status: 'finished', score: change.score });
    case 'reopen':
      return editResult(draw, change.match, UNPLAYED_MATCH);
    case 'swap':
      return swapEntrants(draw, change.entrantIds);
    case 'winLot':
      return editLot(draw, change.league, (ids) => [...new Set([...ids, change.entrantId])]);
    case 'clearLot':
      return editLot(draw, change.league, () => []);
  }
}

export interface DrawEffects {
  leagues: { name: string; before: LeagueStanding[]; after: LeagueStanding[] }[];
  matches: { before: LiveMatch; after: LiveMatch }[];
}

/** The leagues that a change would reorder, and the later matches that would get other entrants. */
export function drawChangeEffects(draw: Draw, change: DrawChange): DrawEffects {
  const changed = applyDrawChange(draw, change);
  return {
    leagues: draw.leagues.flatMap((league, index) => {
      const before = leagueStandings(draw, league);
      const after = leagueStandings(changed, changed.leagues[index] ?? league);
      return haveSameRanks(before, after) ? [] : { name: league.name, before, after };
    }),
    matches: draw.matches.flatMap((before, index) => {
      const after = changed.matches[index] ?? before;
      return haveSameEntrants(before, after) ? [] : { before, after };
    }),
  };
}
