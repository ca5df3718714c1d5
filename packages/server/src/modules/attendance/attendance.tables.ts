import type { AttendanceAnswer } from '@hanekumi/shared';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { events } from '../events/events.tables';
import { rosterPeople } from '../roster/roster.tables';

export const attendance = pgTable(
  'attendance',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Equal to whichever of the next two is set. */
    personId: uuid().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    rosterId: uuid().references(() => rosterPeople.id, { onDelete: 'cascade' }),
    answer: text().$type<AttendanceAnswer>().notNull(),
    note: text().notNull().default(''),
    waiting: boolean().notNull().default(false),
    /** Orders the waiting list, so a change of note leaves it alone. */
    answeredAt: instant().notNull().default(now),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.personId] }),
    index().on(table.userId),
    index().on(table.rosterId).where(isNotNull(table.rosterId)),
    index('attendance_places')
      .on(table.eventId)
      .where(sql`answer = 'yes' and not waiting`),
    check('attendance_person', sql`person_id = coalesce(user_id, roster_id)`),
  ],
);

export const answerColumns = {
  personId: attendance.personId,
  answer: attendance.answer,
  note: attendance.note,
  waiting: attendance.waiting,
};
