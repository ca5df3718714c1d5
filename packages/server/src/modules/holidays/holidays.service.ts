import type { Holiday } from '@hanekumi/shared';
import holidayJp from '@holiday-jp/holiday_jp';

const allHolidays = Object.values(holidayJp.holidays).map(({ date, name, name_en }): Holiday => ({
  day: date,
  ja: name,
  en: name_en,
}));

export function listHolidays(year: number): Holiday[] {
  return allHolidays.filter(({ day }) => day.startsWith(String(year)));
}
