import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { groups, memberships } from '../groups/groups.tables';

/** Counts the changes to a group's chat. */
export const chats = pgTable('chats', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  /** Members have been notified of the messages up to this revision. */
  notifiedRevision: integer().notNull().default(0),
});

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    position: integer().notNull(),
    revision: integer().notNull(),
    /** Deleting a message erases its text and keeps its row, which tells open chats. */
    body: text(),
    reported: boolean().notNull().default(false),
    sentAt: instant().notNull().default(now),
  },
  (table) => [
    index().on(table.groupId, table.position),
    index().on(table.groupId, table.revision),
    index().on(table.userId),
    index('chat_messages_reported_index')
      .on(table.groupId)
      .where(sql`${table.reported}`),
  ],
);

export const chatReads = pgTable(
  'chat_reads',
  {
    groupId: uuid().notNull(),
    userId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    foreignKey({
      columns: [table.groupId, table.userId],
      foreignColumns: [memberships.groupId, memberships.userId],
    }).onDelete('cascade'),
  ],
);
