import { spawn, type ChildProcess } from 'node:child_process';
import { apiUrl, APP_PORT } from './addresses';
import { connectionAdvice } from './database/connectionAdvice';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database/localServer';
import { startDevServer } from './server/devServer';

function fail(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

function startBundler(): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(APP_PORT)],
    {
      cwd: __dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        SERVER_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}

async function main(): Promise<void> {
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error) =>
    fail(connectionAdvice(error, databaseUrl)),
  );
  await startDevServer(databaseUrl).catch((error: Error & { code?: string; port?: number }) => {
    if (error.code !== 'EADDRINUSE') throw error;
    fail(`Port ${error.port} is taken: stop the program that is using it.`);
  });

  const bundler = startBundler().on('exit', (code) => process.exit(code));
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}

void main();
