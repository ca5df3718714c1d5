import {
  distanceKm,
  idSchema,
  looseNameKey,
  NEARBY_VENUES_LIMIT,
  type NearbyVenue,
  type Position,
  type Venue,
  type VenueKind,
} from '@hanekumi/shared';
import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { flatPoint, venues } from './venues.tables';

const PAGE_SIZE = 50;

const wordPatterns = (search: string): string[] =>
  search.split(/\s+/).map((word) => `%${looseNameKey(word).replace(/[\\%_]/g, '\\$&')}%`);

const hasEveryWord = (patterns: SQLWrapper): SQL =>
  sql`${venues.nameKey} || ' ' || ${venues.addressKey} like all(${patterns})`;

const venueById = prepared('venue_by_id', (db) =>
  db
    .select()
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId'))),
);

export async function getVenue(db: Database, venueId: string): Promise<Venue> {
  return firstRow(await venueById(db).execute({ venueId }));
}

const nearestVenues = prepared('nearest_venues', (db) => {
  const { id, kind, name, address, lat, lng } = venues;
  const origin = flatPoint({ lat: sql.placeholder('lat'), lng: sql.placeholder('lng') });
  return db
    .select({ id, kind, name, address, lat, lng })
    .from(venues)
    .where(
      and(
        sql`${kind} = coalesce(${sql.placeholder('kind')}, ${kind})`,
        hasEveryWord(sql.placeholder('patterns')),
      ),
    )
    .orderBy(sql`${flatPoint(venues)} <-> ${origin}`)
    .limit(NEARBY_VENUES_LIMIT);
});

export async function listNearbyVenues(
  db: Database,
  { kind, search, ...origin }: Position & { kind?: VenueKind; search: string },
): Promise<NearbyVenue[]> {
  const filter = { kind: kind ?? null, patterns: wordPatterns(search) };
  const nearest = await nearestVenues(db).execute({ ...origin, ...filter });
  return nearest
    .map((venue) => ({ ...venue, distanceKm: distanceKm(origin, venue) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Venues by name or address, tournament venues first. */
export async function searchVenues(
  db: Database,
  search: string,
  page = 1,
): Promise<{ items: Venue[]; hasMore: boolean }> {
  const rows = await db
    .select()
    .from(venues)
    .where(hasEveryWord(sql.param(wordPatterns(search))))
    .orderBy(desc(eq(venues.kind, 'tournament')), venues.name, venues.id)
    .offset((page - 1) * PAGE_SIZE)
    .limit(PAGE_SIZE + 1);
  return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}

/** What a form's venue list starts with, before the operator searches it. */
export async function venueChoices(db: Database, chosenId?: unknown): Promise<Venue[]> {
  const { items } = await searchVenues(db, '');
  const { data: id } = idSchema.safeParse(chosenId);
  if (!id || items.some((venue) => venue.id === id)) return items;
  return [...(await db.select().from(venues).where(eq(venues.id, id))), ...items];
}
