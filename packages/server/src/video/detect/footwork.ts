import { mergeSpans, type VideoSpan } from '@hanekumi/shared';
import { MOTION_RATE, type Movement, type MovingBody } from './movement';
import { mean, quantile } from './statistics';

/*
 * Someone walking past the camera changes more pixels than a rally does, so the amount of motion
 * says little. Its kind says much: a walker's body stays level, while a player's hops, lunges and
 * jumps. Speeds are in body heights a second, so that distance from the camera drops out, and an
 * effort of 1 is just beyond what walking reaches.
 */
const WALKING_BOUNCE = 0.14;
const WALKING_PACE = 1;
const MIN_BODY_SPEED = 0.1;

/** One jolt or false match must not pass for a second of play. */
const MAX_EFFORT = 2.5;
/** Where nothing can be seen, a rally may be going on. */
const OBSCURED_EFFORT = 1.5;
const SMOOTHING_FRAMES = 4;
const CLIMB_FRAMES = 8;
/** In a gentle game the bar drops to this share of the game's own lively moments. */
const SHARE_OF_LIVELY = 0.55;
const LEAST_EFFORT = 0.3;

const bodiesIn = (movement: Movement): MovingBody[] => (movement === 'obscured' ? [] : movement);

const within = <T>(frames: T[], index: number, reach: number): T[] =>
  frames.slice(Math.max(0, index - reach), index + reach + 1);

/** A region that changes without moving is a screen or a flickering light. */
const isTranslating = ({ velocity, height }: MovingBody): boolean =>
  Math.hypot(velocity.x, velocity.y) / height > MIN_BODY_SPEED;

/** The typical height of the nearest player, in pixels. */
function estimatePlayerHeight(movements: Movement[]): number {
  const largest = movements.flatMap((movement) => bodiesIn(movement).find(isTranslating) ?? []);
  return quantile(
    largest.map((body) => body.height),
    0.6,
  );
}

/** Rises from 0 at `from` to 1 at `to`. */
const ramp = (value: number, from: number, to: number): number =>
  Math.max(0, Math.min(1, (value - from) / (to - from)));

/** People on other courts look small, or stand at the sides of the picture. */
const onOurCourt = ({ height, offCentre }: MovingBody, playerHeight: number): number =>
  ramp(height / playerHeight, 0.35, 0.7) * ramp(offCentre, 0.95, 0.65);

/** Seen from a balcony, a walker moves steadily up or down the picture. That is not a bounce. */
function steadyClimb(body: MovingBody, around: MovingBody[]): number {
  const same = around.filter(
    ({ x, y, height }) =>
      Math.hypot(x - body.x, y - body.y) + Math.abs(height - body.height) < 0.7 * body.height,
  );
  // Frames in which the body is lost count as level, so a sudden lunge is not explained away.
  const frames = Math.max(same.length, 2 * CLIMB_FRAMES + 1);
  return same.reduce((sum, { velocity }) => sum + velocity.y, 0) / frames;
}

function computeEffort(body: MovingBody, around: MovingBody[], playerHeight: number): number {
  // A clipped body is close to the camera, so its full height is at least `playerHeight`.
  const height = body.isClipped ? Math.max(body.height, playerHeight) : body.height;
  const bounce = (body.velocity.y - steadyClimb(body, around)) / WALKING_BOUNCE;
  return Math.min(MAX_EFFORT, Math.hypot(body.velocity.x / WALKING_PACE, bounce) / height);
}

/** How hard the busiest player on our court is working, frame by frame. */
function efforts(movements: Movement[]): number[] {
  const playerHeight = estimatePlayerHeight(movements);
  const instant = movements.map((bodies, i) => {
    if (bodies === 'obscured') return OBSCURED_EFFORT;
    const around = within(movements, i, CLIMB_FRAMES).flatMap(bodiesIn);
    const weightedEfforts = bodies.map(
      (body) => computeEffort(body, around, playerHeight) * onOurCourt(body, playerHeight),
    );
    return Math.max(0, ...weightedEfforts);
  });
  return instant.map((_, i) => mean(within(instant, i, SMOOTHING_FRAMES)));
}

/** The stretches in which someone on our court moves as a player does. */
export function findFootwork(movements: Movement[]): VideoSpan[] {
  const effort = efforts(movements);
  const bar = Math.max(LEAST_EFFORT, Math.min(1, SHARE_OF_LIVELY * quantile(effort, 0.9)));
  return mergeSpans(
    effort.flatMap((value, i): VideoSpan[] =>
      value >= bar ? [[i / MOTION_RATE, (i + 1) / MOTION_RATE]] : [],
    ),
  );
}
