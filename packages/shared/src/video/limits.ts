export const VIDEO_LIMITS = {
  seconds: 600,
  bytes: 4 * 1024 ** 3,
  /** Cinema 4K, the largest picture that phones record by default. */
  pixels: 4096 * 2304,
  jobsPerMonth: 10,
  attemptsPerDay: 20,
  exportsPerDay: 20,
  keptDays: 30,
  spans: 300,
} as const;

/** A recording stopped at 10:00 runs a few frames over, so length counts in whole seconds. */
export const isVideoTooLong = (seconds: number): boolean =>
  Math.round(seconds) > VIDEO_LIMITS.seconds;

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
