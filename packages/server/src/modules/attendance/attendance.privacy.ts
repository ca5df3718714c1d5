import { eq } from 'drizzle-orm';
import { events } from '../events/events.tables';
import type { PersonalData } from '../privacy/personalData';
import { answerColumns, attendance } from './attendance.tables';

export const attendancePrivacy: PersonalData = {
  name: 'attendance',
  tables: [attendance],
  export: (db, userId) =>
    db
      .select({ event: events.title, start: events.start, ...answerColumns })
      .from(attendance)
      .innerJoin(events, eq(events.id, attendance.eventId))
      .where(eq(attendance.userId, userId))
      .orderBy(events.start),
};
