import { text } from 'node:stream/consumers';
import { isVideoTooLong, VIDEO_LIMITS } from '@hanekumi/shared';
import { z } from 'zod';
import { UnusableVideo } from '../videoCutter';
import { type CutPoints, findCutPoints } from './cutPoints';
import { openInput, type VideoInput } from './input';
import { readPackets } from './packets';
import { run } from './run';
import { HDR_TRANSFERS, type HdrTransfer } from './toneMap';

export interface ProbedVideo {
  input: VideoInput;
  durationSec: number;
  /** As the picture is shown, after the phone's rotation. */
  width: number;
  height: number;
  frameRate: number;
  /** Null for an SDR video. */
  hdrTransfer: HdrTransfer | null;
  sound: { stream: number; codec: string } | null;
  cutPoints: CutPoints;
  /** False if the picture must be encoded again before it can be cut. */
  copyable: boolean;
}

const stream = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().default(''),
  pix_fmt: z.string().default(''),
  color_transfer: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  duration: z.coerce.number().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});

const header = z.object({
  streams: z.array(stream),
  format: z.object({
    start_time: z.coerce.number().default(0),
    duration: z.coerce.number().default(0),
  }),
});

/** How far the picture may end before the length that the header states. */
const MISSING_SECONDS = 1;
/** Pixel formats of H.264 that every phone plays. */
const PLAYABLE = ['yuv420p', 'yuvj420p'];

async function readHeader(ffprobe: string, input: VideoInput): Promise<z.infer<typeof header>> {
  let json = '';
  const args = ['-show_streams', '-show_format', '-of', 'json', ...input.args];
  await run(ffprobe, args, async (pipe) => {
    json = await text(pipe);
  });
  return header.parse(JSON.parse(json));
}

/** Measures a video by its frames, since a header can be missing or wrong, without decoding it. */
export async function probe(ffprobe: string, file: string): Promise<ProbedVideo> {
  const input = await openInput(file);
  const { streams, format } = await readHeader(ffprobe, input);
  const known = streams.filter((s) => s.codec_name && !s.disposition.attached_pic);
  const picture = known.find((s) => s.codec_type === 'video');
  const sound = known.find((s) => s.codec_type === 'audio');
  if (!picture) throw new UnusableVideo('not_video');
  if (picture.width * picture.height > VIDEO_LIMITS.pixels) throw new UnusableVideo('too_detailed');

  const packets = await readPackets(ffprobe, input, format.start_time);
  const durationSec = packets.reduce((end, p) => Math.max(end, p.time + p.duration), 0);
  const missing = (picture.duration ?? format.duration - format.start_time) - durationSec;
  if (isVideoTooLong(durationSec)) throw new UnusableVideo('too_long');
  if (missing > MISSING_SECONDS || packets.length === 0) throw new UnusableVideo('damaged');
  if (packets.length === 1) throw new UnusableVideo('not_video');

  const cutPoints = findCutPoints(packets, durationSec);
  const sideways = picture.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const hdrTransfer = HDR_TRANSFERS.find((name) => name === picture.color_transfer) ?? null;
  const playable =
    !hdrTransfer &&
    input.container === 'mov' &&
    picture.codec_name === 'h264' &&
    PLAYABLE.includes(picture.pix_fmt);
  return {
    input,
    durationSec,
    width: sideways ? picture.height : picture.width,
    height: sideways ? picture.width : picture.height,
    frameRate: packets.length / durationSec,
    hdrTransfer,
    sound: sound ? { stream: sound.index, codec: sound.codec_name } : null,
    cutPoints,
    copyable: playable && !cutPoints.isSparse && !cutPoints.hasOpenGop,
  };
}
