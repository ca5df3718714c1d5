import { REPEAT_WEIGHTS } from '../cost';
import { lineupsOf, type Board, type Weights } from './board';
import { rearrangeRound } from './moves';
import { exponential, pick, type Random } from './random';
import { tradeTurns } from './restMoves';
import type { RestUnit } from './restUnits';
import { adoptIfCheaper, costOfLineups, reweigh } from './seating';
import type { StepBudget } from './stepBudget';

/** Fewer courts offer fewer moves out of a local minimum, so their search starts hotter. */
const TEMPERATURE = { firstOnOneCourt: 2.1, minFirst: 0.7, last: 0.3 };
const SOFT_WEIGHTS: Weights = { partner: 3, opponent: 2 };
const SOFT_SHARE = 0.9;
const BENCH_DRAWS = 6;
const OVERHEAD_STEPS = 20;
const REWEIGH_STEPS_PER_GAME = 150;
const DESCENT_SWEEP_COUNT = 20;

/** Spends the rest of `budget` on annealing all rounds together. `board.cost` never ends higher. */
export async function anneal(
  board: Board,
  plan: RestUnit[],
  random: Random,
  budget: StepBudget,
): Promise<void> {
  const unitOf = indexUnitsByPlayer(plan);
  const gameCount = board.rounds.reduce((total, round) => total + round.courts.length, 0);
  const temperatureScale = crowding(unitOf.length, gameCount);
  const courtCount = gameCount / board.rounds.length;
  const firstTemperature = Math.max(TEMPERATURE.minFirst, TEMPERATURE.firstOnOneCourt / courtCount);
  const initialLineups = lineupsOf(board);
  const firstStep = budget.spent;
  let best = { lineups: initialLineups, cost: board.cost };

  while (budget.spent < budget.total && board.cost > 0) {
    const progress = (budget.spent - firstStep) / (budget.total - firstStep);
    const weights = weightsAt(progress);
    if (weights.partner !== board.weights.partner) {
      reweigh(board, weights);
      best.cost = costOfLineups(board, best.lineups);
      budget.spent += REWEIGH_STEPS_PER_GAME * gameCount;
    }
    const temperature = firstTemperature + (TEMPERATURE.last - firstTemperature) * progress;
    budget.spent += sweep(board, unitOf, temperatureScale * temperature, random);
    if (board.cost < best.cost) best = { lineups: lineupsOf(board), cost: board.cost };
    if (budget.isReportDue()) await budget.reportProgress();
  }
  reweigh(board, REPEAT_WEIGHTS);
  adoptIfCheaper(board, best.lineups);
  adoptIfCheaper(board, initialLineups);
}

/** A short search at temperature 0. Returns the number of steps spent. */
export function runDescent(board: Board, plan: RestUnit[], random: Random): number {
  const unitOf = indexUnitsByPlayer(plan);
  let stepCount = 0;
  for (let sweepIndex = 0; sweepIndex < DESCENT_SWEEP_COUNT; sweepIndex++) {
    stepCount += sweep(board, unitOf, 0, random);
  }
  return stepCount;
}

function indexUnitsByPlayer(plan: RestUnit[]): RestUnit[] {
  const unitOf: RestUnit[] = [];
  for (const unit of plan) for (const player of unit.players) unitOf[player.index] = unit;
  return unitOf;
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
