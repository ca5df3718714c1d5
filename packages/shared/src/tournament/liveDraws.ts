import type { LiveDivision, LiveUpdate } from '../contract/tournaments';
import { looseNameKey } from '../japan';
import { resultNameKeys } from '../results/players';

export interface LiveDraws {
  revision: number;
  divisions: LiveDivision[];
}

/** Divisions that `update` omits keep their object identity. */
export function mergeLiveUpdate(previous: LiveDraws | undefined, update: LiveUpdate): LiveDraws {
  const previousDivisions = previous?.divisions ?? [];
  if (!update.news) return { revision: update.revision, divisions: previousDivisions };

  const divisionsById = new Map(
    [...previousDivisions, ...update.news.changed].map((division) => [division.id, division]),
  );
  const divisions = update.news.divisionIds.flatMap((id) => divisionsById.get(id) ?? []);
  return { revision: update.revision, divisions };
}

/** By entrant id, whether an entry with the user's name is theirs. Null is unanswered. */
export type NameMatchAnswers = Record<string, boolean | null>;

export interface EntrantNameMatch {
  division: LiveDivision;
  entrantId: string;
}

/** Returns the entries that the user made or confirmed. A matching name alone proves nothing. */
export function findOwnEntrantIds(
  divisions: readonly LiveDivision[],
  ownEntryIds: readonly string[],
  answers: NameMatchAnswers,
): string[] {
  return divisions
    .flatMap(({ entrants }) => Object.keys(entrants))
    .filter((id) => ownEntryIds.includes(id) || answers[id] === true);
}

/**
 * Returns the next entry to ask about: one with the name in `profile`, in a division where the user
 * has no entry. The partner or the operator may have made it, or it may be a namesake's.
 */
export function findUnansweredNameMatch(
  divisions: readonly LiveDivision[],
  profile: { displayName: string; resultName: string },
  ownEntrantIds: readonly string[],
  answers: NameMatchAnswers,
): EntrantNameMatch | undefined {
  const nameKeys = resultNameKeys(profile);
  for (const division of divisions) {
    if (ownEntrantIds.some((id) => id in division.entrants)) continue;
    for (const [entrantId, { players }] of Object.entries(division.entrants)) {
      const hasName = players.some((name) => nameKeys.includes(looseNameKey(name)));
      if (hasName && answers[entrantId] !== false) return { division, entrantId };
    }
  }
  return undefined;
}

/** Returns the entrants with a player or a club whose name contains `searchText`. */
export function searchEntrantIds(division: LiveDivision, searchText: string): string[] {
  const searchKey = looseNameKey(searchText);
  return Object.entries(division.entrants)
    .filter(([, { players, club }]) =>
      [...players, club].some((name) => looseNameKey(name).includes(searchKey)),
    )
    .map(([id]) => id);
}
