import {
  ApiError,
  MAX_RECORDS_PER_USER,
  RECORD_CHANGES_PAGE,
  RECORD_TYPES,
  supersedes,
  type PersonalRecord,
  type RecordChange,
  type RecordType,
  type ResponseOf,
} from '@hanekumi/shared';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { collections, type Collection } from './collections';
import { recordClocks, recordStates } from './records.tables';

type RecordState = Omit<typeof recordStates.$inferSelect, 'userId'>;

const collectionOf = (type: RecordType): Collection => collections[type];

const recordCases = RECORD_TYPES.map(
  (type) => sql`when ${eq(recordStates.type, type)} then ${collections[type].recordJson}`,
);

const changeColumns = {
  id: recordStates.id,
  version: recordStates.version,
  record: sql<RecordChange['record']>`case ${sql.join(recordCases, sql` `)} end`,
};

const selectChanges = prepared('select_record_changes', (db) =>
  db
    .select(changeColumns)
    .from(recordStates)
    .where(
      and(
        eq(recordStates.userId, sql.placeholder('userId')),
        gt(recordStates.version, sql.placeholder('after')),
      ),
    )
    .orderBy(recordStates.version)
    .limit(RECORD_CHANGES_PAGE),
);

export async function listRecordChanges(
  db: Database,
  userId: string,
  after: number,
): Promise<ResponseOf<'listRecordChanges'>> {
  const changes = await selectChanges(db).execute({ userId, after });
  return { changes, hasMore: changes.length === RECORD_CHANGES_PAGE };
}

/** Versions follow the clock, so that they pass devices' cursors even after a backup is restored. */
const advanceClock = prepared('advance_record_clock', (db) =>
  db
    .insert(recordClocks)
    .values({ userId: sql.placeholder('userId'), version: sql.placeholder('nowMs') })
    .onConflictDoUpdate({
      target: recordClocks.userId,
      set: {
        version: sql`greatest(${recordClocks.version} + 1, excluded.version)`,
        writes: sql`${recordClocks.writes} + 1`,
      },
    })
    .returning(),
);

const selectState = prepared('select_record_state', (db) =>
  db
    .select()
    .from(recordStates)
    .where(
      and(
        eq(recordStates.userId, sql.placeholder('userId')),
        eq(recordStates.id, sql.placeholder('id')),
      ),
    ),
);

const upsertState = prepared('upsert_record_state', (db) =>
  db
    .insert(recordStates)
    .values({
      userId: sql.placeholder('userId'),
      id: sql.placeholder('id'),
      type: sql.placeholder('type'),
      generation: sql.placeholder('generation'),
      version: sql.placeholder('version'),
    })
    .onConflictDoUpdate({
      target: [recordStates.userId, recordStates.id],
      set: {
        type: sql`excluded.type`,
        generation: sql`excluded.generation`,
        version: sql`excluded.version`,
      },
    }),
);

async function requireRoom(tx: Database, userId: string): Promise<void> {
  const live = and(eq(recordStates.userId, userId), isNotNull(recordStates.type));
  if ((await tx.$count(recordStates, live)) >= MAX_RECORDS_PER_USER) {
    throw new ApiError('too_many_records');
  }
}

/** Answers with what the server then holds, whether or not the write took effect. */
function change(
  db: Database,
  userId: string,
  { id, generation }: Pick<RecordState, 'id' | 'generation'>,
  record: PersonalRecord | null,
): Promise<RecordChange> {
  return runInTransaction(db, async (tx) => {
    const { version, writes } = firstRow(
      await advanceClock(tx).execute({ userId, nowMs: Date.now() }),
    );
    const [held] = await selectState(tx).execute({ userId, id });
    if (held && !supersedes(generation, { ...held, deleted: !held.type })) {
      const isHeld = and(eq(recordStates.userId, userId), eq(recordStates.id, id));
      return firstRow(await tx.select(changeColumns).from(recordStates).where(isHeld));
    }

    if (record) {
      if (held?.type && held.type !== record.type) {
        throw new ApiError('invalid_input', { fields: { type: `This record is a ${held.type}` } });
      }
      if (!held?.type && writes > MAX_RECORDS_PER_USER) await requireRoom(tx, userId);
      await collectionOf(record.type).write(tx, userId, record);
    } else if (held?.type) {
      await collectionOf(held.type).remove(tx, userId, id);
    }

    await upsertState(tx).execute({ userId, id, type: record?.type ?? null, generation, version });
    return { id, version, record };
  });
}

export async function saveRecord(
  db: Database,
  userId: string,
  id: string,
  record: PersonalRecord,
): Promise<RecordChange> {
  if (record.id !== id) {
    throw new ApiError('invalid_input', { fields: { id: 'Differs from the id in the path' } });
  }
  return change(db, userId, record, record);
}

export function deleteRecord(
  db: Database,
  userId: string,
  id: string,
  generation: number,
): Promise<RecordChange> {
  return change(db, userId, { id, generation }, null);
}
