import { useMemo } from 'react';
import { useApiQuery } from '../useApiQuery';
import { useFormat } from '../useFormat';

/** The names of Japan's public holidays in a month's year, by day. */
export function useHolidays(month: string): Map<string, string> {
  const { language } = useFormat();
  const query = { year: Number(month.slice(0, 4)) };
  const { data } = useApiQuery('listHolidays', { query }, { staleTime: Infinity });
  return useMemo(
    () => new Map(data?.map((holiday) => [holiday.day, holiday[language]])),
    [data, language],
  );
}
