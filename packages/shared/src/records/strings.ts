import { z } from 'zod';
import type { RecordOf } from '../contract/records';
import { daysBetween } from '../days';
import { TENSION_KG } from './recordFields';

export type TensionUnit = 'lb' | 'kg';

const KG_PER_LB = 0.45359237;
const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** Two decimals of a kilogram are fine enough for every tenth of a pound to read back as typed. */
export function tensionToKg(value: number, unit: TensionUnit): number {
  const kg = rounded(unit === 'lb' ? value * KG_PER_LB : value, 2);
  // The ends of the range in pounds are rounded, and fall just outside it.
  return Math.min(TENSION_KG.max, Math.max(TENSION_KG.min, kg));
}

export function tensionFromKg(kg: number, unit: TensionUnit): number {
  return unit === 'lb' ? rounded(kg / KG_PER_LB, 1) : rounded(kg, 2);
}

export function tensionSchema(unit: TensionUnit): z.ZodNumber {
  return z
    .number()
    .min(tensionFromKg(TENSION_KG.min, unit))
    .max(tensionFromKg(TENSION_KG.max, unit));
}

type Restrings = readonly Pick<RecordOf<'restring'>, 'date'>[];

/** Takes one racket's restrings, newest first. A date still ahead in this time zone counts as 0. */
export function daysSinceRestring([latest]: Restrings, today: string): number | null {
  return latest ? Math.max(0, daysBetween(latest.date, today)) : null;
}

/** The median gap between restrings, newest first, so that one idle season does not skew it. */
export function usualStringLife(restrings: Restrings): number | null {
  const gaps = restrings
    .flatMap(({ date }, index) => {
      const earlier = restrings[index + 1];
      return earlier && earlier.date < date ? [daysBetween(earlier.date, date)] : [];
    })
    .sort((a, b) => a - b);
  const lower = gaps[Math.ceil(gaps.length / 2) - 1];
  const upper = gaps[Math.floor(gaps.length / 2)];
  return lower && upper ? Math.round((lower + upper) / 2) : null;
}

export interface StringLife {
  /** Days since the latest restring. */
  days: number;
  /** Null until the racket has restrings on two different days. */
  usualDays: number | null;
  isDue: boolean;
}

/** Takes one racket's restrings, newest first. Returns null if there are none. */
export function getStringLife(restrings: Restrings, today: string): StringLife | null {
  const days = daysSinceRestring(restrings, today);
  if (days === null) return null;
  const usualDays = usualStringLife(restrings);
  return { days, usualDays, isDue: usualDays !== null && days >= usualDays };
}

export interface StrungRacket {
  racket: RecordOf<'racket'>;
  /** Newest first. */
  restrings: RecordOf<'restring'>[];
}

/** Takes both lists newest first, and gives the rackets in the order they were added. */
export function withRestrings(
  rackets: readonly RecordOf<'racket'>[],
  restrings: readonly RecordOf<'restring'>[],
): StrungRacket[] {
  const byId = new Map<string, StrungRacket>(
    rackets.map((racket) => [racket.id, { racket, restrings: [] }]),
  );
  for (const restring of restrings) byId.get(restring.racketId)?.restrings.push(restring);
  return [...byId.values()].reverse();
}
