import { allowConnections, refuseConnections } from '@hanekumi/dev/database/localServer';

/**
 * Terminates and refuses all connections to the throwaway database of `server`, as a restart of
 * PostgreSQL would. Returns the function that accepts connections again.
 */
export async function startDatabaseOutage(server) {
  const { DATABASE_URL } = server.dependencies.settings;
  await refuseConnections(DATABASE_URL);
  return () => allowConnections(DATABASE_URL);
}
