import type { RecordOf } from '../contract/records';
import { monthOfDay } from '../days';
import type { CostCategory } from './recordFields';
import { newestRecordFirst } from './recordOrder';

type Cost = RecordOf<'cost'>;

export function costOfRestring(restring: RecordOf<'restring'>): Cost | null {
  const { id, createdAt, generation, date, stringName: memo, costYen: amountYen } = restring;
  if (amountYen === null) return null;
  return { type: 'cost', id, createdAt, generation, category: 'string', amountYen, date, memo };
}

/** Costs entered as such together with those of restrings, newest first. */
export function withRestringCosts(
  costs: readonly Cost[],
  restrings: readonly RecordOf<'restring'>[],
): Cost[] {
  return costs
    .concat(restrings.flatMap((restring) => costOfRestring(restring) ?? []))
    .sort(newestRecordFirst);
}

export type CostTotals = Record<CostCategory | 'total', number>;

const noCosts = (): CostTotals => ({ total: 0, shuttle: 0, string: 0, equipment: 0, other: 0 });

export interface CostSummary {
  allTime: CostTotals;
  inMonth: (month: string) => CostTotals;
}

export function summariseCosts(costs: readonly Cost[]): CostSummary {
  const allTime = noCosts();
  const months = new Map<string, CostTotals>();
  const inMonth = (month: string): CostTotals => months.get(month) ?? noCosts();
  const add = (totals: CostTotals, { category, amountYen }: Cost): CostTotals => {
    totals.total += amountYen;
    totals[category] += amountYen;
    return totals;
  };
  for (const cost of costs) {
    const month = monthOfDay(cost.date);
    add(allTime, cost);
    months.set(month, add(inMonth(month), cost));
  }
  return { allTime, inMonth };
}
