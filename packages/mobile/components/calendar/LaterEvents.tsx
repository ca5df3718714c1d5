import { localDay, monthOfDay, type ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui';
import { DayEvents } from './DayEvents';

interface LaterEventsProps {
  eventsByDay: Map<string, ClubEvent[]>;
  day: string;
}

/** The events that start after `day` in the same month. */
export function LaterEvents({ eventsByDay, day }: LaterEventsProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const events = [...new Set([...eventsByDay.values()].flat())].filter(({ start }) => {
    const startDay = localDay(new Date(start));
    return startDay > day && monthOfDay(startDay) === monthOfDay(day);
  });
  if (events.length === 0) return null;
  return (
    <Section title={t('laterInMonth')} testID="later-events">
      <DayEvents events={events} />
    </Section>
  );
}
