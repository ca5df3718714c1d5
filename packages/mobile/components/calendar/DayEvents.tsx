import type { ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../events/EventRow';
import { ShortenedList } from '../data/ShortenedList';
import { EmptyState } from '../ui';

export function DayEvents({ events = [] }: { events?: ClubEvent[] }): ReactElement {
  const { t } = useTranslation('calendar');
  if (events.length === 0) {
    return (
      <EmptyState
        compact
        icon="calendar-blank-outline"
        title={t('emptyDay')}
        message={t('emptyDayHint')}
      />
    );
  }
  return (
    <ShortenedList
      items={events}
      pageSize={10}
      renderItem={(event) => <EventRow key={event.id} event={event} showGroup />}
    />
  );
}
