import {
  ApiError,
  EVENT_LIMITS,
  type ChangedField,
  type ClubEvent,
  type EventEditConflict,
  type NewEvents,
} from '@hanekumi/shared';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { now } from '../../db/columns';
import { runInTransaction, type Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { reminderTime } from '../attendance/reminders.service';
import { fillFreePlaces } from '../attendance/waitingList.service';
import { requireAdmin } from '../groups/roles.service';
import { listChangedFields, type EventChange } from './eventChange';
import { notifyGroup, type NoticedEvent } from './eventNotices.service';
import { events, incrementLockCount } from './events.tables';
import { getEvent } from './eventViews.service';

const eventLock = prepared('event_lock', (db) =>
  db
    .update(events)
    .set(incrementLockCount)
    .where(eq(events.id, sql.placeholder('eventId'))),
);

/** Reads an event and keeps its edits and answers waiting until the transaction ends. */
export async function lockEvent(tx: Database, eventId: string, userId: string): Promise<ClubEvent> {
  // The read is a statement of its own, so that it sees what the lock's last holder wrote.
  await eventLock(tx).execute({ eventId });
  return getEvent(tx, eventId, userId);
}

async function lockToEdit(tx: Database, eventId: string, userId: string): Promise<ClubEvent> {
  const event = await lockEvent(tx, eventId, userId);
  if (!event.canEdit) throw new ApiError('forbidden');
  return event;
}

/** Applies `change` to the locked `event`, and promotes from the waiting list if places open. */
async function writeChange(tx: Database, event: ClubEvent, change: EventChange): Promise<void> {
  const updated = { ...event, ...change };
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(event.updatedAt) + 1));
  const remindAt = updated.answerBy === event.answerBy ? undefined : reminderTime(updated.answerBy);
  await tx
    .update(events)
    .set({ ...change, remindAt, updatedAt: updatedAt.toISOString() })
    .where(eq(events.id, event.id));
  await fillFreePlaces(tx, updated);
}

interface EventUpdate {
  event: ClubEvent;
  change: EventChange;
  changedFields: ChangedField[];
}

function requireLatestVersion(updates: EventUpdate[], expectedUpdatedAt: string | undefined): void {
  const [latest] = updates.toSorted((a, b) => b.event.updatedAt.localeCompare(a.event.updatedAt));
  if (!latest || latest.event.updatedAt === expectedUpdatedAt) return;
  const { event, changedFields } = latest;
  const details: EventEditConflict = { updatedAt: event.updatedAt, changedFields };
  throw new ApiError('event_edit_conflict', { details });
}

/**
 * Applies `edits` if `expectedUpdatedAt` is the latest `updatedAt` of the events that they change.
 * An edit that changes no field sends no notice and keeps `updatedAt`, so no pairing conflicts.
 * It also ignores `expectedUpdatedAt`, so a retry after a lost response succeeds.
 */
export async function updateEvents(
  db: Database,
  userId: string,
  edits: (Omit<EventChange, 'cancelled'> & { id: string })[],
  expectedUpdatedAt: string | undefined,
): Promise<void> {
  await runInTransaction(db, async (tx) => {
    const updates: EventUpdate[] = [];
    for (const { id, ...change } of edits) {
      const event = await lockToEdit(tx, id, userId);
      const changedFields = listChangedFields(event, change);
      if (changedFields.length > 0) updates.push({ event, change, changedFields });
    }
    requireLatestVersion(updates, expectedUpdatedAt);

    const changedEvents: NoticedEvent[] = [];
    for (const { event, change, changedFields } of updates) {
      await writeChange(tx, event, change);
      if (!event.cancelled) changedEvents.push({ ...event, ...change, changedFields });
    }
    await notifyGroup(tx, 'event_changed', changedEvents, userId);
  });
}

export async function createEvents(
  db: Database,
  userId: string,
  { groupId, dates, expectedUpdatedAt, ...details }: NewEvents,
): Promise<void> {
  if (groupId) await requireAdmin(db, groupId, userId);
  const sameCalendar = groupId
    ? eq(events.groupId, groupId)
    : and(isNull(events.groupId), eq(events.ownerId, userId));
  const series = dates.map((date) => ({ ...details, ...date }));
  const rows = series.map((event) => ({
    ...event,
    groupId,
    ownerId: userId,
    remindAt: reminderTime(event.answerBy),
    updatedAt: new Date().toISOString(),
  }));

  await db.transaction(async (tx) => {
    const created = await tx.insert(events).values(rows).onConflictDoNothing().returning();
    const upcomingCount = await tx.$count(events, and(sameCalendar, gt(events.end, now)));
    if (upcomingCount > EVENT_LIMITS.upcoming) throw new ApiError('too_many_events');
    await notifyGroup(tx, 'event_created', created, userId);

    // A retry after a timeout reuses its ids. If it differs from the stored events, it is an edit.
    const existing = series.filter((event) => !created.some(({ id }) => id === event.id));
    await updateEvents(tx, userId, existing, expectedUpdatedAt);
  });
}

export async function setEventCancelled(
  db: Database,
  eventId: string,
  userId: string,
  cancelled: boolean,
): Promise<void> {
  await db.transaction(async (tx) => {
    const event = await lockToEdit(tx, eventId, userId);
    if (event.cancelled === cancelled) return;
    await writeChange(tx, event, { cancelled });
    if (cancelled) {
      await notifyGroup(tx, 'event_cancelled', [event], userId);
    } else {
      const restored: NoticedEvent = { ...event, changedFields: ['cancellation'] };
      await notifyGroup(tx, 'event_changed', [restored], userId);
    }
  });
}

export async function deleteEvent(db: Database, eventId: string, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const event = await lockToEdit(tx, eventId, userId);
    if (!event.cancelled) await notifyGroup(tx, 'event_cancelled', [event], userId);
    await tx.delete(events).where(eq(events.id, eventId));
  });
}
