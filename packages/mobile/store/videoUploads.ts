import { create } from 'zustand';

export interface VideoUpload {
  /** From 0 to 1. */
  progress: number;
  /** The connection broke, and quick retries did not mend it. */
  paused: boolean;
  resume: () => void;
  stop: () => void;
}

/** The uploads that this run of the app is sending, by job. They outlive their screen. */
export const useVideoUploads = create<Record<string, VideoUpload | undefined>>(() => ({}));
