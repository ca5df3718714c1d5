import type { VideoFailure, VideoSpan } from '@hanekumi/shared';

interface VideoAnalysis {
  durationSec: number;
  rallies: VideoSpan[];
  /** The file to export from: the source, or the working copy if one had to be made. */
  master: string;
}

/** Hears how much is done, from 0 to 1. If it throws, the work stops. */
export type ProgressListener = (fraction: number) => void;

/** Every argument that names a file is a local path. */
export interface VideoCutter {
  /** Finds the rallies. Writes `workingCopy` only if the source cannot be cut as it is. */
  analyse(
    source: string,
    workingCopy: string,
    onProgress?: ProgressListener,
  ): Promise<VideoAnalysis>;
  /** Joins the spans into one MP4, and answers where the cuts really fell. */
  export(master: string, spans: VideoSpan[], output: string): Promise<VideoSpan[]>;
  /** Saves the video's first frame as a small JPEG. */
  poster(video: string, output: string): Promise<void>;
}

const EXPLANATIONS = {
  not_video: 'This is not an MP4, MOV or WebM video.',
  damaged: 'The video is damaged or incomplete.',
  too_long: 'The video is longer than 10 minutes.',
  too_detailed: 'The picture is larger than 4K.',
  no_rallies: 'No rallies were found.',
  timed_out: 'The video took too long to process.',
} satisfies Partial<Record<VideoFailure, string>>;

/** The video itself is the problem, so trying again cannot help. */
export class UnusableVideo extends Error {
  constructor(
    readonly reason: keyof typeof EXPLANATIONS,
    options?: ErrorOptions,
  ) {
    super(EXPLANATIONS[reason], options);
  }
}
