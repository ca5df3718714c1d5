import type { PairingMode, PairingSetup } from '../types';
import { countGenders, countUnit, getMinBreachCount, type GenderCounts } from './genderCounts';
import { pick, type Random } from './random';
import { findTrade, getTradeStreakCost, tradeRests, type RestUnit } from './restUnits';

/** What a breach of the mode adds to a plan's cost: between the two values of `STREAK_COST`. */
export const BREACH_PLAN_COST = 1000;

const STEP_LIMIT = { perUnitRound: 1000, max: 500_000 };
const STEPS = { findTrade: 4, priceTrade: 20, perRound: 4 };
/** One trade in this many exchanges all remaining rounds. */
const TAIL_TRADE_INTERVAL = 4;

interface Trade {
  benched: RestUnit;
  playing: RestUnit;
  firstRound: number;
  lastRound: number;
}

/** Applies random trades that do not raise the cost of `plan`. Returns the number of steps spent. */
export function improveByTrades(
  plan: RestUnit[],
  { rounds, mode }: PairingSetup,
  random: Random,
): number {
  const stepLimit = Math.min(STEP_LIMIT.perUnitRound * plan.length * rounds, STEP_LIMIT.max);
  const counts = Array.from({ length: rounds }, (_, round) => countGenders(plan, round, mode));
  let stepCount = 0;
  while (stepCount < stepLimit) {
    stepCount += STEPS.findTrade;
    const trade = drawTrade(plan, rounds, random);
    if (!trade) continue;

    const { benched, playing, firstRound, lastRound } = trade;
    stepCount += STEPS.priceTrade + STEPS.perRound * (lastRound - firstRound);
    const previousStreakCost = getTradeStreakCost(benched, playing, firstRound, lastRound);
    const breachDelta = applyTrade(trade, counts, mode);
    const streakDelta =
      getTradeStreakCost(benched, playing, firstRound, lastRound) - previousStreakCost;
    if (streakDelta + BREACH_PLAN_COST * breachDelta > 0) applyTrade(trade, counts, mode);
  }
  return stepCount;
}

/** When about half of the players rest, only a trade of all remaining rounds keeps rests apart. */
function drawTrade(plan: RestUnit[], roundCount: number, random: Random): Trade | null {
  const benched = pick(plan, random);
  const firstRound = benched.duties.indexOf('benched', random(roundCount));
  if (firstRound < 0) return null;
  const playing = pick(plan, random);
  const nextRestRound = findTrade(benched, playing, firstRound);
  if (nextRestRound < 0) return null;
  const isTailTrade =
    random(TAIL_TRADE_INTERVAL) === 0 &&
    !benched.duties.includes('excused', firstRound) &&
    !playing.duties.includes('excused', firstRound);
  return { benched, playing, firstRound, lastRound: isTailTrade ? roundCount : nextRestRound };
}

/** Updates `counts` and returns the change in breaches. A second call reverts the trade. */
function applyTrade(trade: Trade, counts: GenderCounts[], mode: PairingMode): number {
  const { benched, playing, firstRound, lastRound } = trade;
  tradeRests(benched, playing, firstRound, lastRound);
  let breachDelta = 0;
  for (let round = firstRound; round <= lastRound && round < counts.length; round++) {
    if (benched.duties[round] === playing.duties[round]) continue;
    const roundCounts = counts[round]!;
    const sign = benched.duties[round] === 'playing' ? 1 : -1;
    breachDelta -= getMinBreachCount(roundCounts, mode);
    countUnit(roundCounts, benched, mode, sign);
    countUnit(roundCounts, playing, mode, -sign);
    breachDelta += getMinBreachCount(roundCounts, mode);
  }
  return breachDelta;
}
