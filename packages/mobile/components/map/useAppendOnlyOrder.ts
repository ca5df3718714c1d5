import { useState } from 'react';
import type { MapMarker } from './mapCanvasProps';

/**
 * Returns `markers` with those of the previous render first, in their previous order. On Android,
 * react-native-maps 1.27 overwrites its reference to a marker when another is inserted before it,
 * and the overwritten marker then stays on the map.
 */
export function useAppendOnlyOrder(markers: MapMarker[]): MapMarker[] {
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const [previousKeys, setPreviousKeys] = useState([...markersByKey.keys()]);
  const retainedKeys = previousKeys.filter((key) => markersByKey.has(key));
  const keys = [...new Set([...retainedKeys, ...markersByKey.keys()])];
  if (keys.join() !== previousKeys.join()) setPreviousKeys(keys);
  return keys.flatMap((key) => markersByKey.get(key) ?? []);
}
