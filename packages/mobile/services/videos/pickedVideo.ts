import type { UploadOptions } from 'tus-js-client';

export interface PickedVideo {
  name: string;
  /** 0 if the device cannot tell. */
  durationSec: number;
  sizeBytes: number;
  file: Blob;
  /** How tus reads and sends the file on this platform. */
  transport: Pick<UploadOptions, 'fileReader' | 'httpStack'>;
  /** Frees what the picker made. The user's own video is never touched. */
  release: () => void;
}
