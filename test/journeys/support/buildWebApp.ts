import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT = path.join(__dirname, '../..');
export const WEB_DIR = path.join(PROJECT, 'dist');

/** Exports the browser build from the journeys' entry point, which hands in the recorders. */
export default function buildWebApp() {
  if (process.env.SKIP_WEB_BUILD) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PROJECT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, SERVER_URL: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
