import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { groups } from '../groups/groups.tables';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    token: text().notNull().unique(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    places: smallint().notNull(),
    placesLeft: smallint().notNull(),
    createdAt: instant().notNull().default(now),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId, table.expiresAt)],
);
