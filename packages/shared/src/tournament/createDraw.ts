import {
  MAX_DRAW_ENTRANTS,
  MIN_DRAW_ENTRANTS,
  type Draw,
  type DrawEntrant,
  type DrawLeague,
  type LiveMatch,
} from './draw';
import { addThirdPlaceMatch, knockoutMatches, type Contender } from './knockout';
import { dealLeagues, leagueMatches } from './leagues';

export const MAX_LEAGUE_SIZE = 16;

export type DrawFormat = { hasThirdPlaceMatch?: boolean } & (
  | { type: 'knockout' }
  | { type: 'leagues'; leagues: number }
  | { type: 'leaguesThenKnockout'; leagues: number; qualifiers: number }
);

export type DrawFormatProblem =
  | 'tooFewEntrants'
  | 'tooManyEntrants'
  | 'leagueTooSmall'
  | 'leagueTooLarge'
  | 'tooFewQualifiers'
  | 'tooManyQualifiers';

export function drawFormatProblem(format: DrawFormat, entrants: number): DrawFormatProblem | null {
  if (entrants < MIN_DRAW_ENTRANTS) return 'tooFewEntrants';
  if (entrants > MAX_DRAW_ENTRANTS) return 'tooManyEntrants';
  if (format.type === 'knockout') return null;

  const leagueSize = entrants / format.leagues;
  if (leagueSize < 2) return 'leagueTooSmall';
  if (leagueSize > MAX_LEAGUE_SIZE) return 'leagueTooLarge';
  if (format.type === 'leagues') return null;

  if (format.leagues * format.qualifiers < 2) return 'tooFewQualifiers';
  return format.qualifiers > leagueSize ? 'tooManyQualifiers' : null;
}

/** Clubmates go in one after another, the largest club first, while there is room to part them. */
function largestClubsFirst(entrants: readonly DrawEntrant[]): DrawEntrant[] {
  const clubs = new Map<string, DrawEntrant[]>();
  for (const entrant of entrants) {
    const key = entrant.club || entrant.id;
    clubs.set(key, [...(clubs.get(key) ?? []), entrant]);
  }
  return [...clubs.values()].sort((a, b) => b.length - a.length).flat();
}

function asContender({ id, club }: DrawEntrant): Contender {
  return { side: { entrantId: id }, family: club };
}

/** League winners are seeded above runners-up, and so on down. */
function qualifierTiers(leagues: readonly DrawLeague[], qualifiers: number): Contender[][] {
  return Array.from({ length: qualifiers }, (_, index) =>
    leagues.map(({ name }) => ({
      side: { entrantId: null, from: { league: name, place: index + 1 } },
      family: name,
    })),
  );
}

/**
 * `seeds` come best first and `others` in the order that the lots fell, so the draw itself needs
 * no randomness. The format must have passed `drawFormatProblem`.
 */
export function createDraw(
  format: DrawFormat,
  seeds: readonly DrawEntrant[],
  others: readonly DrawEntrant[],
): Draw {
  function createKnockout(tiers: Contender[][], firstNumber: number): LiveMatch[] {
    const knockout = knockoutMatches(tiers, firstNumber);
    return format.hasThirdPlaceMatch ? addThirdPlaceMatch(knockout) : knockout;
  }

  if (format.type === 'knockout') {
    const tiers = [...seeds.map((seed) => [asContender(seed)]), others.map(asContender)];
    return { leagues: [], matches: createKnockout(tiers, 1) };
  }

  const leagues = dealLeagues([...seeds, ...largestClubsFirst(others)], format.leagues);
  const matches = leagueMatches(leagues);
  if (format.type === 'leagues') return { leagues, matches };

  const knockout = createKnockout(qualifierTiers(leagues, format.qualifiers), matches.length + 1);
  return { leagues, matches: [...matches, ...knockout] };
}
