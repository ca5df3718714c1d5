import { mergeSpans, spansLength, type VideoSpan } from '@hanekumi/shared';
import type { Hit } from './hits';
import { MAX_FLIGHT_SEC, PADDING_SEC } from './timing';

/** The last shot is still in the air after its hit. */
const LAST_FLIGHT_SEC = 0.5;
/** The cost of covering a fraction of the waiting, against the gain of as much of the play. */
const FALSE_POSITIVE_WEIGHT = 2;
/** Hits within this many decibels probably share a court, so they are accepted together. */
const THRESHOLD_STEP_DB = 4;
const MIN_AUDIBLE_FRACTION = 0.5;

const measureOverlap = (a: VideoSpan[], b: VideoSpan[]): number =>
  spansLength(a) + spansLength(b) - spansLength(mergeSpans([...a, ...b]));

/** The padded runs of hits. A single hit is the shuttle being passed back to the server. */
export function findExchanges(hits: Hit[]): VideoSpan[] {
  const instants = hits.map(({ time }): VideoSpan => [time, time]);
  return mergeSpans(
    mergeSpans(instants, MAX_FLIGHT_SEC)
      .filter(([first, last]) => last > first)
      .map(([first, last]) => [first - PADDING_SEC, last + LAST_FLIGHT_SEC + PADDING_SEC]),
  );
}

/** Whether the microphone picks up enough of `visiblePlay` for silence to mean no play. */
export const areHitsAudible = (hits: Hit[], visiblePlay: VideoSpan[]): boolean =>
  measureOverlap(findExchanges(hits), visiblePlay) >
  MIN_AUDIBLE_FRACTION * spansLength(visiblePlay);

/**
 * Other courts and applause are fainter than the filmed court, and go on while its players rest.
 * Returns the hits above the level at which their exchanges best match `visiblePlay`, or none if
 * no level separates play from waiting.
 */
export function selectCourtHits(hits: Hit[], visiblePlay: VideoSpan[], durationSec: number): Hit[] {
  const measureWaiting = (play: VideoSpan[]): number =>
    durationSec - measureOverlap(play, [[0, durationSec]]);
  const playSec = spansLength(visiblePlay);
  const waitingSec = measureWaiting(visiblePlay);
  if (playSec === 0 || waitingSec <= 0) return hits;

  const scoreHits = (candidates: Hit[]): number => {
    const exchanges = findExchanges(candidates);
    const truePositiveRate = measureOverlap(exchanges, visiblePlay) / playSec;
    const falsePositiveRate =
      1 - measureWaiting(mergeSpans([...visiblePlay, ...exchanges])) / waitingSec;
    return truePositiveRate - FALSE_POSITIVE_WEIGHT * falsePositiveRate;
  };

  let bestHits: Hit[] = [];
  let bestScore = 0;
  let rejectedHits = hits.toSorted((a, b) => b.decibels - a.decibels);
  while (rejectedHits[0]) {
    const threshold = rejectedHits[0].decibels - THRESHOLD_STEP_DB;
    const acceptedHits = hits.filter(({ decibels }) => decibels >= threshold);
    const score = scoreHits(acceptedHits);
    if (score > bestScore) [bestHits, bestScore] = [acceptedHits, score];
    rejectedHits = rejectedHits.filter(({ decibels }) => decibels < threshold);
  }
  return bestHits;
}
