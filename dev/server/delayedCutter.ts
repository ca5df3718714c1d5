import { copyFile, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import type { VideoCutter } from '@hanekumi/server/src/video/videoCutter';
import { mergeSpans } from '@hanekumi/shared';

const STEPS = 10;

/** Needs no ffmpeg: after a delay it reports two rallies, and hands the video back uncut. */
export function delayedCutter(delayMs: number): VideoCutter {
  return {
    async analyse(source, _workingCopy, onProgress) {
      for (let step = 1; step <= STEPS; step++) {
        await setTimeout(delayMs / STEPS);
        onProgress?.(step / STEPS);
      }
      return {
        master: source,
        durationSec: 30,
        rallies: [
          [3, 12],
          [18, 27],
        ],
      };
    },
    async export(master, spans, output) {
      await copyFile(master, output);
      return mergeSpans(spans);
    },
    poster: (_video, output) => writeFile(output, ''),
  };
}
