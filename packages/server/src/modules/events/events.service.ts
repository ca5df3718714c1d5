import {
  ApiError,
  EVENT_LIMITS,
  type ClubEvent,
  type EventDetails,
  type EventTimes,
  type NewEvents,
} from '@hanekumi/shared';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { reminderTime } from '../attendance/reminders.service';
import { fillFreePlaces } from '../attendance/waitingList.service';
import { requireAdmin } from '../groups/roles.service';
import { notifyGroup } from './eventNotices.service';
import { events } from './events.tables';
import { getEvent } from './eventViews.service';

/** Reads an event and keeps its edits and answers waiting until the transaction ends. */
export async function lockEvent(tx: Database, eventId: string, userId: string): Promise<ClubEvent> {
  // The read is a statement of its own, so that it sees what the lock's last holder wrote.
  await tx.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('update');
  return getEvent(tx, eventId, userId);
}

async function lockToEdit(tx: Database, eventId: string, userId: string): Promise<ClubEvent> {
  const event = await lockEvent(tx, eventId, userId);
  if (!event.canEdit) throw new ApiError('forbidden');
  return event;
}

export async function createEvents(
  db: Database,
  userId: string,
  { dates, ...details }: NewEvents,
): Promise<void> {
  const { groupId } = details;
  if (groupId) await requireAdmin(db, groupId, userId);
  const sameCalendar = groupId
    ? eq(events.groupId, groupId)
    : and(isNull(events.groupId), eq(events.ownerId, userId));
  const rows = dates.map((date) => ({
    ...details,
    ...date,
    ownerId: userId,
    remindAt: reminderTime(date.answerBy),
    updatedAt: new Date().toISOString(),
  }));

  await db.transaction(async (tx) => {
    const created = await tx.insert(events).values(rows).onConflictDoNothing().returning();
    if (created.length === 0) return;
    const upcoming = await tx.$count(events, and(sameCalendar, gt(events.end, now)));
    if (upcoming > EVENT_LIMITS.upcoming) throw new ApiError('too_many_events');
    await notifyGroup(tx, 'event_created', created, userId);
  });
}

type EventChange = Partial<EventDetails & EventTimes & { cancelled: boolean }>;

/** A save that changes nothing tells nobody, and puts no pairing in conflict. */
export async function changeEvent(
  db: Database,
  eventId: string,
  userId: string,
  change: EventChange,
): Promise<void> {
  await db.transaction(async (tx) => {
    const before = await lockToEdit(tx, eventId, userId);
    const after = { ...before, ...change };
    const fields = Object.keys(change) as (keyof EventChange)[];
    if (fields.every((field) => before[field] === after[field])) return;

    const updatedAt = new Date(Math.max(Date.now(), Date.parse(before.updatedAt) + 1));
    const remindAt = after.answerBy === before.answerBy ? undefined : reminderTime(after.answerBy);
    await tx
      .update(events)
      .set({ ...change, remindAt, updatedAt: updatedAt.toISOString() })
      .where(eq(events.id, eventId));

    if (before.cancelled && after.cancelled) return;
    await notifyGroup(tx, after.cancelled ? 'event_cancelled' : 'event_changed', [after], userId);
    await fillFreePlaces(tx, after);
  });
}

export async function deleteEvent(db: Database, eventId: string, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const event = await lockToEdit(tx, eventId, userId);
    if (!event.cancelled) await notifyGroup(tx, 'event_cancelled', [event], userId);
    await tx.delete(events).where(eq(events.id, eventId));
  });
}
