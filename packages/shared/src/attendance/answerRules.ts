import type { AttendanceAnswer, ClubEvent, GivenAnswer, StoredAnswer } from '../contract';

export const ATTENDANCE_STATUSES = [
  'attending',
  'waiting',
  'undecided',
  'absent',
  'unanswered',
] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export function attendanceStatus(stored: StoredAnswer | null | undefined): AttendanceStatus {
  if (!stored) return 'unanswered';
  if (stored.answer === 'yes') return stored.waiting ? 'waiting' : 'attending';
  return stored.answer === 'no' ? 'absent' : 'undecided';
}

/** The server cannot verify `queuedAt`, so it trusts it for only this long after an event's end. */
const OFFLINE_GRACE_PERIOD_MS = 7 * 86_400_000;

function isAnsweredAfterEnd(end: string, now: string, queuedAt: string): boolean {
  const msSinceEnd = Date.parse(now) - Date.parse(end);
  return msSinceEnd >= (queuedAt < end ? OFFLINE_GRACE_PERIOD_MS : 0);
}

/**
 * Why an answer cannot be given, if it cannot. After the deadline a member may still drop out or
 * change their note, since an organiser would always rather know. Admins have no deadline, and can
 * correct an event that has ended.
 */
export function answerObstacle(
  event: Pick<ClubEvent, 'cancelled' | 'end' | 'answerBy' | 'canEdit' | 'myAnswer'>,
  answer: AttendanceAnswer,
  now: string,
  queuedAt = now,
): 'event_cancelled' | 'event_ended' | 'answers_closed' | null {
  if (event.cancelled) return 'event_cancelled';
  if (event.canEdit) return null;
  if (isAnsweredAfterEnd(event.end, now, queuedAt)) return 'event_ended';
  const isLate = event.answerBy !== null && event.answerBy < now;
  return isLate && answer !== 'no' && answer !== event.myAnswer?.answer ? 'answers_closed' : null;
}

type Occupancy = Pick<ClubEvent, 'capacity' | 'attendingCount'>;

export function isEventFull({ capacity, attendingCount }: Occupancy): boolean {
  return capacity !== null && attendingCount >= capacity;
}

/** A new "yes" waits if the event is full. A repeated one stays where it was. */
export function placeAnswer(
  event: Occupancy,
  previous: StoredAnswer | null | undefined,
  given: GivenAnswer,
): StoredAnswer {
  const wouldWait = previous?.answer === 'yes' ? previous.waiting : isEventFull(event);
  return { ...given, waiting: given.answer === 'yes' && wouldWait };
}
