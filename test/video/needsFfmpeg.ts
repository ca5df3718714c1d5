import { hasFfmpeg } from '@hanekumi/dev/server/hasFfmpeg';

/** In CI a missing ffmpeg is a failure, not a reason to skip. */
export const skipVideoTests = !process.env.CI && !hasFfmpeg();

if (skipVideoTests) console.warn('ffmpeg was not found, so the tests that cut videos are skipped.');
