import { type Frame, REACH, type Shift } from './shift';

/** Luma difference that sensor noise and compression stay below. */
const NOISE_THRESHOLD = 10;
/** Mains flicker, auto-exposure and soft shadows scale the luma by less than this fraction. */
const ILLUMINATION_TOLERANCE = 0.12;
const CELL = 4;
/** Fewer changed pixels in a cell are noise, or the shuttle. */
const BUSY_CELL = 3;
/** A plain torso hardly changes as it moves, so cells this far above or below are one body. */
const VERTICAL_LINK = 3;

const { abs, ceil, floor, hypot, max, min, round } = Math;

/** The indexes of the pixels that changed, other than by the camera's own shift. */
export function changedPixels(other: Frame, frame: Frame, camera: Shift): number[] {
  const { width, height, pixels } = frame;
  const others = other.pixels;
  const offset = round(camera.y) * width + round(camera.x);
  // A held camera also turns and tilts, which no shift undoes and which shows along every edge.
  const edgeSlack = min(1, 1.5 * hypot(camera.x, camera.y));
  const changed: number[] = [];
  for (let y = REACH; y < height - REACH; y++) {
    for (let i = y * width + REACH, end = (y + 1) * width - REACH; i < end; i++) {
      const value = pixels[i]!;
      const otherValue = others[i - offset]!;
      const aboveNoise = abs(value - otherValue) - NOISE_THRESHOLD;
      if (aboveNoise <= 0) continue;
      const excess = aboveNoise - ILLUMINATION_TOLERANCE * max(value, otherValue);
      const across = max(abs(value - pixels[i - 1]!), abs(value - pixels[i + 1]!));
      const down = max(abs(value - pixels[i - width]!), abs(value - pixels[i + width]!));
      if (excess > edgeSlack * max(across, down)) changed.push(i);
    }
  }
  return changed;
}

/** Groups pixels into connected regions, the largest first. */
export function connectedRegions(points: Set<number>, width: number): number[][] {
  const columns = ceil(width / CELL);
  const cells = new Map<number, number[]>();
  for (const point of points) {
    const cell = floor(point / width / CELL) * columns + floor((point % width) / CELL);
    const members = cells.get(cell);
    if (members) members.push(point);
    else cells.set(cell, [point]);
  }

  const unvisited = new Set([...cells.keys()].filter((c) => cells.get(c)!.length >= BUSY_CELL));
  const regions: number[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const reached = [seed];
    const region: number[] = [];
    for (const cell of reached) {
      region.push(...cells.get(cell)!);
      for (let down = -VERTICAL_LINK; down <= VERTICAL_LINK; down++) {
        for (let across = -1; across <= 1; across++) {
          const neighbour = cell + down * columns + across;
          if (unvisited.delete(neighbour)) reached.push(neighbour);
        }
      }
    }
    regions.push(region);
  }
  return regions.sort((a, b) => b.length - a.length);
}
