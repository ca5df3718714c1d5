import { readdir, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { Upload } from '@tus/server';

/** The uploaded file's name in its job's folder. */
export const SOURCE = 'source';

export const uploadIdOf = (jobId: string): string => `${jobId}/${SOURCE}`;

/** A folder for each job, which every server and worker can reach. */
export interface MediaStore {
  uploads: FileStore;
  pathOf(jobId: string, file?: string): string;
  getFreeBytes(): Promise<number>;
  openUpload(jobId: string, sizeBytes: number): Promise<unknown>;
  list(jobId: string): Promise<string[]>;
  /** Without `file`, the whole folder. */
  remove(jobId: string, file?: string): Promise<void>;
}

export function createMediaStore(mediaDir: string): MediaStore {
  const directory = path.resolve(mediaDir, 'videos');
  const uploads = new FileStore({ directory });
  const pathOf = (jobId: string, file = ''): string => path.join(directory, jobId, file);
  return {
    uploads,
    pathOf,
    async getFreeBytes() {
      const { bavail: freeBlockCount, bsize: blockSize } = await statfs(directory);
      return freeBlockCount * blockSize;
    },
    openUpload: (jobId, size) =>
      uploads.create(new Upload({ id: uploadIdOf(jobId), size, offset: 0 })),
    list: (jobId) => readdir(pathOf(jobId)),
    remove: (jobId, file) => rm(pathOf(jobId, file), { recursive: true, force: true }),
  };
}
