import type { Placement } from '../results/placement';
import {
  entrantsOfDraw,
  entrantsOfMatch,
  listBracketRounds,
  loserOfMatch,
  winnerOfMatch,
  type Draw,
  type DrawRound,
  type LiveMatch,
} from './draw';
import { leagueStandings } from './standings';

export interface DrawPlacing {
  entrantId: string;
  placement: Placement;
}

const PARTICIPATION: Placement = { type: 'played', rank: 0 };

/** The rounds whose match decides two consecutive ranks. */
const PLACING_MATCHES = [
  { round: 'final', winnerRank: 1 },
  { round: 'thirdPlace', winnerRank: 3 },
] as const;

/** "Top 64" of 34 entrants says nothing, so a round that holds everyone counts as having played. */
function getLoserPlacement(roundSize: number, entrantCount: number): Placement {
  if (roundSize <= 4) return { type: 'place', rank: roundSize / 2 + 1 };
  return roundSize < entrantCount ? { type: 'top', rank: roundSize } : PARTICIPATION;
}

/** Returns the entrants who conceded a match and never started one. */
function listAbsentEntrantIds({ matches }: Draw): string[] {
  const presentIds = new Set(
    matches.filter(({ score }) => score?.games.length).flatMap(entrantsOfMatch),
  );
  return matches.flatMap((match) => loserOfMatch(match) ?? []).filter((id) => !presentIds.has(id));
}

/**
 * Every entrant of a finished draw but the absent ones, best first. Both losing semi-finalists come
 * third, unless a third-place match has a winner.
 */
export function drawPlacings(draw: Draw): DrawPlacing[] {
  const placings = new Map<string, Placement>();
  const addPlacing = (entrantId: string | null, placement: Placement): void => {
    if (entrantId && !placings.has(entrantId)) placings.set(entrantId, placement);
  };
  const listMatches = (round: DrawRound): LiveMatch[] =>
    draw.matches.filter((match) => match.round === round);

  for (const { round, winnerRank } of PLACING_MATCHES) {
    for (const match of listMatches(round)) {
      addPlacing(winnerOfMatch(match), { type: 'place', rank: winnerRank });
      addPlacing(loserOfMatch(match), { type: 'place', rank: winnerRank + 1 });
    }
  }

  const entrantCount = entrantsOfDraw(draw).length;
  for (const [depth, round] of listBracketRounds(draw).reverse().entries()) {
    const placement = getLoserPlacement(2 ** (depth + 1), entrantCount);
    for (const match of listMatches(round)) addPlacing(loserOfMatch(match), placement);
  }

  const type = draw.leagues.length === 1 ? 'place' : 'league';
  const standings = draw.leagues.flatMap((league) => leagueStandings(draw, league));
  for (const { entrantId, rank, decidedBy } of standings.sort((a, b) => a.rank - b.rank)) {
    addPlacing(entrantId, decidedBy === 'withdrawn' ? PARTICIPATION : { type, rank });
  }

  for (const entrantId of listAbsentEntrantIds(draw)) placings.delete(entrantId);
  return [...placings].map(([entrantId, placement]) => ({ entrantId, placement }));
}
