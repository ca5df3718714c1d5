import { isNotNull, isNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { groups } from '../groups/groups.tables';
import { venues } from '../venues/venues.tables';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    /** Null for a personal event, which only its owner sees. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    venueName: text().notNull().default(''),
    venueId: uuid().references(() => venues.id, { onDelete: 'set null' }),
    courts: smallint().notNull().default(1),
    notes: text().notNull().default(''),
    capacity: smallint(),
    answerBy: instant(),
    /** When those who have not answered are reminded. Null once they have been. */
    remindAt: instant(),
    cancelled: boolean().notNull().default(false),
    updatedAt: instant().notNull().default(now),
    /** Goes up with each edit or answer, so that a statement can detect a concurrent one. */
    lockCount: integer().notNull().default(0),
  },
  (table) => [
    index('events_of_group').on(table.groupId, table.end),
    index('events_of_person').on(table.ownerId, table.end).where(isNull(table.groupId)),
    index().on(table.ownerId),
    index().on(table.venueId).where(isNotNull(table.venueId)),
    index().on(table.remindAt).where(isNotNull(table.remindAt)),
  ],
);

export const incrementLockCount = { lockCount: sql`${events.lockCount} + 1` };

export type EventRow = typeof events.$inferSelect;
