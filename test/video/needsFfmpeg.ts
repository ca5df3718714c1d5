import { hasFfmpeg } from '@hanekumi/dev/server/hasFfmpeg';

/** In CI a missing ffmpeg is a failure, not a reason to skip. */
export const skipVideoTests = !process.env.CI && !hasFfmpeg();

// Jest discards the console output of a suite whose tests are all skipped.
if (skipVideoTests) process.stderr.write('ffmpeg was not found; skipping the video tests.\n');
