/** A small grey picture, a byte a pixel, row by row. */
export interface Frame {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface Shift {
  x: number;
  y: number;
}

/** The largest shift looked for. Points must lie further than this from the frame's border. */
export const REACH = 12;
/** A point that matches nowhere, such as a swinging arm, counts no more than this. */
const WORST_MISMATCH = 60;
/** A plain shirt matches at many shifts. This cost per pixel of distance breaks the tie. */
const DISTANCE_COST = 0.05;

const { abs, hypot, max, min } = Math;

/** A square of shifts, nearest first: an early match lets the rest be given up after a few points. */
function shiftsWithin(reach: number, step: number): Shift[] {
  const steps = Array.from({ length: (2 * reach) / step + 1 }, (_, i) => i * step - reach);
  return steps
    .flatMap((y) => steps.map((x) => ({ x, y })))
    .sort((a, b) => hypot(a.x, a.y) - hypot(b.x, b.y));
}

/** A step of 2 can skip over a thin court line, so the common small shifts are all tried. */
const DENSE_SEARCH_RADIUS = 3;
const COARSE = [
  ...shiftsWithin(DENSE_SEARCH_RADIUS, 1),
  ...shiftsWithin(REACH - 2, 2).filter(({ x, y }) => max(abs(x), abs(y)) > DENSE_SEARCH_RADIUS),
];
const FINE = shiftsWithin(1, 1);

/** Where between its two neighbours a V-shaped minimum really lies. */
function betweenPixels(before: number, at: number, after: number): number {
  const depth = max(before, after) - at;
  return depth > 0 && at > 0 ? max(-0.5, min(0.5, (before - after) / (2 * depth))) : 0;
}

/**
 * Estimates the common displacement of `points` (pixel indexes) relative to the frame `other`.
 * Among shifts that match equally well, the one nearest to `prior` wins.
 */
export function findShift(
  other: Frame,
  { pixels, width }: Frame,
  points: number[],
  prior: Shift = { x: 0, y: 0 },
): Shift {
  const others = other.pixels;
  const mismatch = (x: number, y: number, giveUpAt = Infinity): number => {
    const offset = y * width + x;
    let sum = 0;
    for (let i = 0; i < points.length && sum < giveUpAt; i++) {
      const point = points[i]!;
      sum += min(WORST_MISMATCH, abs(pixels[point]! - others[point - offset]!));
    }
    return sum;
  };

  const bestAround = (centre: Shift, candidates: Shift[]): Shift => {
    let best = { ...centre, cost: Infinity };
    for (const candidate of candidates) {
      const x = centre.x + candidate.x;
      const y = centre.y + candidate.y;
      const toll = DISTANCE_COST * points.length * (abs(x - prior.x) + abs(y - prior.y));
      const cost = toll + mismatch(x, y, best.cost - toll + 1);
      if (cost < best.cost) best = { x, y, cost };
    }
    return best;
  };

  const { x, y } = bestAround(bestAround({ x: 0, y: 0 }, COARSE), FINE);
  const least = mismatch(x, y);
  return {
    x: x + betweenPixels(mismatch(x - 1, y), least, mismatch(x + 1, y)),
    y: y + betweenPixels(mismatch(x, y - 1), least, mismatch(x, y + 1)),
  };
}
