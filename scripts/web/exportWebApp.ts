import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { SERVER_PATH_PATTERN } from '@hanekumi/server/src/http/webApp';

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;

/** Exports an Expo project's browser build, with its service worker. Returns the output directory. */
export async function exportWebApp(
  projectDirectory: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });

  const outputDirectory = path.join(projectDirectory, 'dist');
  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**'],
    // The default ignores node_modules, which is part of the exported fonts' paths.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [SERVER_PATH_PATTERN],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(outputDirectory, 'service-worker.js'),
  });
  return outputDirectory;
}
