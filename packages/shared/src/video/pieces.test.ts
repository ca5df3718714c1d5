import fc from 'fast-check';
import { keptSpans, timeInCut, timeInOriginal, videoPieces } from './pieces';
import { mergeSpans, spansLength } from './spans';

const rallies = fc
  .array(fc.tuple(fc.nat(580), fc.integer({ min: 1, max: 20 })), { minLength: 1 })
  .map((found) => mergeSpans(found.map(([start, length]) => [start, start + length])));

test('pieces cover the video once, and keep exactly its rallies', () => {
  fc.assert(
    fc.property(rallies, (found) => {
      const pieces = videoPieces(found, 600);
      const spans = pieces.map(({ span }) => span);
      expect([mergeSpans(spans), spansLength(spans)]).toEqual([[[0, 600]], 600]);
      expect(keptSpans(pieces)).toEqual(found);
    }),
  );
});

test('a moment of the cut is found again from the original', () => {
  fc.assert(
    fc.property(rallies, fc.nat(), (kept, seed) => {
      const moment = seed % spansLength(kept);
      expect(timeInCut(kept, timeInOriginal(kept, moment))).toBe(moment);
    }),
  );
});
