import type { UseQueryResult } from '@tanstack/react-query';

export interface DerivedQuery<Data> extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: Data | undefined;
  refetch: () => unknown;
}

/** A query's state, with data worked out from its own. */
export function withData<Data>(
  { error, isPaused, refetch }: DerivedQuery<unknown>,
  data: Data | undefined,
): DerivedQuery<Data> {
  return { data, error, isPaused, refetch };
}
