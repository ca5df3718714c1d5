import type { ComponentProps, ReactElement } from 'react';
import { useReplica } from '../../store/records';
import { Button, EmptyState, Skeleton, Stack } from '../ui';
import { PullFailure } from './PullFailure';

/** An empty state that waits until this device knows that there really are no records. */
export function NoRecords(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { complete, pullError } = useReplica();
  if (complete) return <EmptyState {...props} />;
  if (!pullError) return <Skeleton rows={props.compact ? 1 : 4} />;
  // A record can be added offline even if the first pull has failed.
  return (
    <Stack>
      <PullFailure />
      {props.action && <Button {...props.action} variant="tinted" />}
    </Stack>
  );
}
