import { ApiError, type RateLimit } from '@hanekumi/shared';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, PooledDatabase } from '../../db/connection';
import { hashToken } from '../../utils/secrets';
import { rateLimits } from './limits.tables';

/** Counts one call under `key`, across all servers. Call it outside a transaction. */
export async function spendLimit(db: PooledDatabase, key: string, limit: RateLimit): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit.calls,
    duration: limit.seconds,
  });
  try {
    await limiter.consume(hashToken(key));
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes ? new ApiError('rate_limited') : outcome;
  }
}

export async function deleteExpiredLimits(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
