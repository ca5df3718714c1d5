import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const compressors = { br: brotliCompressSync, gz: gzipSync };

/** Writes a compressed copy beside each large file, so that the server need not compress it. */
export function precompressFiles(directory: string, extension: keyof typeof compressors): void {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const filePath = path.join(directory, fileName);
    writeFileSync(`${filePath}.${extension}`, compressors[extension](readFileSync(filePath)));
  }
}
