import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { emailSchema, venueKindSchema } from '@hanekumi/shared';
import { connectDatabase, type Database } from '../db/connection';
import { migrateDatabase } from '../db/migrate';
import { createLogger } from '../logger';
import type { FileProblem } from '../modules/imports/FileProblem';
import { MAX_FILE_BYTES } from '../modules/imports/fileLimits';
import { readTableFile } from '../modules/imports/readTableFile';
import { grantOperator, revokeOperator } from '../modules/operators/operators.service';
import { addVenues, countNewVenues } from '../modules/venues/venueEditing.service';
import { venueFile } from '../modules/venues/venueFile';
import { readSomeSettings, settingsSchema } from '../settings';

const USAGE = `Usage: npm run admin -- COMMAND

  grant-operator EMAIL    Let this address sign in to the console at /admin
  revoke-operator EMAIL   Take that right away
  import-venues FILE      Add the venues in a CSV or xlsx file
    --kind KIND           For rows that state none: practice (default), tournament or shop
    --dry-run             Print the rows as JSON and save nothing; needs no database`;

const options = {
  kind: { type: 'string', default: 'practice' },
  'dry-run': { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
} as const;

async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const settings = readSomeSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const db = connectDatabase(settings.DATABASE_URL, createLogger());
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
}

function readEmail(typed: string): string {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new Error(`${typed} is not an e-mail address.`);
  return email;
}

async function grant(email: string): Promise<string> {
  await withDatabase((db) => grantOperator(db, email));
  return `${email} can now sign in at /admin.`;
}

async function revoke(email: string): Promise<string> {
  const wasOperator = await withDatabase((db) => revokeOperator(db, email));
  if (!wasOperator) throw new Error(`${email} is not an operator.`);
  return `${email} is no longer an operator.`;
}

function describeProblem({ location: { sheet, row }, message }: FileProblem): string {
  return row ? `${sheet ? `Sheet ${sheet}, row` : 'Row'} ${row}: ${message}` : message;
}

async function importVenues(path: string, typedKind: string, isDryRun: boolean): Promise<string> {
  const { data: kind } = venueKindSchema.safeParse(typedKind);
  if (!kind) throw new Error('--kind must be practice, tournament or shop.');

  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  const reading = await readTableFile({ name: path, bytes }, venueFile({ kind }));
  const { items, problems, skippedSheets } = reading;
  if (problems.length > 0) {
    throw new Error(['Nothing was imported.', ...problems.map(describeProblem)].join('\n'));
  }
  for (const sheet of skippedSheets)
    console.warn(`Left out sheet ${sheet}: it lacks the headings.`);
  if (isDryRun) return JSON.stringify(items, null, 2);

  return withDatabase(async (db) => {
    const added = await countNewVenues(db, items);
    await addVenues(db, items);
    return `Rows read: ${items.length}. New venues: ${added}.`;
  });
}

async function run(): Promise<string> {
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  const [command, argument, extra] = positionals;
  if (values.help) return USAGE;
  if (!argument || extra) throw new Error(USAGE);
  if (command === 'grant-operator') return grant(readEmail(argument));
  if (command === 'revoke-operator') return revoke(readEmail(argument));
  if (command === 'import-venues') return importVenues(argument, values.kind, values['dry-run']);
  throw new Error(USAGE);
}

run().then(console.log, ({ message, code }: NodeJS.ErrnoException) => {
  // A refused connection to a host with two addresses has a code and no message.
  console.error(message || `PostgreSQL cannot be reached at DATABASE_URL (${code}).`);
  process.exitCode = 1;
});
