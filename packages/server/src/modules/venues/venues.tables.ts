import type { VenueKind } from '@hanekumi/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** Across Japan, a degree of longitude is about this much of a degree of latitude. */
export const LONGITUDE_SCALE = 0.8;

/** A position on a plane where distances are nearly true, which a GiST index can sort by. */
export function flatPoint({ lat, lng }: { lat: SQLWrapper; lng: SQLWrapper }): SQL {
  return sql`point(${lng} * ${sql.raw(String(LONGITUDE_SCALE))}, ${lat})`;
}

/** A GIN index on these narrows a substring search. Trigrams would miss words of two kanji. */
export function splitKeyCharacters(keys: { nameKey: SQLWrapper; addressKey: SQLWrapper }): SQL {
  return sql`string_to_array(${keys.nameKey} || ${keys.addressKey}, null)`;
}

export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<VenueKind>().notNull(),
    name: text().notNull(),
    address: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text().notNull().default(''),
    url: text(),
    note: text().notNull().default(''),
    nameKey: text().notNull().default(''),
    addressKey: text().notNull().default(''),
    /** The first name and position. Edits leave it, so that a second import still finds the venue. */
    importKey: text().unique(),
  },
  (table) => [
    index('venues_position_index').using('gist', flatPoint(table)),
    index('venues_characters_index').using('gin', splitKeyCharacters(table)),
  ],
);

/** The venues summed over a grid at every zoom, so that no viewport reads more than a screenful. */
export const venueCells = pgTable(
  'venue_cells',
  {
    /** A cell is `2 ** level` degrees wide. */
    level: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    kind: text().$type<VenueKind>().notNull(),
    count: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    west: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    /** Set when the cell holds a single venue. */
    venueId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.level, table.x, table.y, table.kind] })],
);
