import { mergeLiveUpdate, type LiveDraws } from '@hanekumi/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/api';
import { useDeferredIsFocused } from '../useDeferredIsFocused';

const POLL_INTERVAL_MS = 5000;

/** Polls while the screen is focused. Each request asks only for changes since the cached revision. */
export function useLiveDraws(tournamentId: string): UseQueryResult<LiveDraws> {
  return useQuery({
    queryKey: ['pollLiveDraws', tournamentId],
    queryFn: async ({ client, queryKey }) => {
      const cached = client.getQueryData<LiveDraws>(queryKey);
      const request = { params: { tournamentId }, query: { since: cached?.revision } };
      return mergeLiveUpdate(cached, await api.pollLiveDraws(request));
    },
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useDeferredIsFocused(),
  });
}
