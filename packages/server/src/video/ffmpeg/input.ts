import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { UnusableVideo } from '../videoCutter';

/** ffmpeg's names for its readers of MP4 or MOV, and of WebM. */
type Container = 'mov' | 'matroska';

export interface VideoInput {
  container: Container;
  args: string[];
}

const FIRST_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
const WEBM_MAGIC = '1a45dfa3';

async function containerOf(file: string): Promise<Container> {
  const head = await buffer(createReadStream(file, { end: 7 }));
  if (FIRST_BOXES.includes(head.toString('latin1', 4))) return 'mov';
  if (head.toString('hex', 0, 4) === WEBM_MAGIC) return 'matroska';
  throw new UnusableVideo('not_video');
}

/**
 * Left to guess, ffmpeg would take an upload for a playlist and open whatever that names, so it
 * is told the format and allowed nothing but the one file.
 */
export async function openInput(file: string): Promise<VideoInput> {
  const container = await containerOf(file);
  return {
    container,
    args: ['-protocol_whitelist', 'file', '-f', container, '-i', `file:${file}`],
  };
}
