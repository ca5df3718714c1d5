import { attendanceSheet, type AttendanceSheet, type ClubEvent } from '@hanekumi/shared';
import { useMemo } from 'react';
import { knownEvent } from '../../services/events/eventCache';
import { withQueuedAnswers } from '../../services/events/queuedAnswers';
import { useAccount } from '../../store/session';
import { useApiQuery } from '../useApiQuery';
import { withData, type DerivedQuery } from '../derivedQuery';
import { useQueuedAnswers } from './useQueuedAnswers';

export interface EventWithSheet {
  event: ClubEvent;
  sheet: AttendanceSheet;
}

/** An event and who answered what, queued answers included. Upcoming events open offline. */
export function useEvent(
  eventId: string,
  options?: { refetchInterval?: number; enabled?: boolean },
): DerivedQuery<EventWithSheet> {
  const { id: userId } = useAccount();
  const query = useApiQuery(
    'getEvent',
    { params: { eventId } },
    { ...options, initialData: () => knownEvent(eventId), initialDataUpdatedAt: 0 },
  );
  const queued = useQueuedAnswers();
  const data = useMemo(() => {
    if (!query.data) return undefined;
    const { event, people, answers } = withQueuedAnswers(query.data, queued, userId);
    return { event, sheet: attendanceSheet(people, answers) };
  }, [query.data, queued, userId]);
  return withData(query, data);
}
