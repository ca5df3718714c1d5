import type { AgeBracket, Discipline, Placement, PlayKind, Prefecture } from '@hanekumi/shared';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { tournaments } from '../tournaments/tournaments.tables';

export interface ResultPlayer {
  name: string;
  club: string;
  prefecture: Prefecture | null;
}

/** How one player or pair finished in one division. */
export const results = pgTable(
  'results',
  {
    /** Derived from the tournament, division and names, so saving a result again keeps its id. */
    id: uuid().primaryKey(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
    source: text().$type<'published' | 'imported'>().notNull(),
    division: text().notNull(),
    kind: text().$type<PlayKind>(),
    placement: jsonb().$type<Placement>().notNull(),
    players: jsonb().$type<ResultPlayer[]>().notNull(),
    playerKeys: text().array().notNull(),
    /** Whoever entered in the app as the first player, under any name. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** These three are set on the results that count for the senior ranking. */
    season: smallint(),
    ageBracket: smallint().$type<AgeBracket>(),
    discipline: text().$type<Discipline>(),
  },
  (table) => [
    index().on(table.tournamentId),
    index().on(table.userId),
    index().on(table.season, table.ageBracket, table.discipline),
    // A pending list would make every look-up scan the latest import.
    index().using('gin', table.playerKeys).with({ fastupdate: 'off' }),
  ],
);

/** A user's answer to "Is this you?". It outlives a result that is withdrawn and saved again. */
export const resultAnswers = pgTable(
  'result_answers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    resultId: uuid().notNull(),
    matchedName: text().notNull(),
    confirmed: boolean(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.resultId] })],
);
