import { boundsAround, type Account, type Bounds, type Position } from '@hanekumi/shared';
import { prefectureCapitals } from '../constants/prefectureCapitals';

const MAIN_ISLANDS: Bounds = { south: 30, north: 45.5, west: 129, east: 146 };
const CITY_DEGREES = 0.12;
const NEIGHBOURHOOD_DEGREES = 0.03;
const STREET_DEGREES = 0.004;

const lastViews = new Map<string, Bounds>();

/** Where the user last left the map since the app started, or else their prefecture. */
export function openingMapView({ id, region }: Account): Bounds {
  const home = region ? boundsAround(prefectureCapitals[region], CITY_DEGREES) : MAIN_ISLANDS;
  return lastViews.get(id) ?? home;
}

export function rememberMapView(userId: string, view: Bounds): void {
  lastViews.set(userId, view);
}

export function neighbourhoodOf(position: Position): Bounds {
  return boundsAround(position, NEIGHBOURHOOD_DEGREES);
}

export function streetOf(position: Position): Bounds {
  return boundsAround(position, STREET_DEGREES);
}
