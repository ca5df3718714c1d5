import type { Bounds, Position, VenueMap, VenuePin } from '@hanekumi/shared';
import { TOUCH_TARGET } from '../../constants/tokens';

interface Size {
  width: number;
  height: number;
}

/** A marker in screen points. All markers have their anchor at the same distance from the top. */
interface MarkerBox extends Size {
  centreX: number;
  top: number;
}

export const MARKER_SIZE: Size = { width: TOUCH_TARGET, height: TOUCH_TARGET };
export const LABELLED_MARKER_SIZE: Size = { width: 120, height: TOUCH_TARGET + 34 };

function isOverlapping(a: MarkerBox, b: MarkerBox): boolean {
  return (
    Math.abs(a.centreX - b.centreX) < (a.width + b.width) / 2 &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** Greedily selects the pins whose name can be shown without overlapping another marker. */
export function selectLabelledPins(
  { pins, clusters }: VenueMap,
  { south, north, west, east }: Bounds,
  mapSize: Size,
): Set<VenuePin> {
  const createBox = ({ lat, lng }: Position, size: Size): MarkerBox => ({
    ...size,
    centreX: ((lng - west) / (east - west)) * mapSize.width,
    top: ((north - lat) / (north - south)) * mapSize.height,
  });
  const boxes = [...pins, ...clusters].map((marker) => createBox(marker, MARKER_SIZE));

  const labelledPins = new Set<VenuePin>();
  for (const [pinIndex, pin] of pins.entries()) {
    const labelledBox = createBox(pin, LABELLED_MARKER_SIZE);
    if (boxes.some((box, index) => index !== pinIndex && isOverlapping(box, labelledBox))) continue;
    boxes[pinIndex] = labelledBox;
    labelledPins.add(pin);
  }
  return labelledPins;
}
