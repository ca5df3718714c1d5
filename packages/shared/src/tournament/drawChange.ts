import {
  allFinished,
  entrantsOfDraw,
  entrantsOfMatch,
  hasBothSides,
  UNPLAYED_MATCH,
  winnerOfMatch,
  type Draw,
  type DrawLeague,
  type DrawScore,
  type DrawSide,
  type LiveMatch,
} from './draw';
import { leagueStandings, matchesOfLeague } from './standings';

export type DrawChange =
  | { type: 'call'; match: number; court: number }
  | { type: 'score'; match: number; score: DrawScore }
  /** Takes a match off its court, or removes its result. */
  | { type: 'reopen'; match: number }
  /** Two entrants who have not played yet trade places. */
  | { type: 'swap'; entrantIds: [string, string] }
  /** Puts an entrant ahead of those level with it on everything. */
  | { type: 'winLot'; entrantId: string };

export type DrawChangeProblem = 'notInDraw' | 'matchNotReady' | 'alreadyStarted' | 'needsWinner';

export function unstartedEntrants(draw: Draw): string[] {
  const started = new Set(
    draw.matches.filter(({ status }) => status !== 'scheduled').flatMap(entrantsOfMatch),
  );
  return entrantsOfDraw(draw).filter((id) => !started.has(id));
}

export function drawChangeProblem(draw: Draw, change: DrawChange): DrawChangeProblem | null {
  if (change.type === 'winLot') {
    return entrantsOfDraw(draw).includes(change.entrantId) ? null : 'notInDraw';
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
  if (change.type === 'score' && change.score.winner === null && !match.league)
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
    if ('match' in from) {
      const sourceMatch = matches[from.match - 1];
      return sourceMatch ? winnerOfMatch(sourceMatch) : null;
    }
    if (from.league !== changedLeague?.name) return entrantId;
    return finalStandings[from.place - 1]?.entrantId ?? null;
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

function editResult(draw: Draw, number: number, edit: Partial<LiveMatch>): Draw {
  const league = draw.leagues.find(({ name }) => name === draw.matches[number - 1]?.league);
  return advanceEntrants(editMatch(draw, number, edit), league);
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

function putFirstInLeague(draw: Draw, entrantId: string): Draw {
  const leagues = draw.leagues.map(({ name, entrantIds }) => ({
    name,
    entrantIds: [
      ...entrantIds.filter((id) => id === entrantId),
      ...entrantIds.filter((id) => id !== entrantId),
    ],
  }));
  const changedLeague = leagues.find(({ entrantIds }) => entrantIds.includes(entrantId));
  return advanceEntrants({ ...draw, leagues }, changedLeague);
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
      return putFirstInLeague(draw, change.entrantId);
  }
}

export interface DrawEffects {
  leagues: { name: string; before: string[]; after: string[] }[];
  matches: { before: LiveMatch; after: LiveMatch }[];
}

/** The leagues that a change would reorder, and the later matches that would get other entrants. */
export function drawChangeEffects(draw: Draw, change: DrawChange): DrawEffects {
  const changed = applyDrawChange(draw, change);
  const orders = (of: Draw): string[][] =>
    of.leagues.map((league) => leagueStandings(of, league).map((row) => row.entrantId));
  const [ordersBefore, ordersAfter] = [orders(draw), orders(changed)];

  return {
    leagues: draw.leagues.flatMap(({ name }, index) => {
      const [before = [], after = []] = [ordersBefore[index], ordersAfter[index]];
      return before.join() === after.join() ? [] : { name, before, after };
    }),
    matches: draw.matches.flatMap((before, index) => {
      const after = changed.matches[index] ?? before;
      return haveSameEntrants(before, after) ? [] : { before, after };
    }),
  };
}
