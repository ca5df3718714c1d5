import type { ArgumentOf, EndpointName, ResponseOf } from '@hanekumi/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../services/api/api';
import { refreshQueries } from '../services/api/queries';
import { toastError } from '../services/errorText';

interface Options<N extends EndpointName> {
  /** The reads that this write outdates. */
  refresh?: EndpointName[];
  onSuccess?: (response: ResponseOf<N>, request: ArgumentOf<N>) => unknown;
  onError?: (error: Error, request: ArgumentOf<N>) => unknown;
}

/** A write that needs the network. Writes that may wait for it go through the outbox instead. */
export function useApiMutation<N extends EndpointName>(
  name: N,
  { refresh = [], onSuccess, onError = toastError }: Options<N> = {},
): UseMutationResult<ResponseOf<N>, Error, ArgumentOf<N>> {
  return useMutation({
    mutationFn: (request: ArgumentOf<N>) => api[name](request),
    onSuccess: async (response, request) => {
      await onSuccess?.(response, request);
      void refreshQueries(...refresh);
    },
    onError: (error, request) => onError(error, request),
  });
}
