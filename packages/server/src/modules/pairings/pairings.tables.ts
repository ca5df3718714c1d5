import type { PairingSession } from '@hanekumi/shared';
import { isNull, sql } from 'drizzle-orm';
import { index, json, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { events } from '../events/events.tables';

/** Members see an event's `active` session. Another is `pending` until an admin has chosen. */
export type SessionStatus = 'active' | 'pending' | 'inactive';

export const pairingSessions = pgTable(
  'pairing_sessions',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Its group sees the session. Without one, or once it is deleted, only the owner does. */
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    /** Ignored without `eventId`. */
    status: text().$type<SessionStatus>().notNull().default('active'),
    /** Only ever read and written whole, which `json` does faster than `jsonb`. */
    session: json().$type<PairingSession>().notNull(),
    savedAt: instant().notNull(),
    savedById: uuid().references(() => users.id, { onDelete: 'set null' }),

    // Copied out of `session`, so that lists and look-ups need not open it.
    groupId: uuid(),
    title: text(),
    heldAt: instant().notNull(),
    players: smallint().notNull(),
    courts: smallint().notNull(),
    memberIds: text().array().notNull(),
  },
  (table) => [
    index().on(table.eventId),
    uniqueIndex('pairing_sessions_active_of_event')
      .on(table.eventId)
      .where(sql`${table.status} = 'active'`),
    index().on(table.groupId, table.heldAt),
    index('pairing_sessions_of_person')
      .on(table.ownerId, table.heldAt)
      .where(isNull(table.eventId)),
    index().on(table.ownerId),
    index().on(table.savedById),
    index().using('gin', table.memberIds),
  ],
);
