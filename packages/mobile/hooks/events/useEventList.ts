import type { ArgumentOf, ClubEvent } from '@hanekumi/shared';
import { useMemo } from 'react';
import { withMyQueuedAnswers } from '../../services/events/queuedAnswers';
import { useQueuedWrites } from '../../store/outbox';
import { useApiQuery } from '../useApiQuery';
import { withData, type DerivedQuery } from '../derivedQuery';

type EventList = 'listUpcomingEvents' | 'listEvents' | 'listRecentEvents';

/** Events from the server, with my queued answers laid over them. */
export function useEventList<Name extends EventList>(
  name: Name,
  request?: ArgumentOf<Name>,
): DerivedQuery<ClubEvent[]> {
  const query = useApiQuery(name, request);
  const events = query.data as ClubEvent[] | undefined;
  const queued = useQueuedWrites('answerEvent');
  const data = useMemo(() => events && withMyQueuedAnswers(events, queued), [events, queued]);
  return withData(query, data);
}
