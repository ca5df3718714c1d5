import {
  distanceKm,
  idSchema,
  NEARBY_VENUES_LIMIT,
  type NearbyVenue,
  type Position,
  type Venue,
  type VenueKind,
} from '@hanekumi/shared';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { aggregateJsonArray } from '../../db/json';
import { readPage, type Paged } from '../../db/paging';
import { firstRow, hideSelectivity, prepared } from '../../db/queries';
import { flatPoint, splitKeyCharacters, venues } from './venues.tables';
import { venueTextKey } from './venueTextKey';

function hasEveryWord(search: string): SQL {
  const words = search.split(/\s+/).map(venueTextKey);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const hasCharacters = sql`${splitKeyCharacters(venues)} @> ${sql.param([...words.join('')])}`;
  const hasWords = sql`${venues.nameKey} || ' ' || ${venues.addressKey} like all(${sql.param(patterns)})`;
  return sql`${hasCharacters} and ${hideSelectivity(hasWords)}`;
}

const venueById = prepared('venue_by_id', (db) =>
  db
    .select()
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId'))),
);

export async function getVenue(db: Database, venueId: string): Promise<Venue> {
  return firstRow(await venueById(db).execute({ venueId }));
}

function buildNearestSubquery(isMatch: SQL): SQL {
  const origin = flatPoint({ lat: sql.placeholder('lat'), lng: sql.placeholder('lng') });
  const hasKind = sql`${venues.kind} = coalesce(${sql.placeholder('kind')}, ${venues.kind})`;
  // Drizzle's `limit` is a parameter, with which PostgreSQL would replan a prepared query.
  return sql`(
    select * from ${venues} where ${hideSelectivity(hasKind)} and ${isMatch}
    order by ${flatPoint(venues)} <-> ${origin} limit ${sql.raw(String(NEARBY_VENUES_LIMIT))}
  ) ${venues}`;
}

const venueList = aggregateJsonArray(
  {
    id: venues.id,
    kind: venues.kind,
    name: venues.name,
    address: venues.address,
    lat: venues.lat,
    lng: venues.lng,
  },
  venues.id,
);

const nearestVenues = prepared('nearest_venues', (db) =>
  db.select({ list: venueList }).from(buildNearestSubquery(sql`true`)),
);

export async function listNearbyVenues(
  db: Database,
  { kind, search, ...origin }: Position & { kind?: VenueKind; search: string },
): Promise<NearbyVenue[]> {
  // A search is not prepared, because its best index depends on how common its characters are.
  const query = search
    ? db.select({ list: venueList }).from(buildNearestSubquery(hasEveryWord(search)))
    : nearestVenues(db);
  const { list } = firstRow(await query.execute({ ...origin, kind }));
  return list
    .map((venue) => ({ distanceKm: distanceKm(origin, venue), ...venue }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Venues by name or address, tournament venues first. */
export function searchVenues(db: Database, search: string, page = 1): Promise<Paged<Venue>> {
  const query = db
    .select()
    .from(venues)
    .where(hasEveryWord(search))
    .orderBy(desc(eq(venues.kind, 'tournament')), venues.name, venues.id);
  return readPage(query, page);
}

/** What a form's venue list starts with, before the operator searches it. */
export async function venueChoices(db: Database, chosenId?: unknown): Promise<Venue[]> {
  const { items } = await searchVenues(db, '');
  const { data: id } = idSchema.safeParse(chosenId);
  if (!id || items.some((venue) => venue.id === id)) return items;
  return [...(await db.select().from(venues).where(eq(venues.id, id))), ...items];
}
