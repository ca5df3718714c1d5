import { sql } from 'drizzle-orm';
import type { Database } from './connection';

/** Locks `key` until `tx` ends. Use it where the row to lock may not exist yet. */
export async function acquireAdvisoryLock(tx: Database, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
