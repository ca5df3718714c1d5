import { answerObstacle, type ClubEvent } from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventList } from '../../hooks/events/useEventList';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { hasEnded, nextEvent } from '../../services/events/schedule';
import { QueryView } from '../data/QueryView';
import { List, ListRow, Notice, Section, Skeleton } from '../ui';
import { NextEventCard } from './NextEventCard';
import { NoEventsYet } from './NoEventsYet';

const NEAR_DAYS = 14;

function Upcoming({ events }: { events: ClubEvent[] }): ReactElement {
  const { t } = useTranslation('events');
  const format = useFormat();
  const now = useNow();
  const next = nextEvent(events, now);
  const horizon = addDays(now, NEAR_DAYS).toISOString();
  const near = events.filter(
    (event) => event.groupId && !hasEnded(event, now) && event.start < horizon,
  );
  const calledOff = near.find(
    ({ cancelled, start }) => cancelled && start <= (next?.start ?? horizon),
  );
  const unanswered = near.find(
    (event) =>
      event !== next && !event.myAnswer && !answerObstacle(event, 'yes', now.toISOString()),
  );

  return (
    <>
      {calledOff && (
        <Notice
          tone="caution"
          message={t('calledOff', { title: calledOff.title, day: format.day(calledOff.start) })}
        />
      )}
      {next ? <NextEventCard event={next} now={now} /> : <NoEventsYet />}
      {unanswered && (
        <List>
          <ListRow
            icon="calendar-question"
            tone="caution"
            title={t('awaitsAnswer')}
            subtitle={`${format.day(unanswered.start)} · ${unanswered.title}`}
            onPress={() => router.push(`/events/${unanswered.id}`)}
          />
        </List>
      )}
    </>
  );
}

export function NextEventSection(): ReactElement {
  const { t } = useTranslation('events');
  const upcoming = useEventList('listUpcomingEvents');
  return (
    <Section title={t('next')} testID="next-event">
      <QueryView query={upcoming} compact skeleton={<Skeleton height={200} />}>
        {(events) => <Upcoming events={events} />}
      </QueryView>
    </Section>
  );
}
