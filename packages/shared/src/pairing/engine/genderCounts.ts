import type { PairingMode } from '../types';
import { BOTH_GENDERS, GENDER_BITS } from './players';
import { isRest, type RestUnit } from './restUnits';

/** The players on court in one round. */
export interface GenderCounts {
  men: number;
  women: number;
  unspecified: number;
  /** Fixed pairs that breach the mode on any court. Their players are not counted above. */
  breachingPairs: number;
}

/** Adds the players of `unit` to `counts`, or with a `sign` of -1, removes them. */
export function countUnit(
  counts: GenderCounts,
  { players }: RestUnit,
  mode: PairingMode,
  sign: number,
): void {
  const { gender, mate } = players[0]!;
  const genderBits = mate ? gender | mate.gender : gender;
  if (mate && mode === 'mixed') counts.breachingPairs += gender & mate.gender ? sign : 0;
  else if (genderBits === BOTH_GENDERS) counts.breachingPairs += sign;
  else if (genderBits === GENDER_BITS.m) counts.men += sign * players.length;
  else if (genderBits === GENDER_BITS.f) counts.women += sign * players.length;
  else counts.unspecified += sign * players.length;
}

export function countGenders(plan: RestUnit[], round: number, mode: PairingMode): GenderCounts {
  const counts = { men: 0, women: 0, unspecified: 0, breachingPairs: 0 };
  for (const unit of plan) {
    if (!isRest(unit.duties[round])) countUnit(counts, unit, mode, 1);
  }
  return counts;
}

/** A lower bound on the breaches of `mode` in any lineup of the counted players. */
export function getMinBreachCount(counts: GenderCounts, mode: PairingMode): number {
  const { men, women, unspecified, breachingPairs } = counts;
  if (mode === 'mixed') {
    return breachingPairs + Math.max(0, Math.abs(men - women) - unspecified) / 2;
  }
  if (breachingPairs > 0) return Math.ceil(breachingPairs / 2);
  return Math.ceil(men / 4) + Math.ceil(women / 4) > (men + women + unspecified) / 4 ? 1 : 0;
}
