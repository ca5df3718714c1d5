import type { Gender } from '@hanekumi/shared';
import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { groups } from '../groups/groups.tables';

/** People who play in a group but have no account. */
export const rosterPeople = pgTable(
  'roster_people',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    gender: text().$type<Gender>().notNull(),
    level: smallint().notNull(),
  },
  (table) => [index().on(table.groupId)],
);
