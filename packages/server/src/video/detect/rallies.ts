import { mergeSpans, spansLength, type VideoSpan } from '@hanekumi/shared';
import { findFootwork } from './footwork';
import { findHits, type Hit, hitsOnOurCourt } from './hits';
import type { Movement } from './movement';

export interface Signals {
  durationSec: number;
  movements: Movement[];
  /** Empty for a silent video. */
  levels: number[];
}

const PADDING = 1;
/** Nobody runs until the serve has crossed the net. */
const SERVE = 0.8;
/** The last shot is still in the air after its hit. */
const LAST_FLIGHT = 0.5;
/** A high clear, the longest that the shuttle flies between two hits. */
const LONGEST_FLIGHT = 2.5;
/** A shorter pause may be a lull in a rally, and is not worth a jump in the picture. */
const SHORTEST_CUT = 1.5;
/** One step or swing lasts longer than this, so an isolated shorter peak is measurement noise. */
const MIN_FOOTWORK_SECONDS = 0.25;
/** Shorter footwork with no hit near it is a player picking up the shuttle. */
const MIN_FOOTWORK_WITHOUT_HIT_SECONDS = 1.2;

/** Merges footwork across one flight of the shuttle, and drops clusters too short to be play. */
function clusterFootwork(footwork: VideoSpan[], hits: Hit[]): VideoSpan[] {
  // The absence of a hit is evidence only if the microphone picks up hits at all.
  const areHitsAudible = exchanges(hits).length > 0;
  return mergeSpans(footwork, LONGEST_FLIGHT).filter(([clusterStart, clusterEnd]) => {
    const members = footwork.filter(([start]) => start >= clusterStart && start < clusterEnd);
    const hasHit = hits.some(
      ({ time }) => time >= clusterStart - SERVE - PADDING && time <= clusterEnd + PADDING,
    );
    const minSeconds =
      areHitsAudible && !hasHit ? MIN_FOOTWORK_WITHOUT_HIT_SECONDS : MIN_FOOTWORK_SECONDS;
    return spansLength(members) >= minSeconds;
  });
}

/** Runs of hits. One on its own is the shuttle being passed back to the server. */
const exchanges = (hits: Hit[]): VideoSpan[] =>
  mergeSpans(
    hits.map(({ time }) => [time, time]),
    LONGEST_FLIGHT,
  ).filter(([first, last]) => last > first);

/** Whatever looks or sounds like play is kept, since a lost rally costs more than a kept pause. */
export function findRallies({ durationSec, movements, levels }: Signals): VideoSpan[] {
  const widen = (spans: VideoSpan[], before: number, after: number): VideoSpan[] =>
    mergeSpans(
      spans.map(([start, end]) => [
        start - before < SHORTEST_CUT ? 0 : start - before,
        end + after > durationSec - SHORTEST_CUT ? durationSec : end + after,
      ]),
    );

  const allHits = findHits(levels);
  const seen = widen(clusterFootwork(findFootwork(movements), allHits), SERVE + PADDING, PADDING);
  const hits = hitsOnOurCourt(allHits, seen, durationSec);
  const heard = widen(exchanges(hits), PADDING, LAST_FLIGHT + PADDING);
  return mergeSpans([...seen, ...heard], SHORTEST_CUT);
}
