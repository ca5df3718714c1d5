export const VIDEO_LIMITS = {
  seconds: 600,
  bytes: 4 * 1024 ** 3,
  /** Cinema 4K, the largest picture that phones record by default. */
  pixels: 4096 * 2304,
  jobsPerMonth: 10,
  attemptsPerDay: 30,
  exportsPerDay: 20,
  uploadHours: 24,
  keptDays: 30,
  pieces: 1000,
} as const;

/** A recording stopped at 10:00 runs a few frames over, so length counts in whole seconds. */
export const isVideoTooLong = (seconds: number): boolean =>
  Math.round(seconds) > VIDEO_LIMITS.seconds;

/** The error code for a video that is refused before its upload, if it is. */
export function videoRefusal(video: {
  durationSec: number;
  sizeBytes: number;
}): 'video_too_long' | 'video_too_large' | null {
  if (isVideoTooLong(video.durationSec)) return 'video_too_long';
  return video.sizeBytes > VIDEO_LIMITS.bytes ? 'video_too_large' : null;
}

export const VIDEO_FAILURES = [
  'not_video',
  'damaged',
  'too_long',
  'too_detailed',
  'no_rallies',
  'timed_out',
  'abandoned',
  'server_fault',
] as const;

export type VideoFailure = (typeof VIDEO_FAILURES)[number];
