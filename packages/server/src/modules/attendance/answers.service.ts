import {
  answerObstacle,
  ApiError,
  isEventFull,
  placeAnswer,
  type ClubEvent,
  type GivenAnswer,
  type OwnAnswer,
  type PersonAnswer,
  type StoredAnswer,
} from '@hanekumi/shared';
import { and, eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { lockEvent } from '../events/events.service';
import { events, incrementLockCount } from '../events/events.tables';
import { requireMember } from '../groups/roles.service';
import { isOnRoster } from '../roster/roster.service';
import { attendingCount } from './attendance.subqueries';
import { answerColumns, attendance } from './attendance.tables';
import { fillFreePlaces } from './waitingList.service';

const replacingEarlierAnswer = {
  target: [attendance.eventId, attendance.personId],
  set: {
    answer: sql`excluded.answer`,
    note: sql`excluded.note`,
    waiting: sql`case when attendance.answer = excluded.answer
      then attendance.waiting else excluded.waiting end`,
    answeredAt: sql`case when attendance.answer = excluded.answer
      then attendance.answered_at else excluded.answered_at end`,
  },
};

/**
 * Stores an answer to an open event in one statement. It returns no row if the event is closed or
 * the answer could promote someone from the waiting list. It locks the membership and then the
 * event, in the same order as `endMembership`, so a concurrent removal leaves no answer behind.
 * It repeats `placeAnswer` in SQL to save two queries; a property test checks that the two agree.
 */
const answerOpenEvent = prepared('answer_open_event', (db) => {
  const eventId = sql.placeholder('eventId');
  const userId = sql.placeholder('userId');
  const answer = sql.placeholder('answer');
  const isMember = sql`exists (
    select from memberships m where m.group_id = events.group_id and m.user_id = ${userId} for key share)`;
  const isOpen = sql`not cancelled and coalesce(answer_by, ends_at) > now()`;
  // Subqueries see the data from before any wait for the lock, while the row itself is read again.
  const isCountCurrent = sql`lock_count = (select e.lock_count from events e where e.id = ${eventId})`;
  const isFull = sql`(capacity is not null and ${attendingCount} >= capacity)`;
  const isWithdrawal = sql`${answer} <> 'yes' and exists (
    select from attendance a
    where a.event_id = events.id and a.person_id = ${userId} and a.answer = 'yes' and not a.waiting)`;
  const promotesNobody = sql`(capacity is null or (${isCountCurrent} and not (${isWithdrawal} and ${isFull})))`;
  const lockedEvent = db.$with('locked_event').as(
    db
      .update(events)
      .set(incrementLockCount)
      .where(and(eq(events.id, eventId), isMember, isOpen, promotesNobody))
      .returning({ id: events.id, isFull: isFull.as('is_full') }),
  );
  return db
    .with(lockedEvent)
    .insert(attendance)
    .select(
      sql`select id, ${userId}, ${userId}, null::uuid,
        ${answer}, ${sql.placeholder('note')}, ${answer} = 'yes' and is_full, clock_timestamp()
        from locked_event`,
    )
    .onConflictDoUpdate(replacingEarlierAnswer)
    .returning(answerColumns);
});

const answerOfPerson = prepared('answer_of_person', (db) =>
  db
    .select(answerColumns)
    .from(attendance)
    .where(
      and(
        eq(attendance.eventId, sql.placeholder('eventId')),
        eq(attendance.personId, sql.placeholder('personId')),
      ),
    ),
);

const storeAnswer = prepared('store_answer', (db) =>
  db
    .insert(attendance)
    .values({
      eventId: sql.placeholder('eventId'),
      personId: sql.placeholder('personId'),
      userId: sql.placeholder('userId'),
      rosterId: sql.placeholder('rosterId'),
      answer: sql.placeholder('answer'),
      note: sql.placeholder('note'),
      waiting: sql.placeholder('waiting'),
      // `now()` is when the transaction began, which can be before its turn at the lock.
      answeredAt: sql`clock_timestamp()`,
    })
    .onConflictDoUpdate(replacingEarlierAnswer)
    .returning(answerColumns),
);

interface Answerer {
  personId: string;
  hasAccount: boolean;
  previousAnswer?: StoredAnswer | null;
}

async function answerLockedEvent(
  tx: Database,
  event: ClubEvent,
  { personId, hasAccount, previousAnswer }: Answerer,
  { queuedAt, ...given }: OwnAnswer,
): Promise<PersonAnswer> {
  const obstacle = answerObstacle(event, given.answer, new Date().toISOString(), queuedAt);
  if (obstacle) throw new ApiError(obstacle);

  const stored = await storeAnswer(tx).execute({
    eventId: event.id,
    personId,
    userId: hasAccount ? personId : null,
    rosterId: hasAccount ? null : personId,
    ...placeAnswer(event, previousAnswer, given),
  });
  const isWithdrawal = previousAnswer?.answer === 'yes' && given.answer !== 'yes';
  // Only a full event has a waiting list.
  if (isWithdrawal && isEventFull(event)) await fillFreePlaces(tx, event);
  return firstRow(stored);
}

export async function answerEvent(
  db: Database,
  eventId: string,
  userId: string,
  given: OwnAnswer,
): Promise<PersonAnswer> {
  const [stored] = await answerOpenEvent(db).execute({ eventId, userId, ...given });
  if (stored) return stored;
  return runInTransaction(db, async (tx) => {
    const event = await lockEvent(tx, eventId, userId);
    if (!event.groupId) throw new ApiError('forbidden');
    const answerer = { personId: userId, hasAccount: true, previousAnswer: event.myAnswer };
    return answerLockedEvent(tx, event, answerer, given);
  });
}

/** An admin answers for someone on the roster, or for a member who told them in person. */
export function answerEventFor(
  db: Database,
  { eventId, personId }: { eventId: string; personId: string },
  adminId: string,
  given: GivenAnswer,
): Promise<PersonAnswer> {
  return runInTransaction(db, async (tx) => {
    const event = await lockEvent(tx, eventId, adminId);
    if (!event.groupId || !event.canEdit) throw new ApiError('forbidden');
    const hasAccount = !(await isOnRoster(tx, event.groupId, personId));
    if (hasAccount) await requireMember(tx, event.groupId, personId);
    const [previousAnswer] = await answerOfPerson(tx).execute({ eventId, personId });
    return answerLockedEvent(tx, event, { personId, hasAccount, previousAnswer }, given);
  });
}
