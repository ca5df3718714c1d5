import type { AnyRequest, ArgumentOf, EndpointName, ResponseOf } from '@hanekumi/shared';
import { QueryClient, type Updater } from '@tanstack/react-query';
import { callApi } from './api';
import { NetworkError } from './backend';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // After a timeout the user has waited long enough to be told.
      retry: (failures, error) =>
        failures < 1 && error instanceof NetworkError && error.reason !== 'timeout',
      // Sync moments refresh the cache instead, on phones as in browsers.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: 'always' },
  },
});

export type ApiQueryKey = readonly [EndpointName, AnyRequest];

interface ApiQuery<N extends EndpointName> {
  queryKey: ApiQueryKey;
  queryFn: () => Promise<ResponseOf<N>>;
}

export function apiQuery<N extends EndpointName>(name: N, request?: ArgumentOf<N>): ApiQuery<N> {
  const queryKey = [name, (request ?? {}) as AnyRequest] as const;
  return { queryKey, queryFn: () => callApi(...queryKey) as Promise<ResponseOf<N>> };
}

export function setCached<N extends EndpointName>(
  name: N,
  request: ArgumentOf<N>,
  update: Updater<ResponseOf<N> | undefined, ResponseOf<N> | undefined>,
): void {
  queryClient.setQueryData<unknown>(apiQuery(name, request).queryKey, update);
}

export async function refreshQueries(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}
