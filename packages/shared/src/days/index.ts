import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The day, `YYYY-MM-DD`, that a moment falls on in the device's time zone. */
export function localDay(moment: Date | number = new Date()): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function monthOfDay(day: string): string {
  return day.slice(0, 7);
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return differenceInCalendarDays(parseISO(laterDay), parseISO(earlierDay));
}
