import type { Upload, UploadOptions } from 'tus-js-client';

export interface PickedVideo {
  name: string;
  /** 0 if the device cannot tell. */
  durationSec: number;
  sizeBytes: number;
  /** Creates a tus upload of the file, with this platform's file reader and HTTP stack. */
  createUpload: (options: UploadOptions) => Upload;
  /** Frees what the picker made. The user's own video is never touched. */
  release: () => void;
}
