import {
  costOfRestring,
  type PersonalRecord,
  type RecordOf,
  type RecordType,
} from '@hanekumi/shared';
import { and, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import { buildJsonObject } from '../../db/json';
import { prepared } from '../../db/queries';
import {
  costs,
  drills,
  matches,
  practiceMenus,
  rackets,
  recordStates,
  restrings,
} from './records.tables';

/** How one type of record is kept in its table. */
export interface Collection<Held = PersonalRecord> {
  table: RecordTable;
  /** A subquery for the record of the enclosing query's `record_states` row. */
  recordJson: SQL;
  write(db: Database, userId: string, record: Held): Promise<unknown>;
  remove(db: Database, userId: string, id: string): Promise<unknown>;
}

type RecordTable = PgTable & { userId: PgColumn; id: PgColumn };

const isRowOfState = (table: RecordTable): SQL | undefined =>
  and(eq(table.userId, recordStates.userId), eq(table.id, recordStates.id));

function selectRecordJson(table: RecordTable, extraFields: Record<string, SQL> = {}): SQL {
  const { type, generation } = recordStates;
  const record = buildJsonObject({ ...getTableColumns(table), type, generation, ...extraFields });
  return sql`(select ${record} from ${table} where ${isRowOfState(table)})`;
}

/** For a table with one column for each of the record's fields. */
function inTable(table: RecordTable): Collection {
  const row = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [field, sql.placeholder(field)]),
  );
  const upsertRow = prepared(`upsert_${getTableName(table)}`, (db) =>
    db
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target: [table.userId, table.id], set: row }),
  );
  return {
    table,
    recordJson: selectRecordJson(table),
    write: (db, userId, record) => upsertRow(db).execute({ userId, ...record }),
    remove: (db, userId, id) =>
      db.delete(table).where(and(eq(table.userId, userId), eq(table.id, id))),
  };
}

const costRows = inTable(costs);
const restringRows = inTable(restrings);

/** A restring's price is a row of `costs`, written and removed together with it. */
const restringsWithCosts: Collection<RecordOf<'restring'>> = {
  table: restrings,
  recordJson: selectRecordJson(restrings, {
    costYen: sql`(select ${costs.amountYen} from ${costs} where ${isRowOfState(costs)})`,
  }),
  async write(db, userId, restring) {
    const cost = costOfRestring(restring);
    const row = { ...restring, costId: cost?.id ?? null };
    await restringRows.write(db, userId, row);
    await (cost ? costRows.write(db, userId, cost) : costRows.remove(db, userId, restring.id));
  },
  async remove(db, userId, id) {
    await restringRows.remove(db, userId, id);
    await costRows.remove(db, userId, id);
  },
};

export const collections: { [Type in RecordType]: Collection<RecordOf<Type>> } = {
  racket: inTable(rackets),
  restring: restringsWithCosts,
  match: inTable(matches),
  cost: costRows,
  drill: inTable(drills),
  practiceMenu: inTable(practiceMenus),
};
