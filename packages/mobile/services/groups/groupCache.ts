import type { GroupSummary } from '@hanekumi/shared';
import { apiQuery, queryClient, refreshQueries, type ApiQueryKey } from '../api/queries';
import { inBackground } from '../background';
import { refreshEvents } from '../events/eventCache';

/** Further groups are kept once they have been opened. */
const PREFETCHED_GROUPS = 10;

function forgetOtherGroups(groups: GroupSummary[]): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => {
      const groupId = (queryKey as Partial<ApiQueryKey>)[1]?.params?.groupId;
      return groupId !== undefined && !groups.some(({ id }) => id === groupId);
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
