import { is } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { PgTransaction, type PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'winston';
import { loggable } from '../logger';

export const POOL_SIZE = 16;

/** The pool or a transaction: a service that takes this can join its caller's transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = Database & { $client: Pool };

const casing = 'snake_case';
const databasesByClient = new WeakMap<PoolClient, Database>();
const connectionsByTransaction = new WeakMap<Database, Database>();

/** The connection that a transaction runs on, which outlives it. For the pool, the pool. */
export function getConnection(db: Database): Database {
  return connectionsByTransaction.get(db) ?? db;
}

/** Joins `db` if it is a transaction, where `db.transaction` would spend two queries on a savepoint. */
export function runInTransaction<Result>(
  db: Database,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return is(db, PgTransaction) ? work(db) : db.transaction(work);
}

/**
 * Drizzle's `transaction` on a pool never releases the client when `begin` fails, so each restart
 * of PostgreSQL could shrink the pool for good. This one checks the client out and in itself.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  return async (work, config) => {
    const client = await pool.connect();
    const connection = databasesByClient.get(client) ?? drizzle({ client, casing });
    databasesByClient.set(client, connection);
    try {
      return await connection.transaction((tx) => {
        connectionsByTransaction.set(tx, connection);
        return work(tx);
      }, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(url: string, logger: Logger): PooledDatabase {
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    // Detects a database host that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logLoss = (error: Error): unknown =>
    logger.warn('Database connection lost', loggable(error));
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  const db = drizzle({ client: pool, casing });
  db.transaction = createTransactionRunner(pool);
  return db;
}
