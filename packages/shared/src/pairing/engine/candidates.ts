import { roundShape } from '../night/nightSetup';
import type { PairingContext, PairingSetup } from '../types';
import { runDescent } from './anneal';
import type { Board } from './board';
import { buildGreedyBoard, FIRST_STAGE_STEPS_PER_ROUND } from './firstStage';
import { createPlayers } from './players';
import type { Random } from './random';
import { hasBench, planRests } from './restPlan';
import { countConsecutiveRests, createRestUnits, hasWishes, type RestUnit } from './restUnits';
import type { StepBudget } from './stepBudget';

const SINGLE_COURT_BUDGET_SHARE = 0.8;
/** On more courts than this, rest plans differ little in cost unless a mode or a wish applies. */
const MAX_COMPARED_COURT_COUNT = 3;

export interface Candidate {
  plan: RestUnit[];
  board: Board;
}

/** Runs the first stage on several rest plans, and returns the best result. */
export async function findBestCandidate(
  setup: PairingSetup,
  context: PairingContext,
  random: Random,
  budget: StepBudget,
): Promise<Candidate> {
  async function createCandidate(): Promise<Candidate> {
    const players = createPlayers(setup, context.games);
    const plan = await planRests(createRestUnits(players, setup, context), setup, random, budget);
    const board = buildGreedyBoard(players, plan, setup, random);
    budget.spent += FIRST_STAGE_STEPS_PER_ROUND * setup.rounds;
    await budget.reportProgress();
    return { plan, board };
  }

  let best = await createCandidate();
  const stepLimit = budget.total * getBudgetShare(setup, best.plan);
  if (2 * budget.spent > stepLimit) return best;

  // The first stage's cost varies too much to rank plans, so a descent precedes the comparison.
  budget.spent += runDescent(best.board, best.plan, random);
  while (budget.spent < stepLimit && best.board.cost > 0) {
    const candidate = await createCandidate();
    budget.spent += runDescent(candidate.board, candidate.plan, random);
    if (isBetter(candidate, best)) best = candidate;
  }
  return best;
}

/** The fewer the courts, the more of the cost the rest plan decides. Annealing changes it little. */
function getBudgetShare(setup: PairingSetup, plan: RestUnit[]): number {
  // Without a bench, candidates differ only in how same-gender mode fills its mixed courts.
  if (!hasBench(plan) && setup.mode !== 'same-gender') return 0;
  const { courts } = roundShape(setup);
  const shouldCompare =
    courts <= MAX_COMPARED_COURT_COUNT || setup.mode !== 'any' || plan.some(hasWishes);
  return shouldCompare ? SINGLE_COURT_BUDGET_SHARE / courts : 0;
}

/** Fewer consecutive rests come before a lower cost. */
export function isBetter(candidate: Candidate, other: Candidate): boolean {
  const restDifference = countConsecutiveRests(candidate.plan) - countConsecutiveRests(other.plan);
  return restDifference === 0 ? candidate.board.cost < other.board.cost : restDifference < 0;
}
