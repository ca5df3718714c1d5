import {
  distanceKm,
  idSchema,
  NEARBY_VENUES_LIMIT,
  type NearbyVenue,
  type Position,
  type Venue,
  type VenueKind,
} from '@hanekumi/shared';
import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { readPage, type Paged } from '../../db/paging';
import { firstRow, hideSelectivity, prepared } from '../../db/queries';
import { flatPoint, venues } from './venues.tables';
import { venueTextKey } from './venueTextKey';

const wordPatterns = (search: string): string[] =>
  search.split(/\s+/).map((word) => `%${venueTextKey(word).replace(/[\\%_]/g, '\\$&')}%`);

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
      hideSelectivity(
        and(
          sql`${kind} = coalesce(${sql.placeholder('kind')}, ${kind})`,
          hasEveryWord(sql.placeholder('patterns')),
        ),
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
    .map((venue) => ({ distanceKm: distanceKm(origin, venue), ...venue }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Venues by name or address, tournament venues first. */
export function searchVenues(db: Database, search: string, page = 1): Promise<Paged<Venue>> {
  const query = db
    .select()
    .from(venues)
    .where(hasEveryWord(sql.param(wordPatterns(search))))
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
