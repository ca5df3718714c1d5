import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { UnusableVideo } from '../videoCutter';

export type PipeReader = (pipe: Readable) => Promise<void>;

const TIME_LIMIT_MS = 30 * 60_000;
const LOG_TAIL = 2000;
const MACHINE_FAULT =
  /No space left|quota exceeded|Permission denied|Read-only|No such file|allocate memory|Option not found|Unknown encoder/i;

/** Runs ffmpeg or ffprobe to its end. The readers take `pipe:1` and `pipe:3`. */
export async function run(
  program: string,
  args: (string | number)[],
  ...readers: PipeReader[]
): Promise<void> {
  const deadline = AbortSignal.timeout(TIME_LIMIT_MS);
  const child = spawn(program, ['-v', 'error', ...args.map(String)], {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
    signal: deadline,
    killSignal: 'SIGKILL',
  });
  const pipes = [child.stdout, child.stdio[3]] as Readable[];
  let log = '';
  child.stderr?.on('data', (chunk: Buffer) => (log = (log + chunk.toString()).slice(-LOG_TAIL)));

  try {
    await Promise.all([once(child, 'close'), ...readers.map((read, i) => read(pipes[i]!))]);
  } catch (error) {
    child.kill('SIGKILL');
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new Error(`${program} was not found. Install ffmpeg, or set FFMPEG_PATH.`);
    }
    throw deadline.aborted ? new UnusableVideo('timed_out') : error;
  }

  if (child.exitCode === 0) return;
  const cause = new Error(`${program} ended with ${child.exitCode ?? child.signalCode}: ${log}`);
  if (child.signalCode || MACHINE_FAULT.test(log)) throw cause;
  throw new UnusableVideo('damaged', { cause });
}
