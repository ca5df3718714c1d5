import type { EventWithAnswers, GroupSummary } from '@hanekumi/shared';
import type { Query } from '@tanstack/react-query';
import { apiQuery, queryClient, refreshQueries, type ApiQueryKey } from '../api/queries';
import { inBackground } from '../background';
import { refreshEvents } from '../events/eventCache';

/** Further groups are kept once they have been opened. */
const PREFETCHED_GROUPS = 10;

/** The id of the group whose data `query` holds, if it concerns a single group. */
function getGroupId({ queryKey }: Query): unknown {
  const { groupId, eventId } = (queryKey as Partial<ApiQueryKey>)[1]?.params ?? {};
  if (typeof eventId !== 'string') return groupId;
  const eventKey = apiQuery('getEvent', { params: { eventId } }).queryKey;
  return queryClient.getQueryData<EventWithAnswers>(eventKey)?.event.groupId;
}

function forgetOtherGroups(groups: GroupSummary[]): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => {
      const groupId = getGroupId(query);
      return groupId != null && !groups.some(({ id }) => id === groupId);
    },
  });
}

/** Fetches member lists before the gym with no signal, and drops those of groups that were left. */
export async function keepGroupsOffline(): Promise<void> {
  const groups = await queryClient.fetchQuery(apiQuery('listGroups'));
  forgetOtherGroups(groups);
  for (const { id } of groups.slice(0, PREFETCHED_GROUPS)) {
    await queryClient.prefetchQuery(apiQuery('getGroup', { params: { groupId: id } }));
  }
}

/** Events show their group's name and members, so they go stale along with it. */
export function refreshGroups(): void {
  void refreshQueries('listGroups', 'getGroup');
  inBackground(keepGroupsOffline());
  refreshEvents();
}
