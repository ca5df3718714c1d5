import { localDay, monthOfDay, type ClubEvent } from '@hanekumi/shared';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { daysOfEvent, hasEnded } from '../../services/events/schedule';
import { useIsOffline } from '../../store/connection';
import { withData, type DerivedQuery } from '../derivedQuery';
import { useEventList } from './useEventList';

function byDay(events: ClubEvent[]): Map<string, ClubEvent[]> {
  const days = new Map<string, ClubEvent[]>();
  for (const event of events) {
    for (const day of daysOfEvent(event)) days.set(day, [...(days.get(day) ?? []), event]);
  }
  return days;
}

interface MonthEvents extends DerivedQuery<Map<string, ClubEvent[]>> {
  /** False while `data` is derived from the upcoming events alone. */
  includesPastDays: boolean;
}

/** A month's events by day. */
export function useMonthEvents(month: string): MonthEvents {
  const from = parseISO(month);
  const query = { from: from.toISOString(), to: addMonths(from, 1).toISOString() };
  const ofMonth = useEventList('listEvents', { query });
  const upcoming = useEventList('listUpcomingEvents').data;
  const isOffline = useIsOffline();

  const days = useMemo(() => {
    const now = new Date();
    const isPast = month < monthOfDay(localDay(now));
    if (isPast || !upcoming || (ofMonth.data && !isOffline))
      return ofMonth.data && byDay(ofMonth.data);
    // Every sync renews the upcoming events, so they stand in for a month that is old or missing.
    const past = (ofMonth.data ?? upcoming).filter((event) => hasEnded(event, now));
    return byDay([...past, ...upcoming.filter((event) => !hasEnded(event, now))]);
  }, [month, ofMonth.data, upcoming, isOffline]);
  return { ...withData(ofMonth, days), includesPastDays: ofMonth.data !== undefined };
}
