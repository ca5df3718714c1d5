import { boundsAround, type Account, type Bounds, type Position } from '@hanekumi/shared';
import { prefectureCapitals } from '../constants/prefectureCapitals';

const MAIN_ISLANDS: Bounds = { south: 30, north: 45.5, west: 129, east: 146 };

/** Degrees from the centre of a viewport to its edge. */
const RADIUS_BY_SCALE = { city: 0.12, district: 0.03, street: 0.004 };

const viewportByUserId = new Map<string, Bounds>();

export function getViewportAround(centre: Position, scale: keyof typeof RADIUS_BY_SCALE): Bounds {
  return boundsAround(centre, RADIUS_BY_SCALE[scale]);
}

/** Returns the user's last viewport since the app started, or else that of their prefecture. */
export function getInitialViewport({ id, region }: Account): Bounds {
  const fallback = region ? getViewportAround(prefectureCapitals[region], 'city') : MAIN_ISLANDS;
  return viewportByUserId.get(id) ?? fallback;
}

export function saveViewport(userId: string, viewport: Bounds): void {
  viewportByUserId.set(userId, viewport);
}
