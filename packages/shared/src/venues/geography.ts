export interface Position {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Every island of Japan, with a margin. */
export const JAPAN_BOUNDS: Bounds = { south: 20, north: 46, west: 122, east: 154 };

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const alongLat = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const alongLng = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const chord = alongLat + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * alongLng;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function isWithinBounds({ lat, lng }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function centreOfBounds({ south, north, west, east }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function boundsAround({ lat, lng }: Position, degrees = 0): Bounds {
  return { south: lat - degrees, north: lat + degrees, west: lng - degrees, east: lng + degrees };
}

export function joinBounds(a: Bounds, b: Bounds): Bounds {
  return {
    south: Math.min(a.south, b.south),
    north: Math.max(a.north, b.north),
    west: Math.min(a.west, b.west),
    east: Math.max(a.east, b.east),
  };
}
