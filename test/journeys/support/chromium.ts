import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the machine's own Chromium: `CHROMIUM_PATH`, or the first on PATH. */
export function chromiumOptions() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return {
    executablePath: process.env.CHROMIUM_PATH ?? candidates.find(existsSync),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
