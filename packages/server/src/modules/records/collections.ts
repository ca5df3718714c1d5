import {
  costOfRestring,
  type PersonalRecord,
  type RecordOf,
  type RecordType,
} from '@hanekumi/shared';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import { costs, drills, matches, practiceMenus, rackets, restrings } from './records.tables';

/** How one type of record is kept in its table. */
export interface Collection<Held = PersonalRecord> {
  table: RecordTable;
  read(db: Database, userId: string, ids: string[]): Promise<Record<string, unknown>[]>;
  write(db: Database, userId: string, record: Held): Promise<unknown>;
  remove(db: Database, userId: string, id: string): Promise<unknown>;
}

type RecordTable = PgTable & { userId: PgColumn; id: PgColumn };

const owned = (table: RecordTable, userId: string, ids: string[]): SQL =>
  sql`${table.userId} = ${userId} and ${table.id} = any(${sql.param(ids)})`;

/** For a table with one column for each of the record's fields. */
function inTable(table: RecordTable): Collection {
  return {
    table,
    read: (db, userId, ids) =>
      db
        .select()
        .from(table)
        .where(owned(table, userId, ids)),
    write: (db, userId, { type, generation, ...row }) =>
      db
        .insert(table)
        .values({ ...row, userId })
        .onConflictDoUpdate({ target: [table.userId, table.id], set: row }),
    remove: (db, userId, id) => db.delete(table).where(owned(table, userId, [id])),
  };
}

const costRows = inTable(costs);
const restringRows = inTable(restrings);

/** A restring's price is a row of `costs`, written and removed together with it. */
const restringsWithCosts: Collection<RecordOf<'restring'>> = {
  table: restrings,
  read: (db, userId, ids) =>
    db
      .select({ ...getTableColumns(restrings), costYen: costs.amountYen })
      .from(restrings)
      .leftJoin(costs, and(eq(costs.userId, userId), eq(costs.id, restrings.costId)))
      .where(owned(restrings, userId, ids)),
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
