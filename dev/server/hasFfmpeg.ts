import { spawnSync } from 'node:child_process';

export const hasFfmpeg = (): boolean =>
  spawnSync(process.env.FFMPEG_PATH || 'ffmpeg', ['-version']).status === 0;
