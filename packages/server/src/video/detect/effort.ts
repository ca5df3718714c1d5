import type { Movement, MovingBody } from './movement';
import type { Shift } from './shift';
import { mean, quantile } from './statistics';

/*
 * Someone walking past the camera changes more pixels than a rally does, so the amount of motion
 * says little. But a walker's velocity is steady, while a player starts, stops, lunges and jumps.
 * Effort is the deviation from the steady velocity, scaled so that walking stays below 1.
 */

/** In body heights a second, so that distance from the camera drops out. */
const MAX_WALKING_DEVIATION: Shift = { x: 0.4, y: 0.16 };
const MIN_BODY_SPEED = 0.1;
/** A clipped body is close to the camera: taller than its visible part, and than a typical player. */
const CLIPPED_HEIGHT_RATIO = 1.25;

/** One jolt or false match must not pass for a second of play. */
const MAX_EFFORT = 2.5;
/** Where nothing can be seen, a rally may be going on. */
const OBSCURED_EFFORT = 1.5;
const SMOOTHING_RADIUS_FRAMES = 4;
const STEADY_VELOCITY_RADIUS_FRAMES = 8;

const getBodies = (movement: Movement): MovingBody[] => (movement === 'obscured' ? [] : movement);

const sliceWindow = <T>(frames: T[], index: number, radius: number): T[] =>
  frames.slice(Math.max(0, index - radius), index + radius + 1);

/** A region that changes without moving is a screen or a flickering light. */
const isTranslating = ({ velocity, height }: MovingBody): boolean =>
  Math.hypot(velocity.x, velocity.y) / height > MIN_BODY_SPEED;

/** The typical height of the nearest player, in pixels. */
function estimatePlayerHeight(movements: Movement[]): number {
  const largest = movements.flatMap((movement) => getBodies(movement).find(isTranslating) ?? []);
  return quantile(
    largest.map((body) => body.height),
    0.6,
  );
}

/** Rises from 0 at `from` to 1 at `to`. */
const computeRamp = (value: number, from: number, to: number): number =>
  Math.max(0, Math.min(1, (value - from) / (to - from)));

/** From 0 to 1. People on other courts look small, or stand at the sides of the frame. */
const computeCourtWeight = ({ height, offCentre }: MovingBody, playerHeight: number): number =>
  computeRamp(height / playerHeight, 0.35, 0.7) * computeRamp(offCentre, 0.95, 0.65);

/** The mean velocity of those `windowBodies` that match `body` in position and size. */
function estimateSteadyVelocity(body: MovingBody, windowBodies: MovingBody[]): Shift {
  const matches = windowBodies.filter(
    ({ x, y, height }) =>
      Math.hypot(x - body.x, y - body.y) + Math.abs(height - body.height) < 0.7 * body.height,
  );
  // Frames without a match count as zero velocity, so a sudden lunge is not taken for steady.
  const frameCount = Math.max(matches.length, 2 * STEADY_VELOCITY_RADIUS_FRAMES + 1);
  const averageAxis = (axis: keyof Shift): number =>
    matches.reduce((sum, { velocity }) => sum + velocity[axis], 0) / frameCount;
  return { x: averageAxis('x'), y: averageAxis('y') };
}

function computeBodyEffort(
  body: MovingBody,
  windowBodies: MovingBody[],
  playerHeight: number,
): number {
  const height = body.isClipped
    ? CLIPPED_HEIGHT_RATIO * Math.max(body.height, playerHeight)
    : body.height;
  const steadyVelocity = estimateSteadyVelocity(body, windowBodies);
  const deviation = Math.hypot(
    (body.velocity.x - steadyVelocity.x) / MAX_WALKING_DEVIATION.x,
    (body.velocity.y - steadyVelocity.y) / MAX_WALKING_DEVIATION.y,
  );
  return Math.min(MAX_EFFORT, deviation / height) * computeCourtWeight(body, playerHeight);
}

/** The effort of the most active player on the filmed court, for each frame. */
export function computeEfforts(movements: Movement[]): number[] {
  const playerHeight = estimatePlayerHeight(movements);
  const efforts = movements.map((bodies, i) => {
    if (bodies === 'obscured') return OBSCURED_EFFORT;
    const windowBodies = sliceWindow(movements, i, STEADY_VELOCITY_RADIUS_FRAMES).flatMap(
      getBodies,
    );
    return Math.max(
      0,
      ...bodies.map((body) => computeBodyEffort(body, windowBodies, playerHeight)),
    );
  });
  return efforts.map((_, i) => mean(sliceWindow(efforts, i, SMOOTHING_RADIUS_FRAMES)));
}
