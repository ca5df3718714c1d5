import type { Bounds, VenueKind, VenueMap } from '@hanekumi/shared';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { aggregateJsonArray } from '../../db/json';
import { firstRow, prepared } from '../../db/queries';
import { mergeCells } from './mergeCells';
import { LONGITUDE_SCALE, venueCells, venues } from './venues.tables';

/** Cells run from about 50 m to about 3,000 km across. */
const FINEST_LEVEL = -11;
const COARSEST_LEVEL = 5;
const MOST_CELLS_ACROSS = 10;

/** Sums again every cell that touches an area. Call it in the transaction that changed venues. */
export async function rebuildVenueCells(tx: Database, area: Bounds): Promise<void> {
  const grid = sql`(
    select level, size,
      floor(${area.west} / size)::int as first_x, floor(${area.east} / size)::int as last_x,
      floor(${area.south} / size)::int as first_y, floor(${area.north} / size)::int as last_y
    from generate_series(${FINEST_LEVEL}::int, ${COARSEST_LEVEL}) level, power(2::float8, level) size
  ) grid`;
  const touchesArea = sql`x between first_x and last_x and y between first_y and last_y`;

  await tx.execute(sql`lock table ${venueCells} in share row exclusive mode`);
  await tx.execute(sql`
    delete from ${venueCells} using ${grid} where ${venueCells.level} = grid.level and ${touchesArea}`);
  await tx.execute(sql`
    insert into ${venueCells} (level, x, y, kind, count, lat, lng, south, north, west, east, venue_id)
    select level, x, y, kind, count(*), avg(lat), avg(lng), min(lat), max(lat), min(lng), max(lng),
      case when count(*) = 1 then (array_agg(id))[1] end
    from ${venues}, ${grid},
      lateral (select floor(lng / size)::int as x, floor(lat / size)::int as y) cell
    where ${touchesArea}
    group by level, x, y, kind`);
}

const cellsInView = prepared('venue_cells_in_view', (db) => {
  const { level, x, y, kind, count, lat, lng, south, north, west, east, venueId } = venueCells;
  const cell = { kind, count, lat, lng, south, north, west, east, id: venueId, name: venues.name };
  return db
    .select({ cells: aggregateJsonArray(cell, x, y, kind) })
    .from(venueCells)
    .leftJoin(venues, eq(venues.id, venueId))
    .where(
      and(
        eq(level, sql.placeholder('level')),
        between(x, sql.placeholder('firstX'), sql.placeholder('lastX')),
        between(y, sql.placeholder('firstY'), sql.placeholder('lastY')),
        sql`${kind} = coalesce(${sql.placeholder('kind')}, ${kind})`,
      ),
    );
});

export async function getVenueMap(
  db: Database,
  { south, north, west, east, kind }: Bounds & { kind?: VenueKind },
): Promise<VenueMap> {
  const span = Math.max(north - south, (east - west) * LONGITUDE_SCALE, 0);
  const fittingLevel = Math.ceil(Math.log2(span / MOST_CELLS_ACROSS));
  const level = Math.min(Math.max(fittingLevel, FINEST_LEVEL), COARSEST_LEVEL);
  const size = 2 ** level;
  const rows = await cellsInView(db).execute({
    level,
    firstX: Math.floor(west / size),
    lastX: Math.floor(east / size),
    firstY: Math.floor(south / size),
    lastY: Math.floor(north / size),
    kind: kind ?? null,
  });
  return mergeCells(firstRow(rows).cells, size);
}
