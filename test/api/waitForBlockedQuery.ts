import { setTimeout } from 'node:timers/promises';

const BLOCKED_QUERIES = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once `queryCount` queries in the database of `server` are waiting for a lock. */
export async function waitForBlockedQuery(server, queryCount = 1) {
  while ((await server.query(BLOCKED_QUERIES)).length < queryCount) await setTimeout(10);
}
