import {
  ApiError,
  type LocalMonth,
  type MonthAttendance,
  type UpcomingAnswers,
} from '@hanekumi/shared';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { aggregateJsonArray } from '../../db/json';
import { firstRow, prepared } from '../../db/queries';
import { users } from '../accounts/accounts.tables';
import { events } from '../events/events.tables';
import { upcomingSince } from '../events/eventViews.service';
import { memberships } from '../groups/groups.tables';
import { isMembership } from '../groups/roles.service';
import { answersOfEvent, peopleOfGroup } from './attendance.subqueries';

const EVENTS_KEPT_OFFLINE = 60;

const viewer = sql.placeholder('userId');
const isViewer = eq(memberships.userId, viewer);

const upcomingAnswers = prepared('upcoming_answers', (db) => {
  const groups = db
    .select({
      list: aggregateJsonArray(
        { id: memberships.groupId, people: peopleOfGroup },
        memberships.joinedAt,
      ),
    })
    .from(memberships)
    .where(isViewer);
  // `answersOfEvent` refers to its event as `events`.
  const nextEvents = db
    .select({ id: events.id, start: events.start })
    .from(memberships)
    .innerJoin(events, eq(events.groupId, memberships.groupId))
    .where(and(isViewer, gt(events.end, sql.placeholder('from'))))
    .orderBy(events.start)
    .limit(EVENTS_KEPT_OFFLINE)
    .as('events');
  const answers = db
    .select({
      list: aggregateJsonArray({ id: nextEvents.id, answers: answersOfEvent }, nextEvents.start),
    })
    .from(nextEvents);
  return db
    .select({
      groups: sql<UpcomingAnswers['groups']>`${groups}`,
      events: sql<UpcomingAnswers['events']>`${answers}`,
    })
    .from(users)
    .where(eq(users.id, viewer));
});

export async function getUpcomingAnswers(db: Database, userId: string): Promise<UpcomingAnswers> {
  return firstRow(await upcomingAnswers(db).execute({ userId, from: upcomingSince() }));
}

const answersInRange = prepared('answers_in_range', (db) => {
  const { id, title, start } = events;
  const answers = db
    .select({ list: aggregateJsonArray({ id, title, start, answers: answersOfEvent }, start) })
    .from(events)
    .where(
      and(
        eq(events.groupId, memberships.groupId),
        eq(events.cancelled, false),
        gt(events.end, sql.placeholder('from')),
        gte(start, sql.placeholder('from')),
        lt(start, sql.placeholder('to')),
      ),
    );
  return db
    .select({
      role: memberships.role,
      people: peopleOfGroup,
      events: sql<MonthAttendance['events']>`${answers}`,
    })
    .from(memberships)
    .where(isMembership(sql.placeholder('groupId'), viewer));
});

function monthRange({ month, utcOffset }: LocalMonth): { from: string; to: string } {
  const [year = 0, number = 0] = month.split('-').map(Number);
  const startOf = (index: number): string =>
    new Date(Date.UTC(year, index, 1, 0, -utcOffset)).toISOString();
  return { from: startOf(number - 1), to: startOf(number) };
}

export async function getMonthAttendance(
  db: Database,
  groupId: string,
  userId: string,
  month: LocalMonth,
): Promise<MonthAttendance> {
  const rows = await answersInRange(db).execute({ groupId, userId, ...monthRange(month) });
  const { role, ...monthAttendance } = firstRow(rows);
  if (role !== 'admin') throw new ApiError('forbidden');
  return monthAttendance;
}
