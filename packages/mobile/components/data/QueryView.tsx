import { ApiError } from '@hanekumi/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { errorText } from '../../services/errorText';
import { ErrorState, Skeleton } from '../ui';
import { OfflineState } from './OfflineState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** For a section of a screen: failures take one row. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** The data, or else why there is none: loading, offline or a failure. */
export function QueryView<Data>({
  query,
  skeleton,
  compact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  // The last known data outlives a failed refresh, but not the news that it is gone or forbidden.
  const withdrawn = error instanceof ApiError && [403, 404, 410].includes(error.status);
  if (data !== undefined && !withdrawn) return children(data);
  if (query.isPaused) return <OfflineState compact={compact} />;
  if (error)
    return (
      <ErrorState compact={compact} message={errorText(error)} onRetry={() => query.refetch()} />
    );
  return skeleton ?? <Skeleton rows={compact ? 1 : 4} />;
}
