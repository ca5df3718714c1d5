import { mergeSpans, type VideoSpan } from '@hanekumi/shared';
import { areHitsAudible, findExchanges, selectCourtHits } from './exchanges';
import { findFootwork, type Footwork } from './footwork';
import { findHits, type Hit } from './hits';
import type { Movement } from './movement';
import { PADDING_SEC } from './timing';

export interface Signals {
  durationSec: number;
  movements: Movement[];
  /** Empty for a silent video. */
  levels: number[];
}

/** A shorter pause may be a lull in a rally, and is not worth a jump in the video. */
const MIN_CUT_SEC = 1.5;

const mergeFootwork = (footwork: Footwork[]): VideoSpan[] =>
  mergeSpans(footwork.map(({ span }) => span));

/** A hit after the footwork does not count: that is the shuttle being picked up and passed. */
const hasHit = ({ span: [start, end] }: Footwork, hits: Hit[]): boolean =>
  hits.some(({ time }) => time >= start && time <= end - PADDING_SEC);

/** Whatever looks or sounds like play is kept, since a lost rally costs more than a kept pause. */
export function findRallies({ durationSec, movements, levels }: Signals): VideoSpan[] {
  const allFootwork = findFootwork(movements);
  const sustainedPlay = mergeFootwork(allFootwork.filter(({ isSustained }) => isSustained));
  const allHits = findHits(levels);
  const courtHits = selectCourtHits(allHits, sustainedPlay, durationSec);
  const isAudioUsable = areHitsAudible(allHits, sustainedPlay);

  // The weaker the footwork, the more it needs the audio to confirm it.
  const isPlay = (footwork: Footwork): boolean => {
    if (footwork.isSustained) return true;
    if (footwork.isIntense) return !isAudioUsable || hasHit(footwork, allHits);
    return hasHit(footwork, courtHits);
  };

  const play = [...mergeFootwork(allFootwork.filter(isPlay)), ...findExchanges(courtHits)];
  return mergeSpans(
    play.map(([start, end]) => [
      start < MIN_CUT_SEC ? 0 : start,
      end > durationSec - MIN_CUT_SEC ? durationSec : end,
    ]),
    MIN_CUT_SEC,
  );
}
