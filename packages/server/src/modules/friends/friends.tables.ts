import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';

/** One row for a pair of people, in which `userId` asked and `friendId` answers. */
export const friendships = pgTable(
  'friendships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    friendId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'accepted'] }).notNull(),
  },
  ({ userId, friendId }) => [
    primaryKey({ columns: [userId, friendId] }),
    index().on(friendId),
    uniqueIndex('friendships_pair_index').on(
      sql`least(${userId}, ${friendId})`,
      sql`greatest(${userId}, ${friendId})`,
    ),
  ],
);

export const friendLinks = pgTable('friend_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
