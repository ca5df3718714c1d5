import type { Lineup } from './board';
import type { Player } from './players';

/** In games priced. */
const BUDGET = 120_000;

type GameCost = (a: Player, b: Player, c: Player, d: Player) => number;

/**
 * Lets players exchange their whole nights wherever that lowers `gameCost`. The pattern of repeats
 * and rests stays the same: only who has which part in it changes.
 */
export function recast(
  lineups: Lineup[],
  players: Player[],
  canExchange: (a: Player, b: Player) => boolean,
  gameCost: GameCost,
): Lineup[] {
  const cast = [...players];
  const parts = lineups.flat().map((player) => player.index);
  const gamesOf = players.map((): number[] => []);
  parts.forEach((part, seat) => gamesOf[part]!.push(seat - (seat % 4)));

  const costOf = (part: number): number => {
    let cost = 0;
    for (const seat of gamesOf[part]!) {
      cost += gameCost(
        cast[parts[seat]!]!,
        cast[parts[seat + 1]!]!,
        cast[parts[seat + 2]!]!,
        cast[parts[seat + 3]!]!,
      );
    }
    return cost;
  };
  const exchange = (a: number, b: number): void => {
    [cast[a], cast[b]] = [cast[b]!, cast[a]!];
  };

  let improved = true;
  let spent = 0;
  while (improved) {
    improved = false;
    for (let a = 0; a < cast.length; a++) {
      for (let b = 0; b < a && spent < BUDGET; b++) {
        if (!canExchange(cast[a]!, cast[b]!)) continue;
        spent += 4 * lineups.length;
        const before = costOf(a) + costOf(b);
        exchange(a, b);
        if (before > 0 && costOf(a) + costOf(b) < before) improved = true;
        else exchange(a, b);
      }
    }
  }
  return lineups.map((lineup) => lineup.map((player) => cast[player.index]!));
}
