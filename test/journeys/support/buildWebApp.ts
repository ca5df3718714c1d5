import { cpSync } from 'node:fs';
import path from 'node:path';
import { exportWebApp } from '../../../scripts/web/exportWebApp';
import { precompressFiles } from '../../../scripts/web/precompressFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/public');
export const WEB_DIR = path.join(PROJECT_DIRECTORY, 'dist');

/** Exports the browser build from the journeys' entry point, which injects the recorders. */
export default async function buildWebApp() {
  if (process.env.SKIP_WEB_BUILD) return;
  // Expo reads static files only from inside the project that it exports.
  cpSync(path.join(PROJECT_DIRECTORY, '../packages/mobile/public'), PUBLIC_DIRECTORY, {
    recursive: true,
  });
  await exportWebApp(PROJECT_DIRECTORY, {
    SERVER_URL: undefined,
    EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
  });
  precompressFiles(WEB_DIR, 'gz');
}
