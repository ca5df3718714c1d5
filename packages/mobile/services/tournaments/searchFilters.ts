import {
  localDay,
  monthOfDay,
  type PlayKind,
  type Prefecture,
  type TournamentSearch,
} from '@hanekumi/shared';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

export interface SearchFilters {
  name: string;
  region: Prefecture | null;
  kind: PlayKind | null;
  /** `YYYY-MM`, or null for every date from today. */
  month: string | null;
}

export const EMPTY_FILTERS: SearchFilters = { name: '', region: null, kind: null, month: null };

const MONTH_RANGE = 12;

export function toTournamentSearch(filters: SearchFilters, today: string): TournamentSearch {
  const { name, region, kind, month } = filters;
  const dateRange = month
    ? { from: `${month}-01`, to: localDay(endOfMonth(parseISO(month))) }
    : { from: today };
  return { ...dateRange, name, region: region ?? undefined, kind: kind ?? undefined };
}

/** Returns the current and future months in ascending order, then the past ones in descending order. */
export function listSearchMonths(today: string): string[] {
  const futureOffsets = Array.from({ length: MONTH_RANGE }, (_, index) => index);
  const pastOffsets = futureOffsets.map((offset) => -offset - 1);
  return [...futureOffsets, ...pastOffsets].map((offset) =>
    monthOfDay(localDay(addMonths(parseISO(today), offset))),
  );
}
