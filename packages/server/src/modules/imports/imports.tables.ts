import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';

/** A file that has been read and waits for the operator to confirm its preview, on any server. */
export const pendingImports = pgTable('pending_imports', {
  id: uuid().primaryKey().defaultRandom(),
  importer: text().notNull(),
  fileName: text().notNull(),
  items: json().$type<unknown[]>().notNull(),
  skippedSheets: text().array().notNull(),
  createdAt: instant().notNull().default(now),
});
