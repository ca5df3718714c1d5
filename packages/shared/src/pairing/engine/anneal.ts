import { REPEAT_WEIGHTS } from '../cost';
import type { PairingOptions } from '../types';
import { lineupsOf, type Board, type Weights } from './board';
import { rearrangeRound } from './moves';
import { exponential, pick, type Random } from './random';
import { tradeTurns } from './restMoves';
import type { RestUnit } from './restUnits';
import { adoptIfCheaper, costOfLineups, reweigh } from './seating';

const STEP_BUDGET = { perGame: 400_000, usual: 7_000_000, perPlayer: 290_000, most: 18_000_000 };
const STEPS_PER_SLICE = 250_000;
const TEMPERATURE = { first: 0.7, last: 0.3 };
const SOFT_WEIGHTS: Weights = { partner: 3, opponent: 2 };
const SOFT_SHARE = 0.9;
const BENCH_DRAWS = 6;
const OVERHEAD_STEPS = 20;

interface AnnealOptions extends Pick<PairingOptions, 'onProgress'> {
  /** The fraction of the step budget that this run may use. */
  budgetShare: number;
}

/** Improves all rounds together by simulated annealing. The board never ends up dearer. */
export async function anneal(
  board: Board,
  plan: RestUnit[],
  random: Random,
  { budgetShare, onProgress }: AnnealOptions,
): Promise<void> {
  const unitOf: RestUnit[] = [];
  for (const unit of plan) for (const player of unit.players) unitOf[player.index] = unit;
  const games = board.rounds.reduce((total, round) => total + round.courts.length, 0);
  const budget = budgetShare * stepBudget(unitOf.length, games);
  const warmth = crowding(unitOf.length, games);
  const firstStage = lineupsOf(board);
  let best = { lineups: firstStage, cost: board.cost };
  let spent = 0;
  let reported = 0;
  await onProgress?.(0);

  while (spent < budget && board.cost > 0) {
    const progress = spent / budget;
    const weights = weightsAt(progress);
    if (weights.partner !== board.weights.partner) {
      reweigh(board, weights);
      best.cost = costOfLineups(board, best.lineups);
    }
    const cooled = TEMPERATURE.first + (TEMPERATURE.last - TEMPERATURE.first) * progress;
    spent += sweep(board, unitOf, warmth * cooled, random);
    if (board.cost < best.cost) {
      best = { lineups: lineupsOf(board), cost: board.cost };
    }
    if (spent - reported >= STEPS_PER_SLICE) {
      reported = spent;
      await onProgress?.(progress);
    }
  }
  reweigh(board, REPEAT_WEIGHTS);
  adoptIfCheaper(board, best.lineups);
  adoptIfCheaper(board, firstStage);
}

function stepBudget(players: number, games: number): number {
  const { perGame, usual, perPlayer, most } = STEP_BUDGET;
  return Math.min(games * perGame, Math.max(usual, players * perPlayer), most);
}

/** The share of all pairs that must meet as opponents. A roomier night wants a colder search. */
function crowding(players: number, games: number): number {
  const pairs = (players * (players - 1)) / 2;
  return Math.min(1, Math.max(0.5, (4 * games) / pairs));
}

/**
 * At its true weight a repeated partner is a wall that the search cannot cross, and the first
 * partnerships found would stay for good. So repeats start cheap, and harden towards the end.
 */
function weightsAt(progress: number): Weights {
  if (progress >= SOFT_SHARE) return REPEAT_WEIGHTS;
  const share = progress / SOFT_SHARE;
  const hardening = Math.floor(
    (REPEAT_WEIGHTS.partner - SOFT_WEIGHTS.partner) * share * share * share,
  );
  return { partner: SOFT_WEIGHTS.partner + hardening, opponent: SOFT_WEIGHTS.opponent };
}

/** Tries every kind of move in every round, and returns the steps it took. */
function sweep(board: Board, unitOf: RestUnit[], temperature: number, random: Random): number {
  let steps = OVERHEAD_STEPS;
  for (let index = 0; index < board.rounds.length; index++) {
    const allowance = (temperature * exponential(random)) | 0;
    steps += OVERHEAD_STEPS + rearrangeRound(board, board.rounds[index]!, allowance);
    for (let draw = 0; draw < BENCH_DRAWS; draw++) {
      const unit = pick(unitOf, random);
      if (unit.duties[index] !== 'benched' || unit.players.length > 1) continue;
      steps += tradeTurns(board, unitOf, unit, index, allowance);
    }
  }
  return steps;
}
