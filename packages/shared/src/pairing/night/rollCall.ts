import type { Person } from '../../contract';
import type { NightSetup, PairingParticipant } from '../types';
import { tidyNightSetup, withParticipants } from './nightSetup';

/** The server stores this in place of a deleted account's name. */
export const DELETED_PLAYER_NAME = '—';

/**
 * A member as a player. `earlier` are the players of past nights, latest first: a level that an
 * organiser adjusted then still holds, until the member changes their own.
 */
export function participantFor(
  { id, displayName, gender, level }: Person,
  earlier: PairingParticipant[],
): PairingParticipant {
  const player = { id, name: displayName, gender, level, guest: false };
  const last = earlier.find((other) => other.id === id);
  return last?.profileLevel === level ? withPairingLevel(player, last.level) : player;
}

export function withPairingLevel(player: PairingParticipant, level: number): PairingParticipant {
  const { profileLevel = player.level, ...rest } = player;
  return player.guest || level === profileLevel
    ? { ...rest, level }
    : { ...rest, level, profileLevel };
}

/** Adds those who have said yes since `attendedIds` was read, and drops those who withdrew. */
export function followAttendance(
  setup: NightSetup,
  attendedIds: string[],
  attending: PairingParticipant[],
): NightSetup {
  const before = new Set(attendedIds);
  const now = new Set(attending.map((player) => player.id));
  const listed = new Set(setup.participants.map((player) => player.id));
  const participants = [
    ...setup.participants.filter(({ id }) => now.has(id) || !before.has(id)),
    ...attending.filter(({ id }) => !before.has(id) && !listed.has(id)),
  ];
  return tidyNightSetup({ ...setup, participants });
}

/**
 * Last time's setup for tonight. Where members have answered, they are who plays, beside last
 * time's guests; otherwise everyone is copied.
 */
export function copyNightSetup(
  last: NightSetup,
  tonight: NightSetup,
  membersAnswered: boolean,
): NightSetup {
  const listed = new Set(tonight.participants.map((player) => player.id));
  const copied = last.participants.filter(
    ({ id, name, guest }) =>
      !listed.has(id) && name !== DELETED_PLAYER_NAME && (guest || !membersAnswered),
  );
  return tidyNightSetup({ ...last, participants: withParticipants(tonight, copied).participants });
}
