/** A stretch of a video, in seconds from its start. */
export type VideoSpan = [start: number, end: number];

export const spansLength = (spans: readonly VideoSpan[]): number =>
  spans.reduce((sum, [start, end]) => sum + end - start, 0);

/** Puts spans in order, and joins those that overlap or lie within `bridge` seconds. */
export function mergeSpans(spans: readonly VideoSpan[], bridge = 0): VideoSpan[] {
  const merged: VideoSpan[] = [];
  for (const [start, end] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && start - last[1] <= bridge) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}
