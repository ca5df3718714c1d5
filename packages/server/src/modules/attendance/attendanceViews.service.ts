import type { LocalMonth, MonthAttendance, UpcomingAnswers } from '@hanekumi/shared';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { events } from '../events/events.tables';
import { upcomingSince } from '../events/eventViews.service';
import { memberships } from '../groups/groups.tables';
import { requireAdmin } from '../groups/roles.service';
import { answersOfEvent, peopleOfGroup } from './attendance.subqueries';

const EVENTS_KEPT_OFFLINE = 60;

const isViewer = eq(memberships.userId, sql.placeholder('userId'));

const peopleOfMyGroups = prepared('people_of_my_groups', (db) =>
  db.select({ id: memberships.groupId, people: peopleOfGroup }).from(memberships).where(isViewer),
);

const upcomingAnswers = prepared('upcoming_answers', (db) =>
  db
    .select({ id: events.id, answers: answersOfEvent })
    .from(memberships)
    .innerJoin(events, eq(events.groupId, memberships.groupId))
    .where(and(isViewer, gt(events.end, sql.placeholder('from'))))
    .orderBy(events.start)
    .limit(EVENTS_KEPT_OFFLINE),
);

export async function getUpcomingAnswers(db: Database, userId: string): Promise<UpcomingAnswers> {
  return {
    groups: await peopleOfMyGroups(db).execute({ userId }),
    events: await upcomingAnswers(db).execute({ userId, from: upcomingSince() }),
  };
}

const peopleOfOneGroup = prepared('people_of_one_group', (db) =>
  db
    .select({ people: peopleOfGroup })
    .from(memberships)
    .where(and(isViewer, eq(memberships.groupId, sql.placeholder('groupId')))),
);

const answersInRange = prepared('answers_in_range', (db) =>
  db
    .select({ id: events.id, title: events.title, start: events.start, answers: answersOfEvent })
    .from(events)
    .where(
      and(
        eq(events.groupId, sql.placeholder('groupId')),
        eq(events.cancelled, false),
        gt(events.end, sql.placeholder('from')),
        gte(events.start, sql.placeholder('from')),
        lt(events.start, sql.placeholder('to')),
      ),
    )
    .orderBy(events.start),
);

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
  await requireAdmin(db, groupId, userId);
  const { people } = firstRow(await peopleOfOneGroup(db).execute({ groupId, userId }));
  return { people, events: await answersInRange(db).execute({ groupId, ...monthRange(month) }) };
}
