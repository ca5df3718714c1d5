import { boundsAround, joinBounds, type VenueInput } from '@hanekumi/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { insertBatches } from '../imports/insertBatches';
import { rebuildVenueCells } from './venueMap.service';
import { venues } from './venues.tables';
import { venueTextKey } from './venueTextKey';

const withSearchKeys = (venue: VenueInput): typeof venues.$inferInsert => ({
  ...venue,
  nameKey: venueTextKey(venue.name),
  addressKey: venueTextKey(venue.address),
});

/** The same name within about a metre is the same venue. */
const importKeyOf = ({ name, lat, lng }: VenueInput): string =>
  `${venueTextKey(name)}@${lat.toFixed(5)},${lng.toFixed(5)}`;

const byImportKey = (inputs: VenueInput[]): Map<string, VenueInput> =>
  new Map(inputs.map((venue) => [importKeyOf(venue), venue]));

const unlessBlank = (column: string): SQL =>
  sql.raw(`coalesce(nullif(excluded.${column}, ''), venues.${column})`);

const newerDetails = {
  kind: sql`excluded.kind`,
  address: unlessBlank('address'),
  addressKey: unlessBlank('address_key'),
  phone: unlessBlank('phone'),
  url: unlessBlank('url'),
  note: unlessBlank('note'),
};

export async function countNewVenues(db: Database, inputs: VenueInput[]): Promise<number> {
  const keys = [...byImportKey(inputs).keys()];
  return (
    keys.length - (await db.$count(venues, sql`${venues.importKey} = any(${sql.param(keys)})`))
  );
}

/** Adds venues and gives their ids. A known venue takes the kind and the details that are filled. */
export function addVenues(db: Database, inputs: VenueInput[]): Promise<string[]> {
  const rows = Array.from(byImportKey(inputs), ([importKey, venue]) => ({
    ...withSearchKeys(venue),
    importKey,
  }));
  return db.transaction(async (tx) => {
    const saved = [];
    for (const batch of insertBatches(rows)) {
      const insert = tx
        .insert(venues)
        .values(batch)
        .onConflictDoUpdate({ target: venues.importKey, set: newerDetails });
      saved.push(...(await insert.returning({ id: venues.id, lat: venues.lat, lng: venues.lng })));
    }
    await rebuildVenueCells(tx, saved.map((venue) => boundsAround(venue)).reduce(joinBounds));
    return saved.map(({ id }) => id);
  });
}

export function updateVenue(db: Database, venueId: string, venue: VenueInput): Promise<void> {
  const isThisVenue = eq(venues.id, venueId);
  return db.transaction(async (tx) => {
    const before = firstRow(await tx.select().from(venues).where(isThisVenue).for('no key update'));
    await tx.update(venues).set(withSearchKeys(venue)).where(isThisVenue);
    await rebuildVenueCells(tx, joinBounds(boundsAround(before), boundsAround(venue)));
  });
}

export function deleteVenue(db: Database, venueId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const deleted = firstRow(await tx.delete(venues).where(eq(venues.id, venueId)).returning());
    await rebuildVenueCells(tx, boundsAround(deleted));
  });
}
