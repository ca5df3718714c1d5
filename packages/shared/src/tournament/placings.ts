import type { Placement } from '../results/placement';
import { entrantsOfDraw, knockoutRounds, loserOfMatch, winnerOfMatch, type Draw } from './draw';
import { leagueStandings } from './standings';

export interface DrawPlacing {
  entrantId: string;
  placement: Placement;
}

/** "Top 64" of 34 entrants says nothing, so a round that holds everyone counts as having played. */
function placementForLosing(roundSize: number, entrants: number): Placement {
  if (roundSize <= 4) return { type: 'place', rank: roundSize / 2 + 1 };
  return roundSize < entrants ? { type: 'top', rank: roundSize } : { type: 'played', rank: 0 };
}

/** Every entrant of a finished draw, best first. Both losing semi-finalists come third. */
export function drawPlacings(draw: Draw): DrawPlacing[] {
  const roundsFromFinal = knockoutRounds(draw).reverse();
  const entrants = entrantsOfDraw(draw).length;
  const placings = new Map<string, Placement>();
  const award = (entrantId: string | null, placement: Placement): void => {
    if (entrantId && !placings.has(entrantId)) placings.set(entrantId, placement);
  };

  for (const [depth, round] of roundsFromFinal.entries()) {
    for (const match of draw.matches.filter((each) => each.round === round)) {
      if (round === 'final') award(winnerOfMatch(match), { type: 'place', rank: 1 });
      award(loserOfMatch(match), placementForLosing(2 ** (depth + 1), entrants));
    }
  }

  const isWholeEvent = draw.leagues.length === 1;
  const leagueRanks = draw.leagues
    .flatMap((league) =>
      leagueStandings(draw, league).map(({ entrantId }, index) => ({ entrantId, rank: index + 1 })),
    )
    .sort((a, b) => a.rank - b.rank);
  for (const { entrantId, rank } of leagueRanks) {
    award(entrantId, { type: isWholeEvent ? 'place' : 'league', rank });
  }

  return [...placings].map(([entrantId, placement]) => ({ entrantId, placement }));
}
