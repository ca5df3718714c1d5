import { lineupsOf, type Board, type Court, type Lineup, type Round, type Weights } from './board';
import type { Player } from './players';
import { countGame, priceSeats } from './pricing';

/** Counts a lineup's games. The search moves only the rounds that are put in `board.rounds`. */
export function seatLineup(board: Board, lineup: Lineup): Round {
  const seats = lineup.map((player) => ({
    player,
    partnerIndex: 0,
    leftIndex: 0,
    rightIndex: 0,
    idealLevel: 0,
    clash: 0,
    burden: 0,
  }));
  const courts: Court[] = [];
  for (let at = 0; at < seats.length; at += 4) {
    const court = { a: seats[at]!, b: seats[at + 1]!, c: seats[at + 2]!, d: seats[at + 3]! };
    courts.push(court);
    countGame(board, court, 1);
    priceSeats(board, court);
  }
  return { courts, seats };
}

export function replaceRounds(board: Board, lineups: Lineup[]): void {
  for (const court of board.rounds.flatMap((round) => round.courts)) countGame(board, court, -1);
  board.rounds = lineups.map((lineup) => seatLineup(board, lineup));
}

export function costOfLineups(board: Board, lineups: Lineup[]): number {
  const current = lineupsOf(board);
  replaceRounds(board, lineups);
  const { cost } = board;
  replaceRounds(board, current);
  return cost;
}

export function adoptIfCheaper(board: Board, lineups: Lineup[]): void {
  if (costOfLineups(board, lineups) < board.cost) replaceRounds(board, lineups);
}

export function reweigh(board: Board, weights: Weights): void {
  const { partner, opponent } = board.weights;
  const lineups = lineupsOf(board);
  replaceRounds(board, []);
  for (const { partnerCost, opponentCost } of board.players) {
    for (let index = 0; index < partnerCost.length; index++) {
      partnerCost[index] = (partnerCost[index]! * weights.partner) / partner;
      opponentCost[index] = (opponentCost[index]! * weights.opponent) / opponent;
    }
  }
  board.weights = weights;
  replaceRounds(board, lineups);
}

/** Swaps the players in two seats of a round, or with a `width` of 2, two whole teams. */
export function swapSeats(
  board: Board,
  round: Round,
  from: number,
  to: number,
  width: 1 | 2,
): void {
  const first = round.courts[from >> 2]!;
  const second = round.courts[to >> 2]!;
  countGame(board, first, -1);
  if (second !== first) countGame(board, second, -1);
  for (let offset = 0; offset < width; offset++) {
    const source = round.seats[from + offset]!;
    const target = round.seats[to + offset]!;
    const { player } = source;
    source.player = target.player;
    target.player = player;
  }
  countGame(board, first, 1);
  priceSeats(board, first);
  if (second === first) return;
  countGame(board, second, 1);
  priceSeats(board, second);
}

/** Makes a swap, and takes it back if it raised the cost by more than `allowance`. */
export function attemptSwap(
  board: Board,
  round: Round,
  from: number,
  to: number,
  width: 1 | 2,
  allowance: number,
): boolean {
  const limit = board.cost + allowance;
  swapSeats(board, round, from, to, width);
  if (board.cost <= limit) return true;
  swapSeats(board, round, from, to, width);
  return false;
}

export function substitute(board: Board, round: Round, seat: number, player: Player): void {
  const court = round.courts[seat >> 2]!;
  countGame(board, court, -1);
  round.seats[seat]!.player = player;
  countGame(board, court, 1);
  priceSeats(board, court);
}
