import {
  joinBounds,
  type Bounds,
  type Position,
  type VenueKind,
  type VenueMap,
} from '@hanekumi/shared';
import { LONGITUDE_SCALE } from './venues.tables';

interface Cell extends Position, Bounds {
  kind: VenueKind;
  count: number;
  id: string | null;
  name: string | null;
}

/** Markers closer than this share of a cell would overlap on a phone. */
const MARKER_WIDTH = 0.75;

/** Turns grid cells into markers. A cell joins a fuller neighbour that it would overlap. */
export function mergeCells(cells: Cell[], cellSize: number): VenueMap {
  const overlap = (a: Position, b: Position): boolean =>
    (a.lat - b.lat) ** 2 + ((a.lng - b.lng) * LONGITUDE_SCALE) ** 2 <
    (cellSize * MARKER_WIDTH) ** 2;

  const markers: Cell[] = [];
  for (const cell of cells.toSorted((a, b) => b.count - a.count || a.lat - b.lat)) {
    const neighbour = markers.find((marker) => overlap(marker, cell));
    if (neighbour) {
      Object.assign(neighbour, joinBounds(neighbour, cell), {
        count: neighbour.count + cell.count,
      });
    } else {
      markers.push({ ...cell });
    }
  }

  const map: VenueMap = { pins: [], clusters: [] };
  for (const { id, kind, name, count, lat, lng, ...bounds } of markers) {
    if (count === 1 && id && name) map.pins.push({ id, kind, name, lat, lng });
    else map.clusters.push({ lat, lng, count, bounds });
  }
  return map;
}
