import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventWithSheet } from '../../hooks/events/useEvent';
import { useNow } from '../../hooks/useNow';
import { hasEnded } from '../../services/events/schedule';
import { EventPairingsCard } from '../pairings/EventPairingsCard';
import { Notice } from '../ui';
import { AnswersSection } from './AnswersSection';
import { EventSummary } from './EventSummary';
import { MyAnswerCard } from './MyAnswerCard';
import { UnsentAnswers } from './UnsentAnswers';

export function EventDetail({ event, sheet }: EventWithSheet): ReactElement {
  const { t } = useTranslation('errors');
  const now = useNow();
  if (!event.groupId) return <EventSummary event={event} now={now} />;
  return (
    <>
      {event.cancelled && <Notice tone="danger" message={t('event_cancelled')} />}
      {!event.cancelled && <EventPairingsCard eventId={event.id} />}
      <EventSummary event={event} now={now} />
      {event.cancelled || hasEnded(event, now) ? (
        <UnsentAnswers eventId={event.id} />
      ) : (
        <MyAnswerCard event={event} now={now} />
      )}
      <AnswersSection event={event} sheet={sheet} />
    </>
  );
}
