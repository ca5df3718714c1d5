import type { Language } from '@hanekumi/shared';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

/** An instant, or a `YYYY-MM-DD` day or `YYYY-MM` month, which are read as local. */
type When = Date | string | number;

const patterns = {
  en: {
    locale: enUS,
    day: 'EEE, MMM d',
    dayInYear: 'EEE, MMM d, yyyy',
    shortDay: 'MMM d',
    date: 'MMM d, yyyy',
    month: 'MMMM yyyy',
  },
  ja: {
    locale: ja,
    day: 'M月d日(EEE)',
    dayInYear: 'yyyy年M月d日(EEE)',
    shortDay: 'M月d日',
    date: 'yyyy年M月d日',
    month: 'yyyy年M月',
  },
};

type DateStyle =
  'day' | 'shortDay' | 'date' | 'month' | 'shortMonth' | 'weekday' | 'time' | 'dayTime';

export interface Formats extends Record<DateStyle, (when: When) => string> {
  language: Language;
  range: (start: When, end: When) => string;
  timeRange: (start: When, end: When) => string;
  number: (value: number) => string;
  yen: (amount: number) => string;
  clock: (seconds: number) => string;
}

const grouped = new Intl.NumberFormat('en-US');
const toDate = (when: When): Date => (typeof when === 'string' ? parseISO(when) : new Date(when));

function formatsIn(language: Language): Formats {
  const { locale, ...pattern } = patterns[language];
  const write = (when: When, shape: string): string => format(toDate(when), shape, { locale });
  const time = (when: When): string => write(when, 'H:mm');
  const day = (when: When): string =>
    write(when, isThisYear(toDate(when)) ? pattern.day : pattern.dayInYear);
  const dayTime = (when: When): string => `${day(when)} ${time(when)}`;

  return {
    language,
    time,
    day,
    dayTime,
    shortDay: (when) => write(when, isThisYear(toDate(when)) ? pattern.shortDay : pattern.date),
    date: (when) => write(when, pattern.date),
    month: (when) => write(when, pattern.month),
    shortMonth: (when) => write(when, 'MMM'),
    weekday: (when) => write(when, 'EEE'),
    timeRange: (start, end) => `${time(start)}–${time(end)}`,
    range: (start, end) =>
      isSameDay(toDate(start), toDate(end))
        ? `${dayTime(start)}–${time(end)}`
        : `${dayTime(start)} – ${dayTime(end)}`,
    number: (value) => grouped.format(value),
    yen: (amount) => `¥${grouped.format(amount)}`,
    clock: (seconds) =>
      `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`,
  };
}

export const formats = { en: formatsIn('en'), ja: formatsIn('ja') };
