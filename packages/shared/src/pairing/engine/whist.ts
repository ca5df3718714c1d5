import type { Lineup } from './board';
import type { Player } from './players';

/** By number of players, a first round whose shifts make a whist schedule. */
const STARTERS: Partial<Record<number, number[]>> = {
  4: [0, 1, 2, 3],
  5: [3, 2, 1, 4],
  8: [4, 0, 2, 3, 7, 5, 6, 1],
  9: [2, 1, 8, 4, 5, 7, 3, 6],
  12: [9, 6, 10, 4, 3, 11, 2, 0, 8, 7, 5, 1],
  13: [12, 2, 8, 1, 9, 7, 4, 5, 10, 6, 3, 11],
  16: [5, 9, 8, 3, 1, 7, 10, 11, 6, 14, 13, 15, 2, 4, 12, 0],
  17: [2, 14, 13, 6, 3, 12, 5, 1, 8, 11, 15, 16, 4, 10, 9, 7],
  20: [17, 9, 12, 19, 3, 1, 11, 18, 0, 15, 6, 16, 8, 5, 4, 10, 14, 13, 2, 7],
  21: [13, 15, 3, 20, 8, 11, 17, 7, 16, 4, 19, 18, 1, 14, 6, 12, 10, 5, 9, 2],
  24: [8, 9, 12, 19, 0, 20, 2, 13, 7, 11, 6, 15, 5, 22, 14, 16, 4, 17, 10, 18, 3, 21, 1, 23],
  25: [17, 12, 24, 14, 4, 1, 20, 18, 9, 23, 13, 5, 22, 21, 11, 2, 8, 15, 10, 16, 7, 3, 6, 19],
};

/** With 4k + 1 players each rests once; with 4k, the last stays put while the others rotate. */
export const rotationLength = (players: number): number => (players % 4 ? players : players - 1);

/**
 * Rounds in which, over each full rotation, everyone partners everyone else once and opposes them
 * twice. Null where no such schedule is known for that many players.
 */
export function whistLineups(players: Player[], rounds: number): Lineup[] | null {
  const starter = STARTERS[players.length];
  if (!starter) return null;
  const length = rotationLength(players.length);
  return Array.from({ length: rounds }, (_, round) =>
    starter.map((place) => players[shift(place, round % length, length)]!),
  );
}

function shift(place: number, by: number, length: number): number {
  if (place === length) return place;
  if (length !== 9) return (place + by) % length;
  // Nine players have no cyclic schedule. They shift on a 3 × 3 grid instead.
  const row = Math.floor(place / 3) + Math.floor(by / 3);
  return 3 * (row % 3) + ((place + by) % 3);
}
