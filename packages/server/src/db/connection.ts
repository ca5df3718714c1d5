import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'winston';
import { loggable } from '../logger';

export const POOL_SIZE = 16;

/** The pool or a transaction: a service that takes this can join its caller's transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = Database & { $client: Pool };

export function connectDatabase(url: string, logger: Logger): PooledDatabase {
  const pool = new Pool({ connectionString: url, max: POOL_SIZE, connectionTimeoutMillis: 10_000 });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logLoss = (error: Error): unknown =>
    logger.warn('Database connection lost', loggable(error));
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));
  return drizzle({ client: pool, casing: 'snake_case' });
}
