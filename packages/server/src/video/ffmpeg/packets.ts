import { createInterface } from 'node:readline';
import { isVideoTooLong, VIDEO_LIMITS } from '@hanekumi/shared';
import { UnusableVideo } from '../videoCutter';
import type { VideoInput } from './input';
import { run } from './run';

/** One compressed frame. */
export interface Packet {
  /** When it is shown. Negative for a frame that was trimmed away on the phone. */
  time: number;
  duration: number;
  keyframe: boolean;
}

/** Above ten minutes of a phone's slow motion. */
const MAX_PACKETS = VIDEO_LIMITS.seconds * 250;

/** The picture's frames in the order they are stored, which is not the order they are shown. */
export async function readPackets(
  ffprobe: string,
  input: VideoInput,
  startTime: number,
): Promise<Packet[]> {
  const packets: Packet[] = [];
  const entries = 'packet=pts_time,duration_time,flags';
  const args = ['-select_streams', 'V:0', '-show_entries', entries, '-of', 'csv=p=0'];
  await run(ffprobe, [...args, ...input.args], async (pipe) => {
    for await (const line of createInterface(pipe)) {
      const [shownAt, duration, flags] = line.split(',');
      const time = Number(shownAt) - startTime;
      if (!flags || Number.isNaN(time)) continue;
      if (isVideoTooLong(time) || packets.length > MAX_PACKETS) throw new UnusableVideo('too_long');
      packets.push({ time, duration: Number(duration) || 0, keyframe: flags.startsWith('K') });
    }
  });
  return packets;
}
