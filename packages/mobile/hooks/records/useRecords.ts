import type { RecordOf, RecordType } from '@hanekumi/shared';
import { useMemo, useState } from 'react';
import { withQueuedWrites } from '../../services/records/recordLists';
import { useQueuedWrites } from '../../store/outbox';
import { useReplica } from '../../store/records';

/** The user's records of one type, newest first, including those that are not sent yet. */
export function useRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
  const held = useReplica(({ lists }) => lists[type]);
  const saves = useQueuedWrites('saveRecord');
  const deletions = useQueuedWrites('deleteRecord');
  return useMemo(
    () => withQueuedWrites(held ?? [], type, saves, deletions) as RecordOf<Type>[],
    [held, type, saves, deletions],
  );
}

/** A screen keeps its record if that is deleted under it, and saving there restores it. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): RecordOf<Type> | undefined {
  const current = useRecords(type).find((record) => record.id === id);
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);
  if (current || !lastSeen || lastSeen.id !== id) return current;
  return { ...lastSeen, generation: lastSeen.generation + 1 };
}
