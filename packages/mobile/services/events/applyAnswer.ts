import {
  attendanceStatus,
  type ClubEvent,
  type EventWithAnswers,
  type PersonAnswer,
  type StoredAnswer,
} from '@hanekumi/shared';

const takesPlace = (stored: StoredAnswer | null): boolean =>
  attendanceStatus(stored) === 'attending';

export function withMyAnswer(event: ClubEvent, myAnswer: StoredAnswer): ClubEvent {
  const change = Number(takesPlace(myAnswer)) - Number(takesPlace(event.myAnswer));
  return { ...event, myAnswer, attendingCount: event.attendingCount + change };
}

/** As on the server, a different answer goes to the end of the line and a new note does not. */
export function replaceAnswer(answers: PersonAnswer[], stored: PersonAnswer): PersonAnswer[] {
  const previous = answers.find(({ personId }) => personId === stored.personId);
  return previous?.answer === stored.answer
    ? answers.map((each) => (each === previous ? stored : each))
    : [...answers.filter((each) => each !== previous), stored];
}

export function withAnswer(
  { event, people, answers: before }: EventWithAnswers,
  stored: PersonAnswer,
  userId: string,
): EventWithAnswers {
  const answers = replaceAnswer(before, stored);
  const myAnswer = stored.personId === userId ? stored : event.myAnswer;
  const attendingCount = answers.filter(takesPlace).length;
  return { event: { ...event, myAnswer, attendingCount }, people, answers };
}
