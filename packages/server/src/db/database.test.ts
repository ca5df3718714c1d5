import { createThrowawayDatabase } from '@hanekumi/dev/database/throwawayDatabase';
import { createLogger } from '../logger';
import { connectDatabase } from './connection';
import { migrateDatabase } from './migrate';
import { isTransientDatabaseError } from './transientErrors';

let database;
let db;
let otherDb;

beforeEach(async () => {
  database = await createThrowawayDatabase();
  db = connectDatabase(database.url, createLogger('error'));
  otherDb = connectDatabase(database.url, createLogger('error'));
});

afterEach(async () => {
  await Promise.all([db.$client.end(), otherDb.$client.end()]);
  await database.drop();
});

test('two servers that migrate at once apply each migration once', async () => {
  await Promise.all([migrateDatabase(db), migrateDatabase(otherDb)]);

  const { rows } = await db.execute(
    'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
  );
  expect(rows).toEqual([{ count: 1 }]);
});

test('every foreign key has an index, so that no deletion scans a table', async () => {
  await migrateDatabase(db);

  // senior_finals holds one row.
  const { rows } = await db.execute(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and conrelid <> 'senior_finals'::regclass
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(rows).toEqual([]);
});

test('a transaction whose connection is lost before `begin` releases its pool slot', async () => {
  db.$client.once('acquire', (client) => client.connection.stream.destroy());

  const error = await db.transaction(async () => {}).catch((reason) => reason);

  expect(isTransientDatabaseError(error)).toBe(true);
  expect(db.$client.totalCount).toBe(0);
});
