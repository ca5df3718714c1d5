import { mergeSpans, type VideoSpan } from '@hanekumi/shared';
import type { Packet } from './packets';

/** The times, in order, at which a stretch of the picture can be copied without decoding it. */
export interface CutPoints {
  starts: number[];
  ends: number[];
  /** Some keyframes are more than `MAX_KEYFRAME_GAP` seconds apart. */
  isSparse: boolean;
  /** Some frames refer across a keyframe, so a copy that starts there would not decode. */
  hasOpenGop: boolean;
}

/** With keyframes further apart, starting at one would put too much of the waiting back. */
const MAX_KEYFRAME_GAP = 2.1;
/** A start may give up this much of its padding to reach a keyframe. */
const LATE_START = 0.4;

/** Rounds down, so that a cut point never lies after the frame that it stands for. */
const toMillisecond = (seconds: number): number => Math.floor(seconds * 1000 + 0.01) / 1000;

export function findCutPoints(packets: Packet[], durationSec: number): CutPoints {
  const earliestFrom = packets.map((packet) => packet.time);
  for (let i = packets.length - 2; i >= 0; i--) {
    earliestFrom[i] = Math.min(earliestFrom[i]!, earliestFrom[i + 1]!);
  }

  const starts = [0];
  const ends: number[] = [];
  let latestSoFar = -Infinity;
  let hasOpenGop = false;
  for (const [i, { time, keyframe }] of packets.entries()) {
    const next = earliestFrom[i]!;
    // Here every frame stored so far is shown before all the rest, so stopping leaves no hole.
    if (latestSoFar < next && next > 0) ends.push(next);
    if (keyframe && time > next) hasOpenGop = true;
    if (keyframe && i > 0 && time > 0) starts.push(time);
    latestSoFar = Math.max(latestSoFar, time);
  }
  ends.push(durationSec);

  const isSparse = starts.some(
    (start, i) => (starts[i + 1] ?? durationSec) - start > MAX_KEYFRAME_GAP,
  );
  return {
    starts: starts.map(toMillisecond),
    ends: ends.map(toMillisecond),
    isSparse,
    hasOpenGop,
  };
}

function snapStart([start, end]: VideoSpan, starts: number[]): number {
  const before = starts.findLast((time) => time <= start) ?? 0;
  const after = starts.find((time) => time > start) ?? Infinity;
  return after - start < Math.min(LATE_START, start - before, end - after) ? after : before;
}

/** Moves each span onto cut points. Spans that are already on them stay as they are. */
export function snapToCutPoints(spans: VideoSpan[], { starts, ends }: CutPoints): VideoSpan[] {
  return mergeSpans(
    mergeSpans(spans).map((span) => [
      snapStart(span, starts),
      ends.find((time) => time >= span[1]) ?? ends.at(-1)!,
    ]),
  );
}
