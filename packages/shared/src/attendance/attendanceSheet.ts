import type { GroupPerson, MonthAttendance, PersonAnswer, StoredAnswer } from '../contract';
import { attendanceStatus, type AttendanceStatus } from './answerRules';

export interface Attendee extends GroupPerson {
  stored: StoredAnswer | null;
}

export type AttendanceSheet = Record<AttendanceStatus, Attendee[]>;

/** Everyone in a group under their status, in the order in which they answered. */
export function attendanceSheet(people: GroupPerson[], answers: PersonAnswer[]): AttendanceSheet {
  const sheet: AttendanceSheet = {
    attending: [],
    waiting: [],
    undecided: [],
    absent: [],
    unanswered: [],
  };
  const unanswered = new Map(people.map((person) => [person.id, person]));
  for (const stored of answers) {
    const person = unanswered.get(stored.personId);
    if (person) sheet[attendanceStatus(stored)].push({ ...person, stored });
    unanswered.delete(stored.personId);
  }
  sheet.unanswered = [...unanswered.values()].map((person) => ({ ...person, stored: null }));
  return sheet;
}

export interface MonthAttendanceRow {
  person: GroupPerson;
  /** One for each event of the month. */
  statuses: AttendanceStatus[];
  attended: number;
}

/** A row for each person, the most regular first. */
export function monthAttendanceRows({ people, events }: MonthAttendance): MonthAttendanceRow[] {
  const columns = events.map(
    ({ answers }) => new Map(answers.map((stored) => [stored.personId, stored])),
  );
  return people
    .map((person) => {
      const statuses = columns.map((answers) => attendanceStatus(answers.get(person.id)));
      const attended = statuses.filter((status) => status === 'attending').length;
      return { person, statuses, attended };
    })
    .sort((a, b) => b.attended - a.attended);
}
