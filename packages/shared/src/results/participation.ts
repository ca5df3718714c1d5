import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { localDay, monthOfDay } from '../days';

export interface MonthlyParticipation {
  /** YYYY-MM */
  month: string;
  tournaments: number;
}

/** The twelve months that end with `lastMonth`. Two divisions of one tournament count once. */
export function monthlyParticipation(
  results: readonly { tournamentId: string; date: string }[],
  lastMonth: string,
): MonthlyParticipation[] {
  const dates = [...new Map(results.map((result) => [result.tournamentId, result.date])).values()];
  return Array.from({ length: 12 }, (_, index) => {
    const month = monthOfDay(localDay(addMonths(parseISO(lastMonth), index - 11)));
    return { month, tournaments: dates.filter((date) => date.startsWith(month)).length };
  });
}
