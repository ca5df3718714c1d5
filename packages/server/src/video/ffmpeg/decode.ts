import type { Readable } from 'node:stream';
import { HIT_BAND_HZ, loudness, SOUND_RATE, SOUND_STEP } from '../detect/hits';
import { MOTION_RATE, type Movement, movementAt } from '../detect/movement';
import type { Signals } from '../detect/rallies';
import type { Frame } from '../detect/shift';
import { type ProgressListener, UnusableVideo } from '../videoCutter';
import type { ProbedVideo } from './probe';
import { type PipeReader, run } from './run';
import { buildToneMapFilters } from './toneMap';

type Size = Pick<Frame, 'width' | 'height'>;

const GREY_PIXELS = 320 * 180;
const WORKING_COPY_PIXELS = 1280 * 720;
const MAX_FRAME_RATE = 60;
/** The share of the picture that has to decode. */
const READABLE = 0.9;

/** The video's shape with at most that many pixels, and the even sides that H.264 needs. */
function shrink({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  const even = (side: number): number => 2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/**
 * Deblocking is up to a fifth of decoding. Downscaling smooths block edges anyway, and frequent
 * keyframes stop the error from accumulating. A copyable video is decoded only for detection.
 */
function canSkipDeblocking({ copyable, width, height, cutPoints }: ProbedVideo): boolean {
  return copyable || (width * height >= 2 * WORKING_COPY_PIXELS && !cutPoints.isSparse);
}

function decoderArgs(video: ProbedVideo): (string | number)[] {
  // Threads block on each other's reference frames, so even two cores need eight to stay busy.
  // Each holds frames of its own, which at 4K is most of a job's memory.
  const threadCount = video.width * video.height > 1920 * 1440 ? 2 : 8;
  return [
    ...['-threads', threadCount],
    ...(canSkipDeblocking(video) ? ['-skip_loop_filter', 'all'] : []),
  ];
}

const greyOutput = ({ width, height }: Size): string[] => [
  ...['-map', '0:V:0', '-vf'],
  `fps=${MOTION_RATE}:start_time=0,scale=${width}:${height}:flags=area,format=gray`,
  ...['-f', 'rawvideo', 'pipe:1'],
];

const soundOutput = (stream: number): string[] => [
  ...['-map', `0:${stream}`, '-af'],
  `aresample=${SOUND_RATE}:async=1:first_pts=0,aformat=flt:channel_layouts=mono,` +
    `highpass=${HIT_BAND_HZ},highpass=${HIT_BAND_HZ}`,
  ...['-f', 'f32le', 'pipe:3'],
];

/** The whole video at 720p with two keyframes a second, so that every export is only a copy. */
function workingCopyOutput(video: ProbedVideo, file: string): string[] {
  const { sound, frameRate, hdrTransfer } = video;
  const { width, height } = shrink(video, WORKING_COPY_PIXELS);
  const filters = [
    ...(Math.round(frameRate) > MAX_FRAME_RATE ? [`fps=${MAX_FRAME_RATE}`] : []),
    `scale=${width}:${height}:flags=bilinear:out_range=tv`,
    ...(hdrTransfer ? buildToneMapFilters(hdrTransfer) : []),
    'format=yuv420p',
  ];
  return [
    ...['-map', '0:V:0', '-vf', filters.join()],
    // A constant quantiser, unlike CRF, needs no lookahead pass over each frame.
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-qp', '24', '-bf', '0', '-threads', '3'],
    // The preset disables these two, which cost little time and improve size and quality most.
    ...['-coder', 'cabac', '-deblock', '0:0'],
    ...['-force_key_frames', 'expr:gte(t,n_forced/2)'],
    ...['-fps_mode', 'vfr', '-enc_time_base:v', '1:90000'],
    ...(sound ? ['-map', `0:${sound.stream}`, '-c:a', sound.codec === 'aac' ? 'copy' : 'aac'] : []),
    ...['-map_metadata', '-1', '-f', 'mp4', '-y', `file:${file}`],
  ];
}

async function* blocksOf(pipe: Readable, size: number): AsyncGenerator<Buffer> {
  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of pipe as AsyncIterable<Buffer>) {
    rest = Buffer.concat([rest, chunk]);
    for (; rest.length >= size; rest = rest.subarray(size)) yield rest.subarray(0, size);
  }
}

/**
 * Decodes the video once. Picture and sound stream past as small frames, of which only a few
 * figures are kept, and the same pass writes the working copy of a video that needs one.
 */
export async function decode(
  ffmpeg: string,
  video: ProbedVideo,
  workingCopy: string,
  onProgress?: ProgressListener,
): Promise<Signals> {
  const size = shrink(video, GREY_PIXELS);
  const frameCount = video.durationSec * MOTION_RATE;
  const movements: Movement[] = [];
  const levels: number[] = [];

  const readPicture: PipeReader = async (pipe) => {
    let recent: Frame[] = [];
    for await (const pixels of blocksOf(pipe, size.width * size.height)) {
      const next = { ...size, pixels };
      const [frame, previous] = recent;
      if (frame) movements.push(movementAt(previous ?? frame, frame, next));
      recent = frame ? [next, frame] : [next];
      onProgress?.(Math.min(1, movements.length / frameCount));
    }
  };
  const readSound: PipeReader = async (pipe) => {
    const bytes = SOUND_RATE * SOUND_STEP * Float32Array.BYTES_PER_ELEMENT;
    for await (const samples of blocksOf(pipe, bytes)) {
      if (levels.length * SOUND_STEP < video.durationSec) levels.push(loudness(samples));
    }
  };

  const args = [
    ...decoderArgs(video),
    ...video.input.args,
    ...greyOutput(size),
    ...(video.sound ? soundOutput(video.sound.stream) : []),
    ...(video.copyable ? [] : workingCopyOutput(video, workingCopy)),
  ];
  await run(ffmpeg, ['-filter_threads', 1, ...args], readPicture, readSound);
  if (movements.length + 2 < frameCount * READABLE) throw new UnusableVideo('damaged');
  return { durationSec: video.durationSec, movements, levels };
}
