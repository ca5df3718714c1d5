import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import type { Dependencies } from '../dependencies';
import { loggable } from '../logger';

const LOCK_TIMEOUT_SECONDS = 120;
const CHECK_INTERVAL_MS = 30_000;

/**
 * graphile-worker unlocks by worker pool, not by job. A pool is therefore unlocked only when its
 * newest lock is older than `timeoutSeconds`, which spares the jobs that it has just started.
 */
export async function unlockAbandonedJobs(db: Database, timeoutSeconds: number): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_by is not null
      group by locked_by having max(locked_at) < now() - make_interval(secs => ${timeoutSeconds})
    ))`);
}

/**
 * Releases jobs whose worker was killed, or could not save their outcome, which graphile-worker
 * would keep locked for four hours. It is a timer, because a job would always hold a new lock in
 * its own pool. Returns the function that stops it.
 */
export function startJobRecovery({ db, logger }: Dependencies): () => void {
  const timer = setInterval(() => {
    unlockAbandonedJobs(db, LOCK_TIMEOUT_SECONDS).catch((error: unknown) =>
      logger.warn('Abandoned jobs were not unlocked', loggable(error)),
    );
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
