import { sql } from 'drizzle-orm';
import type { JobHelpers } from 'graphile-worker';
import type { z } from 'zod';
import type { Database } from '../db/connection';
import { prepared } from '../db/queries';
import type { Dependencies } from '../dependencies';

export interface JobKind<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A cron pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** A CPU-bound job: it runs in a separate worker pool, one at a time. */
  heavy?: boolean;
  run(dependencies: Dependencies, payload: unknown, helpers: JobHelpers): Promise<void>;
}

/** A job that throws is retried with back-off, so running it twice must be harmless. */
export function handleJob<Payload>(
  kind: JobKind<Payload>,
  run: (dependencies: Dependencies, payload: Payload, helpers: JobHelpers) => Promise<void>,
): JobHandler {
  return {
    name: kind.name,
    run: (dependencies, payload, helpers) =>
      run(dependencies, kind.payload.parse(payload), helpers),
  };
}

interface JobOptions {
  runAt?: Date | string;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** With `preserve_run_at`, the replacement keeps the waiting job's `runAt`. */
  keyMode?: 'replace' | 'preserve_run_at';
  maxAttempts?: number;
}

const insertJob = prepared('insert_job', (db) =>
  db.select({ id: sql`id` }).from(sql`graphile_worker.add_job(
    ${sql.placeholder('name')}, ${sql.placeholder('payload')}::json,
    run_at => ${sql.placeholder('runAt')}, max_attempts => ${sql.placeholder('maxAttempts')},
    job_key => ${sql.placeholder('key')}, job_key_mode => ${sql.placeholder('keyMode')})`),
);

/** Queues a job. Inside a transaction, the job is rolled back with it. */
export async function addJob<Payload>(
  db: Database,
  kind: JobKind<Payload>,
  payload: Payload,
  { runAt, key, keyMode = 'replace', maxAttempts }: JobOptions = {},
): Promise<void> {
  const job = { name: kind.name, payload: JSON.stringify(payload) };
  await insertJob(db).execute({ ...job, runAt, key, keyMode, maxAttempts });
}
