import {
  placeAnswer,
  type ClubEvent,
  type EventWithAnswers,
  type GivenAnswer,
  type Person,
} from '@hanekumi/shared';
import type { QueuedWrite, WriteSubject } from '../../store/outbox';
import { formats } from '../formats';
import { currentLanguage, i18n } from '../i18n';
import { queueWrite } from '../outbox/outbox';
import { withAnswer, withMyAnswer } from './applyAnswer';

export type QueuedAnswer = QueuedWrite<'answerEvent'> | QueuedWrite<'answerEventFor'>;

function subjectOf(event: ClubEvent, person: Person): WriteSubject {
  const day = formats[currentLanguage()].shortDay(event.start);
  return {
    key: `attendance:${event.id}:${person.id}`,
    label: i18n.t('attendance:unsentLabel', { name: person.displayName, title: event.title, day }),
    href: `/events/${event.id}`,
  };
}

export function queueMyAnswer(event: ClubEvent, me: Person, given: GivenAnswer): Promise<void> {
  const body = { ...given, queuedAt: new Date().toISOString() };
  return queueWrite('answerEvent', { params: { eventId: event.id }, body }, subjectOf(event, me));
}

export function queueAnswerFor(event: ClubEvent, person: Person, body: GivenAnswer): Promise<void> {
  const params = { eventId: event.id, personId: person.id };
  return queueWrite('answerEventFor', { params, body }, subjectOf(event, person));
}

const givenIn = ({ request: { body } }: QueuedAnswer): GivenAnswer => ({
  answer: body.answer,
  note: body.note ?? '',
});

const awaitsSending = (eventId: string) => (write: QueuedAnswer) =>
  write.request.params.eventId === eventId && !write.refusal;

/** The events as they should be once my queued answers have reached the server. */
export function withMyQueuedAnswers(
  events: ClubEvent[],
  writes: QueuedWrite<'answerEvent'>[],
): ClubEvent[] {
  return events.map((known) =>
    writes
      .filter(awaitsSending(known.id))
      .reduce(
        (event, write) => withMyAnswer(event, placeAnswer(event, event.myAnswer, givenIn(write))),
        known,
      ),
  );
}

export function withQueuedAnswers(
  known: EventWithAnswers,
  writes: QueuedAnswer[],
  userId: string,
): EventWithAnswers {
  return writes.filter(awaitsSending(known.event.id)).reduce((detail, write) => {
    const personId = write.name === 'answerEventFor' ? write.request.params.personId : userId;
    const previous = detail.answers.find((stored) => stored.personId === personId);
    const stored = { personId, ...placeAnswer(detail.event, previous, givenIn(write)) };
    return withAnswer(detail, stored, userId);
  }, known);
}
