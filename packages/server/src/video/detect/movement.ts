import { changedPixels, connectedRegions } from './regions';
import { findShift, type Frame, REACH, type Shift } from './shift';
import { mean } from './statistics';

/** Frames looked at per second. */
export const MOTION_RATE = 10;

export interface MovingBody {
  /** Its centre and height, in pixels. */
  x: number;
  y: number;
  height: number;
  /** From 0 in the middle of the picture to 1 at either side. */
  offCentre: number;
  /** The bottom edge of the frame clips the body, so `height` is only a lower bound. */
  isClipped: boolean;
  /** In pixels a second, without the camera's own movement. */
  velocity: Shift;
}

/** Who is moving in a frame; `obscured` when the camera swung or something covered it. */
export type Movement = MovingBody[] | 'obscured';

const OBSCURED_SHARE = 0.25;
/**
 * Fraction of the frame width. While the camera moves, a wider region is background that shift
 * compensation missed. With a static camera it is several people, or a shadow.
 */
const MAX_BODY_WIDTH = 0.6;
/** In pixels per frame. */
const MAX_STATIC_CAMERA_SHIFT = 0.25;
const CLIP_MARGIN_PIXELS = 2;
const MOST_BODIES = 4;
const SMALLEST_BODY_PIXELS = 24;
/** Beside the largest body, a much smaller one is a racket or a spectator. */
const SMALLEST_BODY_SHARE = 0.15;
const POINTS_PER_BODY = 250;
const LANDMARK_SPACING = 12;

const { abs, ceil, floor, hypot, max, min, sqrt } = Math;

/** A sharp point from each patch of the picture. Most lie on the hall, not on a player. */
function landmarks({ width, height, pixels }: Frame): number[] {
  const sharpness = (i: number): number =>
    abs(pixels[i - 1]! - pixels[i + 1]!) + abs(pixels[i - width]! - pixels[i + width]!);
  const points: number[] = [];
  for (let y = REACH; y < height - REACH; y += LANDMARK_SPACING) {
    for (let x = REACH; x < width - REACH; x += LANDMARK_SPACING) {
      const diagonal = min(LANDMARK_SPACING, height - REACH - y, width - REACH - x);
      let best = y * width + x;
      for (let step = 1; step < diagonal; step++) {
        const point = (y + step) * width + x + step;
        if (sharpness(point) > sharpness(best)) best = point;
      }
      points.push(best);
    }
  }
  return points;
}

/** The length of an even bar with the same spread, which a stray pixel hardly changes. */
function extent(positions: number[]): number {
  const middle = mean(positions);
  return 1 + sqrt(12 * mean(positions.map((position) => (position - middle) ** 2)));
}

export function movementAt(previous: Frame, frame: Frame, next: Frame): Movement {
  const { width } = frame;
  const hall = landmarks(frame);
  const cameraIn = findShift(previous, frame, hall);
  const cameraOut = findShift(next, frame, hall);
  const changed = new Set([
    ...changedPixels(previous, frame, cameraIn),
    ...changedPixels(next, frame, cameraOut),
  ]);
  if (changed.size > OBSCURED_SHARE * frame.pixels.length) return 'obscured';

  const isCameraMoving = [cameraIn, cameraOut].some(
    ({ x, y }) => hypot(x, y) > MAX_STATIC_CAMERA_SHIFT,
  );
  const bodies: MovingBody[] = [];
  const regions = connectedRegions(changed, width).slice(0, MOST_BODIES);
  for (const region of regions) {
    if (region.length < max(SMALLEST_BODY_PIXELS, SMALLEST_BODY_SHARE * regions[0]!.length)) break;
    const stride = ceil(region.length / POINTS_PER_BODY);
    const sample = region.filter((_, i) => i % stride === 0);
    const columns = sample.map((point) => point % width);
    const rows = sample.map((point) => floor(point / width));
    if (isCameraMoving && extent(columns) > MAX_BODY_WIDTH * width) return 'obscured';

    const bodyIn = findShift(previous, frame, sample, cameraIn);
    const bodyOut = findShift(next, frame, sample, cameraOut);
    const speed = (axis: keyof Shift): number =>
      ((bodyIn[axis] - cameraIn[axis] - (bodyOut[axis] - cameraOut[axis])) * MOTION_RATE) / 2;
    const x = mean(columns);
    bodies.push({
      x,
      y: mean(rows),
      height: extent(rows),
      offCentre: abs((2 * x) / width - 1),
      isClipped: max(...rows) >= frame.height - REACH - CLIP_MARGIN_PIXELS,
      velocity: { x: speed('x'), y: speed('y') },
    });
  }
  return bodies;
}
