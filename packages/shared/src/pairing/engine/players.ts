import { REPEAT_WEIGHTS } from '../cost';
import { opponentsOfGames, teamsOfGames } from '../games';
import type { PairingGame, PairingSetup, PairingTeam } from '../types';

/** Genders are bits, so that a court's are combined with `|`. Unspecified is 0 and fits anywhere. */
export const GENDER_BITS = { unspecified: 0, m: 1, f: 2 } as const;
export const BOTH_GENDERS = GENDER_BITS.m | GENDER_BITS.f;

export interface Player {
  id: string;
  index: number;
  level: number;
  gender: number;
  /** The other half of a fixed pair. */
  mate: Player | null;
  /** What one more game with, or against, the player of each index would cost. */
  partnerCost: number[];
  opponentCost: number[];
}

export function createPlayers(
  { participants, mode, fixedPairs = [] }: PairingSetup,
  keptGames: PairingGame[],
): Player[] {
  const players = participants.map(({ id, level, gender }, index): Player => ({
    id,
    index,
    level,
    gender: mode === 'any' ? GENDER_BITS.unspecified : GENDER_BITS[gender],
    mate: null,
    partnerCost: participants.map(() => 0),
    opponentCost: participants.map(() => 0),
  }));
  const byId = new Map(players.map((player) => [player.id, player]));
  const relate = (pairs: PairingTeam[], update: (player: Player, other: Player) => void): void => {
    for (const pair of pairs) {
      const a = byId.get(pair[0]);
      const b = byId.get(pair[1]);
      if (!a || !b) continue;
      update(a, b);
      update(b, a);
    }
  };
  const { partner, opponent } = REPEAT_WEIGHTS;
  relate(fixedPairs, (player, other) => (player.mate = other));
  relate(teamsOfGames(keptGames), (player, { index }) => (player.partnerCost[index]! += partner));
  relate(
    opponentsOfGames(keptGames),
    (player, { index }) => (player.opponentCost[index]! += opponent),
  );
  return players;
}
