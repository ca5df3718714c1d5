import type { PairingSetup } from '../types';
import { drawRests } from './fairRests';
import { countGenders, getMinBreachCount } from './genderCounts';
import type { Random } from './random';
import { BREACH_PLAN_COST, improveByTrades } from './restTrades';
import { getStreakCost, hasWishes, STREAK_COST, type RestUnit } from './restUnits';
import type { StepBudget } from './stepBudget';

const REDRAW_STEPS = { perUnitRound: 12, max: 100_000 };
const REDRAWS_PER_ROUND = 4;
/** While anyone rests twice in a row, redraws continue up to this share of the whole budget. */
const STREAK_BUDGET_SHARE = 0.2;

/**
 * Decides who rests in each round. Fewest rests always comes first. Among the plans which that
 * allows, it looks for one with no two rests in a row, and then for genders that suit the mode.
 */
export async function planRests(
  units: RestUnit[],
  setup: PairingSetup,
  random: Random,
  budget: StepBudget,
): Promise<RestUnit[]> {
  let plan = drawRests(units, 0, setup, random);
  if (!hasBench(plan)) return plan;

  const isUneven = units.some(
    (unit) => hasWishes(unit) || unit.restsBefore[0] !== units[0]!.restsBefore[0],
  );
  if (isUneven) plan = await redrawRests(plan, setup, random, budget);
  if (isUneven || setup.mode !== 'any') budget.spent += improveByTrades(plan, setup, random);
  await budget.reportProgress();
  return plan;
}

export const hasBench = (plan: RestUnit[]): boolean =>
  plan.some(({ duties }) => duties.includes('benched'));

/** With requests or fixed pairs, a draw can force a bad one later, so it tries other endings. */
async function redrawRests(
  initialPlan: RestUnit[],
  setup: PairingSetup,
  random: Random,
  budget: StepBudget,
): Promise<RestUnit[]> {
  const stepsPerRedraw = REDRAW_STEPS.perUnitRound * initialPlan.length * (setup.rounds + 2);
  const stepLimit =
    budget.spent + Math.min(REDRAWS_PER_ROUND * setup.rounds * stepsPerRedraw, REDRAW_STEPS.max);
  const streakStepLimit = Math.max(stepLimit, STREAK_BUDGET_SHARE * budget.total);
  let best = { plan: initialPlan, cost: getPlanCost(initialPlan, setup) };
  while (budget.spent < (best.cost >= STREAK_COST.imposed ? streakStepLimit : stepLimit)) {
    const plan = drawRests(best.plan, random(setup.rounds), setup, random);
    const cost = getPlanCost(plan, setup);
    if (cost <= best.cost) best = { plan, cost };
    budget.spent += stepsPerRedraw;
    await budget.reportProgress();
  }
  return best.plan;
}

function getPlanCost(plan: RestUnit[], { rounds, mode }: PairingSetup): number {
  const restCounts = plan.map((unit) => unit.restsBefore[rounds]! / unit.players.length);
  let cost = Math.max(...restCounts) - Math.min(...restCounts);
  for (const unit of plan) cost += getStreakCost(unit, 0, rounds - 1);
  if (mode === 'any') return cost;
  for (let round = 0; round < rounds; round++) {
    cost += BREACH_PLAN_COST * getMinBreachCount(countGenders(plan, round, mode), mode);
  }
  return cost;
}
