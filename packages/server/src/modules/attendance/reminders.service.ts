import { and, eq, isNull, lte } from 'drizzle-orm';
import { millisecondsInDay } from 'date-fns/constants';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { notifyAboutEvent } from '../events/eventNotices.service';
import { events } from '../events/events.tables';
import { memberships } from '../groups/groups.tables';
import { attendance } from './attendance.tables';

/** A day before the deadline, or halfway to one that is less than two days off. */
export function reminderTime(answerBy: string | null): string | null {
  if (answerBy === null) return null;
  const deadline = Date.parse(answerBy);
  const lead = Math.min(millisecondsInDay, (deadline - Date.now()) / 2);
  return lead > 0 ? new Date(deadline - lead).toISOString() : null;
}

/** A cancelled event keeps `remindAt`, so its reminder is still sent if it is restored. */
const isReminderDue = and(lte(events.remindAt, now), eq(events.cancelled, false));

async function remind(tx: Database, eventId: string): Promise<void> {
  const [event] = await tx
    .update(events)
    .set({ remindAt: null })
    .where(and(eq(events.id, eventId), isReminderDue))
    .returning();
  if (!event?.groupId || !event.answerBy) return;
  if (Date.parse(event.answerBy) < Date.now()) return;
  const unanswered = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .leftJoin(
      attendance,
      and(eq(attendance.eventId, eventId), eq(attendance.personId, memberships.userId)),
    )
    .where(and(eq(memberships.groupId, event.groupId), isNull(attendance.answer)));
  await notifyAboutEvent(tx, 'answer_reminder', event, unanswered);
}

export async function sendDueReminders(db: Database): Promise<void> {
  const due = await db.select({ id: events.id }).from(events).where(isReminderDue);
  for (const { id } of due) await db.transaction((tx) => remind(tx, id));
}
