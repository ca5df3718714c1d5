import type { PairingSetup } from '../types';
import { drawRests } from './fairRests';
import { GENDER_BITS } from './players';
import { pick, type Random } from './random';
import {
  findTrade,
  hasWishes,
  isRest,
  STREAK_COST,
  streakCost,
  tradeRests,
  type RestUnit,
} from './restUnits';
import { getSearchCount } from './searchCount';

const PER_BREACH = 1000;
/** In units times rounds. The larger is spent only while someone still rests twice in a row. */
const REDRAW_BUDGET = { usual: 8_000, stubborn: 120_000 };
const TRADE_BUDGET = 60_000;
/** Trades can end in a local minimum of gender breaches, so the search restarts this often. */
const GENDERED_STARTS = 5;

/**
 * Decides who rests in each round. Fewest rests always comes first. Among the plans which that
 * allows, it looks for one with no two rests in a row, and then for genders that suit the mode.
 */
export function planRests(units: RestUnit[], setup: PairingSetup, random: Random): RestUnit[] {
  const isUneven = units.some(
    (unit) => hasWishes(unit) || unit.restsBefore[0] !== units[0]!.restsBefore[0],
  );
  const searchCount = getSearchCount(setup);
  const hasLocalMinima = setup.mode === 'same-gender' || (setup.mode === 'mixed' && isUneven);
  const starts = hasLocalMinima ? Math.ceil(GENDERED_STARTS / searchCount) : 1;
  const plans = Array.from({ length: starts }, () => {
    let plan = drawRests(units, 0, setup, random);
    if (isUneven) plan = redrawRests(plan, setup, 1 / (starts * searchCount), random);
    if (isUneven || setup.mode !== 'any') improveByTrades(plan, setup, random);
    return plan;
  });
  const costs = plans.map((plan) => planCost(plan, setup));
  return plans[costs.indexOf(Math.min(...costs))]!;
}

/** With requests or fixed pairs, a draw can force a bad one later, so it tries other endings. */
function redrawRests(
  first: RestUnit[],
  setup: PairingSetup,
  share: number,
  random: Random,
): RestUnit[] {
  let best = { plan: first, cost: planCost(first, setup) };
  const budget = (): number =>
    best.cost >= STREAK_COST.imposed ? share * REDRAW_BUDGET.stubborn : REDRAW_BUDGET.usual;
  for (let spent = 0; spent < budget(); spent += first.length * (setup.rounds + 2)) {
    const plan = drawRests(best.plan, random(setup.rounds), setup, random);
    const cost = planCost(plan, setup);
    if (cost <= best.cost) best = { plan, cost };
  }
  return best.plan;
}

function planCost(plan: RestUnit[], setup: PairingSetup): number {
  const rests = plan.map((unit) => unit.restsBefore[setup.rounds]! / unit.players.length);
  let cost = Math.max(...rests) - Math.min(...rests);
  for (const unit of plan) cost += streakCost(unit);
  for (let round = 0; round < setup.rounds; round++) cost += genderCost(plan, round, setup);
  return cost;
}

function improveByTrades(plan: RestUnit[], setup: PairingSetup, random: Random): void {
  const attempts = Math.min(TRADE_BUDGET / plan.length, 8 * plan.length * setup.rounds);
  for (let attempt = 0; attempt < attempts; attempt++) {
    const round = random(setup.rounds);
    const bench = plan.filter((unit) => unit.duties[round] === 'benched');
    if (bench.length === 0) continue;
    const benched = pick(bench, random);
    const playing = pick(plan, random);
    const later = findTrade(benched, playing, round);
    if (later < 0) continue;
    const cost = (): number =>
      streakCost(benched) +
      streakCost(playing) +
      genderCost(plan, round, setup) +
      genderCost(plan, later, setup);
    const before = cost();
    tradeRests(benched, playing, round, later);
    if (cost() > before) tradeRests(playing, benched, round, later);
  }
}

function genderCost(plan: RestUnit[], round: number, setup: PairingSetup): number {
  return PER_BREACH * countUnavoidableBreaches(plan, round, setup);
}

/** A lower bound on the mode breaches of any lineup of the players in `round`. */
export function countUnavoidableBreaches(
  plan: RestUnit[],
  round: number,
  { mode, rounds }: PairingSetup,
): number {
  if (mode === 'any' || round === rounds) return 0;
  let men = 0;
  let women = 0;
  let either = 0;
  let breachingPairs = 0;
  for (let at = 0; at < plan.length; at++) {
    const { players, duties } = plan[at]!;
    if (isRest(duties[round])) continue;
    const { gender, mate } = players[0]!;
    const genders = mate ? gender | mate.gender : gender;
    if (mate && mode === 'mixed') breachingPairs += gender & mate.gender ? 1 : 0;
    else if (genders === GENDER_BITS.m) men += players.length;
    else if (genders === GENDER_BITS.f) women += players.length;
    else if (genders === GENDER_BITS.unspecified) either += players.length;
    else breachingPairs++;
  }
  if (mode === 'mixed') {
    return breachingPairs + Math.max(0, Math.abs(men - women) - either) / 2;
  }
  if (breachingPairs > 0) return Math.ceil(breachingPairs / 2);
  return Math.ceil(men / 4) + Math.ceil(women / 4) > (men + women + either) / 4 ? 1 : 0;
}
