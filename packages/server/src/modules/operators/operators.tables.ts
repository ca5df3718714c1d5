import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';

export const operators = pgTable('operators', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
});
