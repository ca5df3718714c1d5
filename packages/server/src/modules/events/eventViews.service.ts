import { EVENT_LIMITS, type ClubEvent, type EventWithAnswers } from '@hanekumi/shared';
import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { answersOfEvent, attendingCount, peopleOfGroup } from '../attendance/attendance.subqueries';
import { attendance } from '../attendance/attendance.tables';
import { groups, memberships } from '../groups/groups.tables';
import { requireMember } from '../groups/roles.service';
import { events } from './events.tables';

const RECENT_EVENTS = 10;

const viewer = sql.placeholder('userId');

const eventColumns = {
  id: events.id,
  groupId: events.groupId,
  groupName: sql<string | null>`${groups.name}`,
  title: events.title,
  start: events.start,
  end: events.end,
  answerBy: events.answerBy,
  venueName: events.venueName,
  venueId: events.venueId,
  courts: events.courts,
  notes: events.notes,
  capacity: events.capacity,
  cancelled: events.cancelled,
  updatedAt: events.updatedAt,
  canEdit: sql<boolean>`${events.groupId} is null or ${memberships.role} = 'admin'`,
  attendingCount,
  myAnswer: sql<ClubEvent['myAnswer']>`(
    select json_build_object('answer', answer, 'note', note, 'waiting', waiting)
    from ${attendance} where event_id = ${events.id} and person_id = ${viewer})`,
};

/** Joins what `eventColumns` reads. */
function seenByViewer<Query extends PgSelect>(query: Query): Query {
  query
    .leftJoin(groups, eq(groups.id, events.groupId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, events.groupId), eq(memberships.userId, viewer)),
    );
  return query;
}

const isNamedAndVisible = and(
  eq(events.id, sql.placeholder('eventId')),
  or(isNotNull(memberships.role), and(isNull(events.groupId), eq(events.ownerId, viewer))),
);

const eventById = prepared('event_by_id', (db) =>
  seenByViewer(db.select(eventColumns).from(events).$dynamic()).where(isNamedAndVisible),
);

/** To anyone who may not see it, an event does not exist. */
export async function getEvent(db: Database, eventId: string, userId: string): Promise<ClubEvent> {
  return firstRow(await eventById(db).execute({ eventId, userId }));
}

const eventWithAnswers = prepared('event_with_answers', (db) =>
  seenByViewer(
    db
      .select({ ...eventColumns, people: peopleOfGroup, answers: answersOfEvent })
      .from(events)
      .$dynamic(),
  ).where(isNamedAndVisible),
);

export async function getEventWithAnswers(
  db: Database,
  eventId: string,
  userId: string,
): Promise<EventWithAnswers> {
  const rows = await eventWithAnswers(db).execute({ eventId, userId });
  const { people, answers, ...event } = firstRow(rows);
  return { event, people, answers };
}

const eventsInRange = prepared('events_in_range', (db) => {
  const overlaps = sql`e.ends_at > ${sql.placeholder('from')} and e.starts_at < ${sql.placeholder('to')}`;
  // A union lets each half use its own index, which an `or` across the join would not.
  const ids = sql`
    select id from (
      select e.id, e.starts_at from memberships m join events e using (group_id)
      where m.user_id = ${viewer} and ${overlaps}
      union all
      select e.id, e.starts_at from events e
      where e.group_id is null and e.owner_id = ${viewer} and ${overlaps}
    ) mine order by starts_at limit ${sql.raw(String(EVENT_LIMITS.listed))}`;
  return seenByViewer(db.select(eventColumns).from(events).$dynamic())
    .where(sql`${events.id} = any(array(${ids}))`)
    .orderBy(events.start, events.id);
});

export function listEvents(
  db: Database,
  userId: string,
  range: { from: string; to: string },
): Promise<ClubEvent[]> {
  return eventsInRange(db).execute({ userId, ...range });
}

/** An event counts as upcoming for a day after its end, since practices run over. */
export function upcomingSince(): string {
  return new Date(Date.now() - millisecondsInDay).toISOString();
}

export function listUpcomingEvents(db: Database, userId: string): Promise<ClubEvent[]> {
  return listEvents(db, userId, { from: upcomingSince(), to: 'infinity' });
}

const recentEvents = prepared('recent_events', (db) =>
  seenByViewer(db.select(eventColumns).from(events).$dynamic())
    .where(and(eq(events.groupId, sql.placeholder('groupId')), lte(events.end, now)))
    .orderBy(desc(events.end))
    .limit(RECENT_EVENTS),
);

export async function listRecentEvents(
  db: Database,
  groupId: string,
  userId: string,
): Promise<ClubEvent[]> {
  await requireMember(db, groupId, userId);
  return recentEvents(db).execute({ groupId, userId });
}
