import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createApp } from '@hanekumi/server/src/app';
import type { Database } from '@hanekumi/server/src/db/connection';
import { migrateDatabase } from '@hanekumi/server/src/db/migrate';
import { startWorker } from '@hanekumi/server/src/jobs/runner';
import { API_PORT, apiUrl, appUrl, MAILBOX_PORT } from '../addresses';
import { SAMPLE_LOGINS } from '../sample/people';
import { loadSampleClub } from '../sample/sampleClub';
import { delayedCutter } from './delayedCutter';
import { hasFfmpeg } from './hasFfmpeg';
import { localDependencies } from './localDependencies';
import { startLocalIssuer } from './localIssuer';
import { createMailbox } from './mailbox';
import { formatMail, mailboxPage } from './mailboxPage';

const MEDIA_DIR = path.join(__dirname, '../.cache/media');
const FAKE_CUT_DELAY_MS = 5000;

async function isEmpty(db: Database): Promise<boolean> {
  const tables = await db.execute('select from pg_stat_user_tables');
  return tables.rowCount === 0;
}

function printAddresses(): void {
  const logins = Object.entries(SAMPLE_LOGINS).map(([role, email]) => `${email} (${role})`);
  console.log(`
Hanekumi is running. Ctrl-C stops it.

  App      ${appUrl}
  API      ${apiUrl}/api/v1/health
  Console  ${apiUrl}/admin
  Sign in  ${logins.join('\n           ')}
  Codes    arrive here, and at http://127.0.0.1:${MAILBOX_PORT}
`);
}

/** The API, the job worker and the mailbox, in one process. */
export async function startDevServer(databaseUrl: string): Promise<void> {
  await mkdir(MEDIA_DIR, { recursive: true });
  const mailbox = createMailbox((mail) => console.log(`\n${formatMail(mail)}\n`));
  const dependencies = localDependencies(
    { MEDIA_DIR, ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: apiUrl, APP_URL: appUrl },
    mailbox,
  );
  dependencies.identityProviders.push((await startLocalIssuer(SAMPLE_LOGINS.member)).provider);
  if (!hasFfmpeg()) {
    console.warn('ffmpeg was not found, so videos come back uncut. Install it or set FFMPEG_PATH.');
    dependencies.videoCutter = delayedCutter(FAKE_CUT_DELAY_MS);
  }
  // Taken first, so that a second `npm run dev` stops before it touches the database.
  await once(mailboxPage(mailbox).listen(MAILBOX_PORT, '127.0.0.1'), 'listening');

  const wasEmpty = await isEmpty(dependencies.db);
  await migrateDatabase(dependencies.db);
  if (wasEmpty) await loadSampleClub(dependencies);

  await once(createApp(dependencies).listen(API_PORT), 'listening');
  await startWorker(dependencies);
  printAddresses();
}
