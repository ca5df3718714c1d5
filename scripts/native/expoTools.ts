import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export type Platform = 'ios' | 'android';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

export const EXPECTED_WIDGETS = ['MonthMatches', 'NextEvent', 'QuickActions', 'Restring'];

export const LINK_HOST = 'club.example';

/** Settings of the build under test. They override `packages/mobile/.env`. */
export const buildSettings = {
  SERVER_URL: `https://api.${LINK_HOST}`,
  APP_URL: `https://${LINK_HOST}`,
  ANDROID_MAPS_API_KEY: 'example-maps-key',
};

/** Runs an installed command without network access and returns its standard output. */
export async function runExpoTool(command: string[], cwd = MOBILE_DIRECTORY): Promise<string> {
  const env = { ...process.env, ...buildSettings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command], { cwd, env });
  return stdout;
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}
