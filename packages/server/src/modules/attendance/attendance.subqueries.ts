import type { GroupPerson, PersonAnswer } from '@hanekumi/shared';
import { sql } from 'drizzle-orm';

/** The places taken at the enclosing query's `events` row. */
export const attendingCount = sql<number>`(
  select count(*)::int from attendance a
  where a.event_id = events.id and a.answer = 'yes' and not a.waiting)`;

/** The answers to the enclosing query's `events` row, oldest first. */
export const answersOfEvent = sql<PersonAnswer[]>`(
  select coalesce(json_agg(given), '[]') from (
    select a.person_id as "personId", a.answer, a.note, a.waiting
    from attendance a where a.event_id = events.id order by a.answered_at
  ) given)`;

/** The members and roster of the group of the enclosing query's `memberships` row. */
export const peopleOfGroup = sql<GroupPerson[]>`(
  select coalesce(json_agg(person), '[]') from (
    select u.id, u.display_name as "displayName", u.gender, u.level, true as "hasAccount"
    from memberships m join users u on u.id = m.user_id where m.group_id = memberships.group_id
    union all
    select r.id, r.display_name, r.gender, r.level, false
    from roster_people r where r.group_id = memberships.group_id
    order by "displayName"
  ) person)`;
