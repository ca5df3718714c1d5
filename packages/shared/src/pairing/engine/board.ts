import { BREACH_COST, REPEAT_WEIGHTS } from '../cost';
import type { PairingMode } from '../types';
import type { Player } from './players';

export type Weights = typeof REPEAT_WEIGHTS;

/** Mixed teams are a rule wherever they can be had, so no run of repeats may outweigh one. */
const MIXED_BREACH_COST = 1000;

/** A round's players, four to a court: two of one team, then two of the other. */
export type Lineup = Player[];

/** One place on a court, with all that is needed to price a newcomer without looking around. */
export interface Seat {
  player: Player;
  partnerIndex: number;
  leftIndex: number;
  rightIndex: number;
  /** The level that would make the two teams equal. */
  idealLevel: number;
  /** The gender that would cause a breach here. */
  clash: number;
  /** What the seat's own player costs here. */
  burden: number;
}

/** `a` and `b` play `c` and `d`. */
export type Court = Record<'a' | 'b' | 'c' | 'd', Seat>;

export interface Round {
  courts: Court[];
  /** In the order of a lineup. */
  seats: Seat[];
}

/** The schedule under search, with its running cost. */
export interface Board {
  players: Player[];
  rounds: Round[];
  cost: number;
  weights: Weights;
  mixed: boolean;
  breachCost: number;
}

export function createBoard(players: Player[], mode: PairingMode): Board {
  const mixed = mode === 'mixed';
  const breachCost = mixed ? MIXED_BREACH_COST : BREACH_COST;
  return { players, rounds: [], cost: 0, weights: REPEAT_WEIGHTS, mixed, breachCost };
}

export const lineupsOf = (board: Board): Lineup[] =>
  board.rounds.map((round) => round.seats.map((seat) => seat.player));
