import { exportWebApp } from './web/exportWebApp';
import { precompressFiles } from './web/precompressFiles';

async function buildWeb(): Promise<void> {
  console.log('Exporting the browser build…');
  const outputDirectory = await exportWebApp('packages/mobile');
  precompressFiles(outputDirectory, 'br');
  precompressFiles(outputDirectory, 'gz');
  console.log(`Wrote ${outputDirectory}`);
}

void buildWeb();
