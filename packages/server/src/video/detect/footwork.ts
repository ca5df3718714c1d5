import { mergeSpans, type VideoSpan } from '@hanekumi/shared';
import { computeEfforts } from './effort';
import { MOTION_RATE, type Movement } from './movement';
import { quantile } from './statistics';
import { MAX_FLIGHT_SEC, PADDING_SEC } from './timing';

/** Frames of high effort, each within one flight of the shuttle of the next. */
export interface Footwork {
  /** Includes the serve and the padding, so it can extend beyond the video. */
  span: VideoSpan;
  /** It lasts longer than picking up a shuttle does. */
  isSustained: boolean;
  /** Its peak effort is clearly above the threshold. */
  isIntense: boolean;
}

/** In a gentle game the threshold drops to this fraction of the video's own peak effort. */
const RELATIVE_THRESHOLD = 0.55;
const PEAK_QUANTILE = 0.95;
const MIN_THRESHOLD = 0.3;
const MAX_THRESHOLD = 1;
const INTENSE_RATIO = 1.2;
const SUSTAINED_SEC = 2;
/** Nobody runs until the serve has crossed the net. */
const SERVE_SEC = 0.8;

function chooseThreshold(efforts: number[]): number {
  const threshold = RELATIVE_THRESHOLD * quantile(efforts, PEAK_QUANTILE);
  return Math.max(MIN_THRESHOLD, Math.min(MAX_THRESHOLD, threshold));
}

/** Finds where someone on the filmed court moves as a player does. */
export function findFootwork(movements: Movement[]): Footwork[] {
  const efforts = computeEfforts(movements);
  const threshold = chooseThreshold(efforts);
  const activeFrames = efforts.flatMap((effort, i): VideoSpan[] =>
    effort >= threshold ? [[i, i + 1]] : [],
  );
  return mergeSpans(activeFrames, MAX_FLIGHT_SEC * MOTION_RATE).map(([startFrame, endFrame]) => {
    const activeEfforts = efforts
      .slice(startFrame, endFrame)
      .filter((effort) => effort >= threshold);
    return {
      span: [
        startFrame / MOTION_RATE - SERVE_SEC - PADDING_SEC,
        endFrame / MOTION_RATE + PADDING_SEC,
      ],
      isSustained: activeEfforts.length >= SUSTAINED_SEC * MOTION_RATE,
      isIntense: activeEfforts.some((effort) => effort >= INTENSE_RATIO * threshold),
    };
  });
}
