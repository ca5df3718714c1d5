import type { PersonAnswer } from '@hanekumi/shared';
import { queuedWrites, useOutbox } from '../../store/outbox';
import { onWriteSent } from '../outbox/outbox';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';
import {
  fetchUpcomingAnswers,
  fetchUpcomingEvents,
  onFetched,
  refreshEvents,
  renewOpenedEvents,
  storeSentAnswer,
} from './eventCache';

function onAnswerRefused(listener: () => void): () => void {
  return useOutbox.subscribe((outbox, before) => {
    const refusedIn = (state: typeof outbox): number =>
      queuedWrites('answerEvent', state).filter(({ refusal }) => refusal).length;
    if (refusedIn(outbox) > refusedIn(before)) listener();
  });
}

export const eventsStartup: Startup = (userId) => {
  const store = (stored: PersonAnswer, sent: { params: { eventId: string } }): Promise<void> =>
    storeSentAnswer(sent.params.eventId, stored, userId);
  const stops = [
    onSyncMoment(fetchUpcomingEvents),
    onFetched('listUpcomingEvents', fetchUpcomingAnswers),
    onFetched('getUpcomingAnswers', renewOpenedEvents),
    onWriteSent('answerEvent', store),
    onWriteSent('answerEventFor', store),
    onAnswerRefused(refreshEvents),
  ];
  return () => stops.forEach((stop) => stop());
};
