import { siblingDatabaseUrl } from '@hanekumi/dev/database/localServer';
import { Client } from 'pg';

/**
 * Terminates and refuses all connections to the throwaway database of `server`, as a restart of
 * PostgreSQL would. Returns the function that accepts connections again.
 */
export async function startDatabaseOutage(server) {
  const [{ name }] = await server.query('select current_database() as name');
  const client = new Client(
    siblingDatabaseUrl(server.dependencies.settings.DATABASE_URL, 'postgres'),
  );
  await client.connect();
  await client.query(`alter database ${name} allow_connections false`);
  await client.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  return async () => {
    await client.query(`alter database ${name} allow_connections true`);
    await client.end();
  };
}
