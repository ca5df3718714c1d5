import type { CostCategory, RecordOf, RecordType } from '@hanekumi/shared';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../accounts/accounts.tables';

const userId = uuid('user_id')
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });

/** Devices make the ids, so an id is unique, and means anything, only within its user. */
const recordKey = (table: { userId: PgColumn; id: PgColumn }): PrimaryKeyBuilder[] => [
  primaryKey({ columns: [table.userId, table.id] }),
];
const recordColumns = { userId, id: uuid().notNull(), createdAt: instant().notNull() };

/** Each write locks its user's row here, so that versions commit in the order they are given. */
export const recordClocks = pgTable(
  'record_clocks',
  {
    userId,
    version: bigint({ mode: 'number' }).notNull(),
    writes: integer().notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** One row for each record that has ever existed. */
export const recordStates = pgTable(
  'record_states',
  {
    userId,
    id: uuid().notNull(),
    /** Names the table that holds it; `null` marks it deleted. */
    type: text().$type<RecordType>(),
    generation: integer().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [...recordKey(table), index().on(table.userId, table.version)],
);

export const rackets = pgTable('rackets', { ...recordColumns, name: text().notNull() }, recordKey);

export const restrings = pgTable(
  'restrings',
  {
    ...recordColumns,
    /** No foreign key: a restring that was paid for outlives its racket, as a cost. */
    racketId: uuid().notNull(),
    stringName: text().notNull(),
    tensionKg: numeric({ precision: 4, scale: 2, mode: 'number' }).notNull(),
    date: date().notNull(),
    costId: uuid(),
  },
  recordKey,
);

export const matches = pgTable(
  'matches',
  {
    ...recordColumns,
    date: date().notNull(),
    kind: text().$type<RecordOf<'match'>['kind']>().notNull(),
    partner: text(),
    opponents: text().notNull(),
    scores: jsonb().$type<RecordOf<'match'>['scores']>().notNull(),
    notes: text().notNull(),
    /** No foreign key: a match that waited offline is kept even if its tournament has gone. */
    tournamentId: uuid(),
    source: text().$type<RecordOf<'match'>['source']>().notNull(),
  },
  recordKey,
);

export const costs = pgTable(
  'costs',
  {
    ...recordColumns,
    category: text().$type<CostCategory>().notNull(),
    amountYen: integer().notNull(),
    date: date().notNull(),
    memo: text().notNull(),
  },
  recordKey,
);

export const drills = pgTable(
  'drills',
  {
    ...recordColumns,
    name: text().notNull(),
    board: jsonb().$type<RecordOf<'drill'>['board']>().notNull(),
  },
  recordKey,
);

export const practiceMenus = pgTable(
  'practice_menus',
  {
    ...recordColumns,
    name: text().notNull(),
    items: jsonb().$type<RecordOf<'practiceMenu'>['items']>().notNull(),
    restSeconds: integer().notNull(),
  },
  recordKey,
);
