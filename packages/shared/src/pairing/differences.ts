import type { PairedEvent } from '../contract';
import type { NightSetup, PairingGame, PairingNight } from './types';

const EVENT_FIELDS = [
  'cancelled',
  'title',
  'start',
  'end',
  'venueName',
  'courts',
  'capacity',
  'answerBy',
  'notes',
] as const;
export type PairedEventField = (typeof EVENT_FIELDS)[number];

export function findChangedEventFields(
  before: PairedEvent,
  after: PairedEvent,
): PairedEventField[] {
  return EVENT_FIELDS.filter((field) => before[field] !== after[field]);
}

/** Ignores the order of object keys, which the server's validation changes. */
export function isSameSetup(first: NightSetup, second: NightSetup): boolean {
  const serializeSetup = (setup: NightSetup): string =>
    JSON.stringify([
      [setup.courts, setup.rounds, setup.mode, setup.mayRestTwice, setup.fixedPairs],
      setup.participants.map(({ id, name, gender, level }) => [id, name, gender, level]),
      setup.rests.map(({ participantId, round }) => [participantId, round]),
    ]);
  return serializeSetup(first) === serializeSetup(second);
}

/** Compares positions too, unlike `haveSameGames`. */
export function isSameLineup(first?: PairingGame, second?: PairingGame): boolean {
  const serializeGame = (game?: PairingGame): string => JSON.stringify([game?.teamA, game?.teamB]);
  return serializeGame(first) === serializeGame(second);
}

/** The indexes of the rounds in which any court differs, or which only one night has. */
export function findChangedRounds(first: PairingNight, second: PairingNight): number[] {
  const roundCount = Math.max(first.rounds, second.rounds);
  return Array.from({ length: roundCount }, (_, roundIndex) => roundIndex).filter((roundIndex) => {
    const games = first.result[roundIndex] ?? [];
    const otherGames = second.result[roundIndex] ?? [];
    return (
      games.length !== otherGames.length ||
      games.some((game, courtIndex) => !isSameLineup(game, otherGames[courtIndex]))
    );
  });
}
