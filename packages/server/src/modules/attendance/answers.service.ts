import {
  answerObstacle,
  ApiError,
  placeAnswer,
  type ClubEvent,
  type GivenAnswer,
  type PersonAnswer,
} from '@hanekumi/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { lockEvent } from '../events/events.service';
import { requireMember } from '../groups/roles.service';
import { isOnRoster } from '../roster/roster.service';
import { answerColumns, attendance } from './attendance.tables';
import { fillFreePlaces } from './waitingList.service';

const replacingEarlierAnswer = {
  target: [attendance.eventId, attendance.personId],
  set: {
    answer: sql`excluded.answer`,
    note: sql`excluded.note`,
    waiting: sql`excluded.waiting`,
    answeredAt: sql`case when attendance.answer = excluded.answer
      then attendance.answered_at else excluded.answered_at end`,
  },
};

/**
 * Answers an open event without a capacity in one statement. It locks the membership and then the
 * event, in the same order as `endMembership`, so a concurrent removal leaves no answer behind.
 */
const answerOpenEvent = prepared('answer_open_event', (db) =>
  db
    .insert(attendance)
    .select(
      sql`select e.id, m.user_id, m.user_id, null::uuid,
        ${sql.placeholder('answer')}, ${sql.placeholder('note')}, false, now()
      from events e join memberships m using (group_id)
      where e.id = ${sql.placeholder('eventId')} and m.user_id = ${sql.placeholder('userId')}
        and e.capacity is null and not e.cancelled and (e.answer_by is null or e.answer_by > now())
      for key share of m for share of e`,
    )
    .onConflictDoUpdate(replacingEarlierAnswer)
    .returning(answerColumns),
);

type Answerer = Pick<typeof attendance.$inferInsert, 'personId' | 'userId' | 'rosterId'>;

async function answerLockedEvent(
  tx: Database,
  event: ClubEvent,
  person: Answerer,
  given: GivenAnswer,
): Promise<PersonAnswer> {
  const obstacle = answerObstacle(event, given.answer, new Date().toISOString());
  if (obstacle) throw new ApiError(obstacle);

  const [previous] = await tx
    .select(answerColumns)
    .from(attendance)
    .where(and(eq(attendance.eventId, event.id), eq(attendance.personId, person.personId)));
  const stored = await tx
    .insert(attendance)
    .values({
      eventId: event.id,
      ...person,
      ...placeAnswer(event, previous, given),
      // `now()` is when the transaction began, which can be before its turn at the lock.
      answeredAt: sql`clock_timestamp()`,
    })
    .onConflictDoUpdate(replacingEarlierAnswer)
    .returning(answerColumns);
  if (previous?.answer === 'yes' && given.answer !== 'yes') await fillFreePlaces(tx, event);
  return firstRow(stored);
}

export async function answerEvent(
  db: Database,
  eventId: string,
  userId: string,
  given: GivenAnswer,
): Promise<PersonAnswer> {
  const [stored] = await answerOpenEvent(db).execute({ eventId, userId, ...given });
  if (stored) return stored;
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, eventId, userId);
    if (!event.groupId) throw new ApiError('forbidden');
    return answerLockedEvent(tx, event, { personId: userId, userId }, given);
  });
}

/** An admin answers for someone on the roster, or for a member who told them in person. */
export function answerEventFor(
  db: Database,
  { eventId, personId }: { eventId: string; personId: string },
  adminId: string,
  given: GivenAnswer,
): Promise<PersonAnswer> {
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, eventId, adminId);
    if (!event.groupId || !event.canEdit) throw new ApiError('forbidden');
    if (await isOnRoster(tx, event.groupId, personId)) {
      return answerLockedEvent(tx, event, { personId, rosterId: personId }, given);
    }
    await requireMember(tx, event.groupId, personId);
    return answerLockedEvent(tx, event, { personId, userId: personId }, given);
  });
}
