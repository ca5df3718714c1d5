import type { PairingSetup } from '../types';
import type { Random } from './random';
import { isRest, needsGame, type RestUnit } from './restUnits';

/** Reasons not to bench a player. Each outweighs the sum of all lesser ones over a whole bench. */
const RELUCTANCE = { arriving: 1e14, perRest: 1e9, justRested: 1e6, chance: 1000 };

/** A copy of the plan with a fair bench drawn for every round from `from` on. */
export function drawRests(
  plan: RestUnit[],
  from: number,
  setup: PairingSetup,
  random: Random,
): RestUnit[] {
  const units = plan.map(({ players, duties, restsBefore, spared, mayRestTwice }) => ({
    players,
    duties: duties.map((duty, round) => (round >= from && duty === 'benched' ? 'playing' : duty)),
    restsBefore: restsBefore.slice(0, from + 1),
    spared,
    mayRestTwice,
  }));
  for (let round = from; round < setup.rounds; round++) {
    for (const unit of drawBench(units, round, setup.courts, random))
      unit.duties[round] = 'benched';
    for (const { duties, restsBefore, players } of units) {
      restsBefore.push(restsBefore[round]! + (isRest(duties[round]) ? players.length : 0));
    }
  }
  return units;
}

function drawBench(units: RestUnit[], round: number, courts: number, random: Random): RestUnit[] {
  const queue = units
    .filter((unit) => unit.duties[round] !== 'excused')
    .map((unit, order) => ({ unit, order, reluctance: reluctanceToBench(unit, round, random) }))
    .sort((a, b) => a.reluctance - b.reluctance || a.order - b.order);
  const singles = queue.filter(({ unit }) => unit.players.length === 1);
  const pairs = queue.filter(({ unit }) => unit.players.length === 2);
  const available = singles.length + 2 * pairs.length;
  const size = available - 4 * Math.min(courts, Math.floor(available / 4));

  let singleCount = Math.min(size, singles.length);
  let pairCount = (size - singleCount) / 2;
  while (singleCount >= 2 && pairCount < pairs.length) {
    const lastTwo = singles[singleCount - 1]!.reluctance + singles[singleCount - 2]!.reluctance;
    if (pairs[pairCount]!.reluctance > lastTwo) break;
    singleCount -= 2;
    pairCount++;
  }
  return [...singles.slice(0, singleCount), ...pairs.slice(0, pairCount)].map(({ unit }) => unit);
}

function reluctanceToBench(unit: RestUnit, round: number, random: Random): number {
  const each = (needsGame(unit, round) ? RELUCTANCE.justRested : 0) + random(RELUCTANCE.chance);
  return (
    (unit.duties[round] === 'arriving' ? RELUCTANCE.arriving : 0) +
    unit.restsBefore[round]! * RELUCTANCE.perRest +
    each * unit.players.length
  );
}
