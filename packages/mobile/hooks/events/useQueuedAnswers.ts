import { useMemo } from 'react';
import type { QueuedAnswer } from '../../services/events/queuedAnswers';
import { useQueuedWrites } from '../../store/outbox';

/** My own unsent answers and those I gave for others, in the order in which they will be sent. */
export function useQueuedAnswers(): QueuedAnswer[] {
  const mine = useQueuedWrites('answerEvent');
  const forOthers = useQueuedWrites('answerEventFor');
  return useMemo(
    () => [...mine, ...forOthers].sort((a, b) => Number(a.id) - Number(b.id)),
    [mine, forOthers],
  );
}
