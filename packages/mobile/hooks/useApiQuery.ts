import type { ArgumentOf, EndpointName, ResponseOf } from '@hanekumi/shared';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { apiQuery } from '../services/api/queries';
import { useDeferredIsFocused } from './useDeferredIsFocused';

type Options<N extends EndpointName> = Omit<UseQueryOptions<ResponseOf<N>>, 'queryKey' | 'queryFn'>;

/** Reads an endpoint. A covered screen stops polling, and refreshes when it shows again. */
export function useApiQuery<N extends EndpointName>(
  name: N,
  request?: ArgumentOf<N>,
  options?: Options<N>,
): UseQueryResult<ResponseOf<N>> {
  const subscribed = useDeferredIsFocused();
  return useQuery<ResponseOf<N>>({ ...apiQuery(name, request), subscribed, ...options });
}
