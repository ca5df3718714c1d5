import type { ClubEvent } from '@hanekumi/shared';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { notifyAboutEvent, type NoticedEvent } from '../events/eventNotices.service';
import { events, incrementLockCount } from '../events/events.tables';
import { listAdmins } from '../groups/roles.service';
import { rosterPeople } from '../roster/roster.tables';
import { attendingCount } from './attendance.subqueries';
import { attendance } from './attendance.tables';

/** Roster people have no inbox, so the admins are notified on their behalf. */
async function notifyRosterPromotion(
  tx: Database,
  event: NoticedEvent,
  rosterIds: string[],
): Promise<void> {
  if (!event.groupId || rosterIds.length === 0) return;
  const people = await tx
    .select({ displayName: rosterPeople.displayName })
    .from(rosterPeople)
    .where(inArray(rosterPeople.id, rosterIds))
    .orderBy(rosterPeople.displayName);
  const promotedNames = people.map(({ displayName }) => displayName);
  const admins = await listAdmins(tx, event.groupId);
  await notifyAboutEvent(tx, 'roster_promoted', { ...event, promotedNames }, admins);
}

const promoteWaitingPeople = prepared('promote_waiting_people', (db) => {
  const eventId = sql.placeholder('eventId');
  // Without a capacity this is null, which `limit` treats as no limit.
  const vacancyCount = sql`(
    select capacity - least(${attendingCount}, capacity) from events where id = ${eventId})`;
  const promotedIds = sql`array(
    select person_id from attendance where event_id = ${eventId} and waiting
    order by answered_at limit ${vacancyCount})`;
  return db
    .update(attendance)
    .set({ waiting: false })
    .where(and(eq(attendance.eventId, eventId), sql`${attendance.personId} = any(${promotedIds})`))
    .returning({ userId: attendance.userId, rosterId: attendance.rosterId });
});

/** Gives free places to those who have waited longest. The caller holds the event's lock. */
export async function fillFreePlaces(
  tx: Database,
  event: NoticedEvent & Pick<ClubEvent, 'cancelled'>,
): Promise<void> {
  if (event.cancelled || Date.parse(event.end) < Date.now()) return;
  const promoted = await promoteWaitingPeople(tx).execute({ eventId: event.id });
  await notifyAboutEvent(tx, 'waitlist_promoted', event, promoted);
  const rosterIds = promoted.flatMap(({ rosterId }) => rosterId ?? []);
  await notifyRosterPromotion(tx, event, rosterIds);
}

/**
 * Withdraws the answers of someone who leaves a group, in the transaction that removes them.
 * Their answers to past events stay, and show again if they come back.
 */
export async function releasePlaces(
  tx: Database,
  groupId: string,
  personId: string,
): Promise<void> {
  const upcoming = await tx
    .select()
    .from(events)
    .where(and(eq(events.groupId, groupId), gt(events.end, now)))
    .orderBy(events.id)
    .for('update');
  const eventIds = upcoming.map(({ id }) => id);
  await tx.update(events).set(incrementLockCount).where(inArray(events.id, eventIds));
  const withdrawn = await tx
    .delete(attendance)
    .where(and(inArray(attendance.eventId, eventIds), eq(attendance.personId, personId)))
    .returning({ eventId: attendance.eventId });
  const affected = new Set(withdrawn.map(({ eventId }) => eventId));
  for (const event of upcoming) {
    if (event.capacity !== null && affected.has(event.id)) await fillFreePlaces(tx, event);
  }
}
