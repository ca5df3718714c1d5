import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import type { PooledDatabase } from './connection';

const serverFolder = path.dirname(require.resolve('@hanekumi/server/package.json'));

/** Servers that start together take turns, under a lock that ends with its connection. */
export async function migrateDatabase({ $client: pool }: PooledDatabase): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('hanekumi migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: path.join(serverFolder, 'migrations') });
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
  } finally {
    client.release(true);
  }
}
