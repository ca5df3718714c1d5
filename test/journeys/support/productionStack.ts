import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createThrowawayDatabase } from '@hanekumi/dev/database/throwawayDatabase';
import { expect } from '@playwright/test';
import { createSmtpServer } from '../../api/smtpServer';
import { WEB_DIR } from './buildWebApp';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function stopProcess(child) {
  child.kill();
  return once(child, 'exit');
}

/** Compiles and starts the production server and worker, with a real SMTP server on loopback. */
export async function startProductionStack() {
  execFileSync('npm', ['run', 'build:server'], { stdio: 'pipe' });
  const database = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hanekumi-media-'));
  const smtpServer = createSmtpServer();
  await smtpServer.start();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    PORT: String(port),
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.getUrl(),
    MAIL_FROM: 'hanekumi@example.com',
    MEDIA_DIR: mediaDirectory,
    WEB_DIR,
  };
  const processes = ['main', 'worker'].map((entryName) =>
    spawn(process.execPath, [`packages/server/dist/${entryName}.js`], {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  await expect(() => fetch(`${url}/api/v1/health`)).toPass({ timeout: 60_000 });

  return {
    url,
    smtpServer,
    async stop() {
      await Promise.all(processes.map(stopProcess));
      await smtpServer.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
