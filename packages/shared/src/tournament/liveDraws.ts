import type { LiveDivision, LiveUpdate } from '../contract/tournaments';
import { looseNameKey, nameKey } from '../japan';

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

/**
 * Returns the player's own entry in `division`. Without one, entrants are matched by `playerName`,
 * because the partner or the operator may have made the entry.
 */
export function findOwnEntrantIds(
  division: LiveDivision,
  ownEntryIds: readonly string[],
  playerName: string,
): string[] {
  const entryIds = ownEntryIds.filter((id) => id in division.entrants);
  if (entryIds.length > 0) return entryIds;

  const playerKey = nameKey(playerName);
  return Object.entries(division.entrants)
    .filter(([, { players }]) => players.some((name) => nameKey(name) === playerKey))
    .map(([id]) => id);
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
