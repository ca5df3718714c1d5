import { ApiError, type RateLimit } from '@hanekumi/shared';
import { getTableName, lt } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, PooledDatabase } from '../../db/connection';
import { hashToken } from '../../utils/secrets';
import { rateLimits } from './limits.tables';

/** The rate limit key of `ip`. An IPv6 client can use any address of its /64, so that is the key. */
export function getIpLimitKey(ip = ''): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress() ? ip : address.parts.slice(0, 4).join(':');
}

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
