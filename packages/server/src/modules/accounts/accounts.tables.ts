import type { Gender, Language, Profile } from '@hanekumi/shared';
import { index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Always verified. A social account whose provider vouches for no address has none. */
  email: text().unique(),
  displayName: text().notNull().default(''),
  gender: text().$type<Gender>().notNull().default('unspecified'),
  level: smallint().notNull().default(3),
  birthYear: smallint(),
  region: text().$type<Profile['region']>(),
  resultName: text().notNull().default(''),
  language: text().$type<Language>().notNull().default('ja'),
  createdAt: instant().notNull().default(now),
});

/** Selects a `Person`: what other people may see of a user. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  gender: users.gender,
  level: users.level,
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull().default(now),
    /** The `Write-Sequence` that this session's next queued write must carry. */
    writeSequence: integer().notNull().default(0),
  },
  (table) => [index().on(table.userId)],
);

export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: smallint().notNull().default(0),
  expiresAt: instant().notNull(),
});
