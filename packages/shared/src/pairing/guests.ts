import { foldForSearch } from '../search';
import type { ListedGuest } from './guestList';
import type { PairingParticipant } from './types';

export const DEFAULT_GUEST_LEVEL = 3;

const getNameKey = (name: string): string => foldForSearch(name).replace(/\s/g, '');

/** Ignores case, character width and spaces. */
export function isNameListed(players: PairingParticipant[], name: string): boolean {
  return players.some((player) => getNameKey(player.name) === getNameKey(name));
}

/** The guests among `players`. Of those with the same id or name, the first is kept. */
export function listUniqueGuests(players: PairingParticipant[]): PairingParticipant[] {
  const seenIds = new Set<string>();
  const seenNames = new Set<string>();
  return players.filter(({ id, name, guest }) => {
    if (!guest || seenIds.has(id) || seenNames.has(getNameKey(name))) return false;
    seenIds.add(id);
    seenNames.add(getNameKey(name));
    return true;
  });
}

interface GuestContext {
  /** The players of the setup. */
  participants: PairingParticipant[];
  /** Group members and earlier guests. An entry with the same name reuses their id and level. */
  knownPlayers: PairingParticipant[];
  createId: () => string;
}

export interface ResolvedGuests {
  players: PairingParticipant[];
  /** Names that were skipped because the setup, or an earlier entry, already has them. */
  duplicateNames: string[];
}

export function resolveGuests(
  entries: ListedGuest[],
  { participants, knownPlayers, createId }: GuestContext,
): ResolvedGuests {
  const usedIds = new Set(participants.map(({ id }) => id));
  const usedNames = new Set(participants.map(({ name }) => getNameKey(name)));
  const knownByName = new Map(
    knownPlayers
      .filter(({ id }) => !usedIds.has(id))
      .map((player) => [getNameKey(player.name), player]),
  );
  const result: ResolvedGuests = { players: [], duplicateNames: [] };
  for (const entry of entries) {
    const nameKey = getNameKey(entry.name);
    if (usedNames.has(nameKey)) result.duplicateNames.push(entry.name);
    else result.players.push(createPlayer(entry, knownByName.get(nameKey), createId));
    usedNames.add(nameKey);
  }
  return result;
}

function createPlayer(
  { name, gender, level }: ListedGuest,
  known: PairingParticipant | undefined,
  createId: () => string,
): PairingParticipant {
  if (known && !known.guest) return known;
  return {
    id: known?.id ?? createId(),
    name,
    gender: gender ?? known?.gender ?? 'unspecified',
    level: level ?? known?.level ?? DEFAULT_GUEST_LEVEL,
    guest: true,
  };
}
