import {
  monthAttendanceRows,
  type AttendanceStatus,
  type Language,
  type MonthAttendance,
} from '@hanekumi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { excelCsv } from '../../utils/excelCsv';

const words: Record<Language, Record<AttendanceStatus | 'name' | 'total', string>> = {
  ja: {
    name: '名前',
    total: '参加回数',
    attending: '参加',
    waiting: 'キャンセル待ち',
    undecided: '未定',
    absent: '欠席',
    unanswered: '',
  },
  en: {
    name: 'Name',
    total: 'Attended',
    attending: 'Attending',
    waiting: 'Waiting',
    undecided: 'Undecided',
    absent: 'Absent',
    unanswered: '',
  },
};

/** A row for each person and a column for each event. */
export function attendanceCsv(
  month: MonthAttendance,
  { language, utcOffset }: { language: Language; utcOffset: number },
): string {
  const text = words[language];
  const headings = month.events.map(({ start, title }) => {
    const day = addMinutes(start, utcOffset).toISOString().slice(0, 10);
    return `${day} ${title}`;
  });
  return excelCsv([
    [text.name, text.total, ...headings],
    ...monthAttendanceRows(month).map(({ person, attended, statuses }) => [
      person.displayName,
      attended,
      ...statuses.map((status) => text[status]),
    ]),
  ]);
}
