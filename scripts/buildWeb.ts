import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { exportWebApp } from './web/exportWebApp';

/** Writes a .br and a .gz beside each large file, so that the server need not compress it. */
function precompressFiles(directory: string): void {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const filePath = path.join(directory, fileName);
    const content = readFileSync(filePath);
    writeFileSync(`${filePath}.br`, brotliCompressSync(content));
    writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function buildWeb(): Promise<void> {
  console.log('Exporting the browser build…');
  const outputDirectory = await exportWebApp('packages/mobile');
  precompressFiles(outputDirectory);
  console.log(`Wrote ${outputDirectory}`);
}

void buildWeb();
