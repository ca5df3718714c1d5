import {
  newestRecordFirst,
  supersedes,
  type PersonalRecord,
  type RecordType,
} from '@hanekumi/shared';
import type { QueuedWrite } from '../../store/outbox';

/** The new state of each record by id; `null` is a deletion. */
export type Edits = Map<string, PersonalRecord | null>;

/** Returns the same list if no edit concerns it, so that its screens do not render again. */
export function applyEdits(
  list: PersonalRecord[],
  type: RecordType,
  edits: Edits,
): PersonalRecord[] {
  const kept = list.filter(({ id }) => !edits.has(id));
  const added = [...edits.values()].filter(
    (record): record is PersonalRecord => record?.type === type,
  );
  if (kept.length === list.length && added.length === 0) return list;
  return added.concat(kept).sort(newestRecordFirst);
}

/** What the list will be once the server has taken the queued writes. */
export function withQueuedWrites(
  list: PersonalRecord[],
  type: RecordType,
  saves: QueuedWrite<'saveRecord'>[],
  deletions: QueuedWrite<'deleteRecord'>[],
): PersonalRecord[] {
  if (saves.length + deletions.length === 0) return list;
  const edits: Edits = new Map(
    saves.map(({ request: { body } }) => [body.id, body as PersonalRecord]),
  );
  // Generations, not the order of the queue, settle a save against a deletion.
  for (const { params, query } of deletions.map(({ request }) => request)) {
    const saved = edits.get(params.recordId);
    if (!saved || supersedes(query.generation ?? 0, { ...saved, deleted: false })) {
      edits.set(params.recordId, null);
    }
  }
  return applyEdits(list, type, edits);
}
