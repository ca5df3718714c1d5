import type {
  DrawLeague,
  EntryStatus,
  LiveMatch,
  PlayKind,
  Prefecture,
  ScoringRule,
} from '@hanekumi/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { venues } from '../venues/venues.tables';

export const tournaments = pgTable(
  'tournaments',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    nameKey: text().notNull(),
    /** Unknown only for a tournament that an imported file of results brought in. */
    region: text().$type<Prefecture>(),
    kinds: text().array().$type<PlayKind[]>().notNull(),
    date: date().notNull(),
    venueId: uuid().references(() => venues.id, { onDelete: 'set null' }),
    notes: text().notNull().default(''),
    entryUrl: text(),
    inAppEntry: boolean().notNull().default(false),
    deadline: date(),
    feeYen: integer(),
    paymentInstructions: text().notNull().default(''),
    courts: smallint().notNull().default(8),
    /** Whether players see the draws. */
    live: boolean().notNull().default(false),
    /** Counts changes to what the live tabs show, so that a poll need read nothing else. */
    revision: integer().notNull().default(0),
    /** Cleared by a later correction, until the placings are published again. */
    publishedAt: instant(),
  },
  (table) => [
    index().on(table.date, table.id),
    index().on(table.region, table.date, table.id),
    index().on(table.venueId),
  ],
);

export const divisions = pgTable(
  'divisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    kind: text().$type<PlayKind>().notNull(),
    capacity: smallint(),
    rule: jsonb().$type<ScoringRule>().notNull(),
    /** Null until the draw is made, and empty for a plain knockout. */
    leagues: jsonb().$type<DrawLeague[]>(),
    /** The tournament's revision when this division last changed. */
    revision: integer().notNull().default(0),
    createdAt: instant().notNull().default(now),
  },
  (table) => [index().on(table.tournamentId)],
);

export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of arrival, which a time cannot give for entries pasted in together. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    divisionId: uuid()
      .notNull()
      .references(() => divisions.id, { onDelete: 'cascade' }),
    /** Null for an entry that the operator typed in. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    playerName: text().notNull(),
    partnerName: text().notNull().default(''),
    club: text().notNull().default(''),
    seed: smallint(),
    status: text().$type<EntryStatus>().notNull().default('submitted'),
    /** Kept after a cancellation, so that the operator can see a refund is due. */
    paidBy: text().$type<'gateway' | 'transfer' | 'desk'>(),
    createdAt: instant().notNull().default(now),
  },
  (table) => [
    index().on(table.divisionId, table.status),
    index().on(table.userId),
    uniqueIndex('entries_one_per_user')
      .on(table.divisionId, table.userId)
      .where(sql`status <> 'cancelled'`),
  ],
);

export const liveMatches = pgTable(
  'live_matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    divisionId: uuid()
      .notNull()
      .references(() => divisions.id, { onDelete: 'cascade' }),
    number: smallint().notNull(),
    round: text().$type<LiveMatch['round']>().notNull(),
    league: text(),
    sides: jsonb().$type<LiveMatch['sides']>().notNull(),
    status: text().$type<LiveMatch['status']>().notNull(),
    court: smallint(),
    score: jsonb().$type<LiveMatch['score']>(),
  },
  (table) => [uniqueIndex('live_matches_by_number').on(table.divisionId, table.number)],
);
