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

/**
 * Why an answer cannot be given, if it cannot. After the deadline a member may still drop out or
 * change their note, since an organiser would always rather know; admins have no deadline.
 */
export function answerObstacle(
  event: Pick<ClubEvent, 'cancelled' | 'answerBy' | 'canEdit' | 'myAnswer'>,
  answer: AttendanceAnswer,
  now: string,
): 'event_cancelled' | 'answers_closed' | null {
  if (event.cancelled) return 'event_cancelled';
  const isLate = event.answerBy !== null && event.answerBy < now && !event.canEdit;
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
