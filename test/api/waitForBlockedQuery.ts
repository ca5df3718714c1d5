import { setTimeout } from 'node:timers/promises';

const BLOCKED_QUERIES = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once a query in the database of `server` is waiting for a lock. */
export async function waitForBlockedQuery(server) {
  while ((await server.query(BLOCKED_QUERIES)).length === 0) await setTimeout(10);
}
