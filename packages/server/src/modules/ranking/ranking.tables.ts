import { boolean, date, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { venues } from '../venues/venues.tables';

/** Empty until an operator changes the default table. */
export const seniorPoints = pgTable('senior_points', {
  top: smallint().primaryKey(),
  points: integer().notNull(),
});

export const seniorFinals = pgTable('senior_finals', {
  /** Always true, so that there is at most one row. */
  isCurrent: boolean().primaryKey().default(true),
  name: text().notNull(),
  date: date().notNull(),
  venueId: uuid().references(() => venues.id, { onDelete: 'set null' }),
  guidelines: text().notNull(),
  url: text(),
});
