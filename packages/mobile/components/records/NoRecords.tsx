import type { ComponentProps, ReactElement } from 'react';
import { useReplica } from '../../store/records';
import { EmptyState, Skeleton } from '../ui';
import { PullFailure } from './PullFailure';

/** An empty state that waits until this device knows that there really are no records. */
export function NoRecords(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { complete, pullError } = useReplica();
  if (complete) return <EmptyState {...props} />;
  return pullError ? <PullFailure /> : <Skeleton rows={props.compact ? 1 : 4} />;
}
