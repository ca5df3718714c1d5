import { daySchema } from '@hanekumi/shared';

const ERA_YEARS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_FIRST = /^(\d{4})\s?[-/.年]\s?(\d{1,2})\s?[-/.月]\s?(\d{1,2})(?!\d)/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const MONTH_NAME = new RegExp(`\\b(${MONTHS.join('|')})`);

function namedMonthParts(text: string): (string | undefined)[] {
  const month = MONTHS.indexOf(MONTH_NAME.exec(text)?.[0] ?? '') + 1;
  return [/\b\d{4}\b/.exec(text)?.[0], String(month), /\b\d{1,2}(?![\d:])/.exec(text)?.[0]];
}

/**
 * Reads 2026/5/10, 令和8年5月10日(日), R8.5.10 or 10 May 2026, and a range as its first day.
 * 05/10/2026 could be either of two days, so it is not read.
 */
export function readDay(written: string): string | undefined {
  const text = withWesternYear(written);
  const parts = (YEAR_FIRST.exec(text) ?? COMPACT.exec(text))?.slice(1) ?? namedMonthParts(text);
  return daySchema.safeParse(parts.map((part) => part?.padStart(2, '0')).join('-')).data;
}

/** Reads 2026, 2026年度 or 令和8年度. */
export function readYear(written: string): number | undefined {
  const year = /^(19|20)\d\d(?!\d)/.exec(withWesternYear(written));
  return year ? Number(year[0]) : undefined;
}

function withWesternYear(written: string): string {
  return written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^(令和|平成|r|h)\s?(元|\d{1,2})/, (_match, era: string, year: string) =>
      String((ERA_YEARS[era] ?? 0) + (Number(year) || 1)),
    );
}
