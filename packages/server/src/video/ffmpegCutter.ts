import { findRallies } from './detect/rallies';
import { snapToCutPoints } from './ffmpeg/cutPoints';
import { decode } from './ffmpeg/decode';
import { openInput } from './ffmpeg/input';
import { join } from './ffmpeg/join';
import { probe } from './ffmpeg/probe';
import { run } from './ffmpeg/run';
import { UnusableVideo, type VideoCutter } from './videoCutter';

/** `ffmpeg` is a path or a name on PATH. ffprobe, which ships with it, is looked for beside it. */
export function createFfmpegCutter(ffmpeg = 'ffmpeg'): VideoCutter {
  const ffprobe = ffmpeg.replace(/ffmpeg(?=[^/\\]*$)/, 'ffprobe');
  return {
    async analyse(source, workingCopy, onProgress) {
      const video = await probe(ffprobe, source);
      const rallies = findRallies(await decode(ffmpeg, video, workingCopy, onProgress));
      if (rallies.length === 0) throw new UnusableVideo('no_rallies');
      const master = video.copyable ? source : workingCopy;
      return { durationSec: video.durationSec, rallies, master };
    },

    async export(master, spans, output) {
      const video = await probe(ffprobe, master);
      const kept = snapToCutPoints(spans, video.cutPoints);
      await join(ffmpeg, video, kept, output);
      return kept;
    },

    async poster(video, output) {
      const { args } = await openInput(video);
      const small = 'scale=480:480:force_original_aspect_ratio=decrease';
      const image = ['-frames:v', 1, '-q:v', 5, '-f', 'mjpeg', '-y', `file:${output}`];
      await run(ffmpeg, [...args, '-vf', small, ...image]);
    },
  };
}
