import type { VideoPiece } from '../contract/videos';
import { spansLength, type VideoSpan } from './spans';

/** Anything shorter at the video's end is only a rounding difference. */
const SHORTEST_GAP = 0.05;

/** The whole video as rallies, which are kept, and the gaps around them, which are not. */
export function videoPieces(rallies: VideoSpan[], durationSec: number): VideoPiece[] {
  const gap = (start: number, end: number): VideoPiece[] =>
    end - start < SHORTEST_GAP ? [] : [{ kind: 'gap', span: [start, end], kept: false }];
  return [
    ...gap(0, rallies[0]?.[0] ?? durationSec),
    ...rallies.flatMap((span, i): VideoPiece[] => [
      { kind: 'rally', span, kept: true },
      ...gap(span[1], rallies[i + 1]?.[0] ?? durationSec),
    ]),
  ];
}

export const keptSpans = (pieces: VideoPiece[]): VideoSpan[] =>
  pieces.filter((piece) => piece.kept).map((piece) => piece.span);

/** Where a moment of the original falls in the cut. A removed moment gives the next kept one. */
export const timeInCut = (kept: VideoSpan[], originalTime: number): number =>
  spansLength(
    kept.map(([start, end]) => [Math.min(start, originalTime), Math.min(end, originalTime)]),
  );

export function timeInOriginal(kept: VideoSpan[], cutTime: number): number {
  let remaining = cutTime;
  for (const [start, end] of kept) {
    if (remaining < end - start) return start + remaining;
    remaining -= end - start;
  }
  return kept[kept.length - 1]?.[1] ?? 0;
}
