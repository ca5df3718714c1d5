import { spansLength, type VideoSpan } from '@hanekumi/shared';
import type { ProbedVideo } from './probe';
import { run } from './run';

/** Keeps a frame that lies exactly on a cut on its proper side, whatever the rounding. */
const MARGIN = 0.0002;
const SAMPLE_RATE = 48_000;
/** Sound is kept or dropped in slices of this many seconds. */
const SLICE = 0.005;

const fixed = (seconds: number): string => seconds.toFixed(4);

/** An ffmpeg expression that finds, by halving, the span that `time` falls in or after. */
function bySpan(spans: VideoSpan[], time: string, value: (index: number) => string): string {
  const among = (from: number, to: number): string => {
    if (to - from === 1) return value(from);
    const middle = (from + to) >> 1;
    const start = fixed(spans[middle]![0] - MARGIN);
    return `if(lt(${time},${start}),${among(from, middle)},${among(middle, to)})`;
  };
  return among(0, spans.length).replaceAll(',', '\\,');
}

const isKept = (spans: VideoSpan[], time: string): string =>
  bySpan(spans, time, (i) => {
    const [start, end] = spans[i]!;
    const beforeEnd = `lt(${time},${fixed(end - MARGIN)})`;
    // A video trimmed on the phone needs the hidden frames before its start.
    return start === 0 ? beforeEnd : `gte(${time},${fixed(start - MARGIN)})*${beforeEnd}`;
  });

const removedBefore = (spans: VideoSpan[], time: string): string =>
  bySpan(spans, time, (i) => fixed(spans[i]![0] - spansLength(spans.slice(0, i))));

function pictureArgs(spans: VideoSpan[]): string[] {
  const shift = `round(${removedBefore(spans, 'PTS*TB')}/TB)`;
  const filters = [
    // With no noise to add, this filter is ffmpeg's way to drop frames that it only copies.
    `noise=amount=0:drop=not(${isKept(spans, 'pts*tb')})`,
    `setts=pts=PTS-${shift}:dts=DTS-${shift}`,
  ];
  return ['-map', '0:V:0', '-c:v', 'copy', '-bsf:v', filters.join()];
}

function soundArgs(spans: VideoSpan[], stream: number): string[] {
  const filters = [
    `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0`,
    `apad=whole_dur=${spans.at(-1)![1]}`,
    `asetnsamples=${SAMPLE_RATE * SLICE}`,
    `aselect=${isKept(spans, 't')}`,
    `asetpts=PTS-${removedBefore(spans, 'T')}/TB`,
    `aresample=async=1:min_hard_comp=${SLICE}:first_pts=0`,
    'aformat=channel_layouts=mono|stereo',
  ];
  return ['-map', `0:${stream}`, '-af', filters.join(), '-c:a', 'aac', '-aac_coder', 'fast'];
}

/**
 * Writes spans that lie on cut points as one MP4. The picture is copied, and the sound encoded
 * again, because its frames never end where the picture's do. Both move up by the same amounts,
 * so they cannot drift apart. Metadata, such as where the video was shot, is left behind.
 */
export async function join(
  ffmpeg: string,
  video: ProbedVideo,
  spans: VideoSpan[],
  output: string,
): Promise<void> {
  await run(ffmpeg, [
    ...video.input.args,
    ...pictureArgs(spans),
    ...(video.sound ? soundArgs(spans, video.sound.stream) : []),
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'],
    ...['-f', 'mp4', '-y', `file:${output}`],
  ]);
}
