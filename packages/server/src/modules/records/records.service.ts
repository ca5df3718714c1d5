import {
  ApiError,
  MAX_RECORDS_PER_USER,
  RECORD_CHANGES_PAGE,
  supersedes,
  type PersonalRecord,
  type RecordChange,
  type RecordType,
  type ResponseOf,
} from '@hanekumi/shared';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { collections, type Collection } from './collections';
import { recordClocks, recordStates } from './records.tables';

type RecordState = Omit<typeof recordStates.$inferSelect, 'userId'>;

const collectionOf = (type: RecordType): Collection => collections[type];

const statesAfter = prepared('recordStatesAfter', (db) =>
  db
    .select()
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

/** A record may be newer than its state here. Its later version then follows in another pull. */
async function withRecords(
  db: Database,
  userId: string,
  states: RecordState[],
): Promise<RecordChange[]> {
  const rows = new Map<unknown, object>();
  for (const type of new Set(states.flatMap((state) => state.type ?? []))) {
    const ids = states.filter((state) => state.type === type).map(({ id }) => id);
    for (const row of await collectionOf(type).read(db, userId, ids)) rows.set(row.id, row);
  }
  return states.map(({ id, version, type, generation }) => {
    const row = rows.get(id);
    return { id, version, record: row ? ({ ...row, type, generation } as PersonalRecord) : null };
  });
}

export async function listRecordChanges(
  db: Database,
  userId: string,
  after: number,
): Promise<ResponseOf<'listRecordChanges'>> {
  const states = await statesAfter(db).execute({ userId, after });
  return {
    changes: await withRecords(db, userId, states),
    hasMore: states.length === RECORD_CHANGES_PAGE,
  };
}

/** Versions follow the clock, so that they pass devices' cursors even after a backup is restored. */
async function tick(tx: Database, userId: string): Promise<{ version: number; writes: number }> {
  const version = Date.now();
  return firstRow(
    await tx
      .insert(recordClocks)
      .values({ userId, version })
      .onConflictDoUpdate({
        target: recordClocks.userId,
        set: {
          version: sql`greatest(${recordClocks.version} + 1, ${version})`,
          writes: sql`${recordClocks.writes} + 1`,
        },
      })
      .returning(),
  );
}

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
  return db.transaction(async (tx) => {
    const { version, writes } = await tick(tx, userId);
    const [held] = await tx
      .select()
      .from(recordStates)
      .where(and(eq(recordStates.userId, userId), eq(recordStates.id, id)));
    if (held && !supersedes(generation, { ...held, deleted: !held.type })) {
      return firstRow(await withRecords(tx, userId, [held]));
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

    const state = { type: record?.type ?? null, generation, version };
    await tx
      .insert(recordStates)
      .values({ userId, id, ...state })
      .onConflictDoUpdate({ target: [recordStates.userId, recordStates.id], set: state });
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
