import {
  listUniqueGuests,
  participantFor,
  type AttendanceSheet,
  type PairingParticipant,
  type PairingSession,
  type Person,
} from '@hanekumi/shared';
import { usePairingStore } from '../../store/pairings';
import { useAccount } from '../../store/session';

interface PlayerPool {
  attending: PairingParticipant[];
  /** Everyone who can be added without typing: the group's people and earlier guests. */
  knownPlayers: PairingParticipant[];
}

/** Levels that an organiser adjusted in `recentSessions` carry over. */
export function usePlayerPool(
  sheet: AttendanceSheet | undefined,
  recentSessions: PairingSession[],
): PlayerPool {
  const account = useAccount();
  const storedGuests = usePairingStore((state) => state.guests);
  const recentPlayers = recentSessions.flatMap((session) => session.participants);
  const toParticipant = (person: Person): PairingParticipant =>
    participantFor(person, recentPlayers);
  const people: Person[] = sheet ? Object.values(sheet).flat() : [account];
  return {
    attending: sheet?.attending.map(toParticipant) ?? [],
    knownPlayers: [
      ...people.map(toParticipant),
      ...listUniqueGuests([...storedGuests, ...recentPlayers]),
    ],
  };
}
