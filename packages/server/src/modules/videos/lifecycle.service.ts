import { VIDEO_LIMITS, type VideoFailure } from '@hanekumi/shared';
import { and, eq, gte, inArray, isNotNull, lt, ne, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import type { Dependencies } from '../../dependencies';
import { addJob } from '../../jobs/job';
import { notify } from '../notifications/notifications.service';
import { refundQuota } from './quota.service';
import { cutVideo, removeVideoFiles } from './videoJobKinds';
import { type VideoJobRow, videoJobs } from './videos.tables';

/*
 * Each step here is one conditional statement, with its consequences in the same transaction.
 * Whoever loses a race changes no row, so nothing is queued, refunded or announced twice.
 */

const MAX_RUNS = 3;

export const keptUntil = sql<string>`now() + make_interval(days => ${VIDEO_LIMITS.keptDays})`;
const uploading = eq(videoJobs.status, 'uploading');
const underWay = inArray(videoJobs.status, ['uploading', 'queued', 'processing']);

export async function enqueue(
  tx: Database,
  which: SQL,
  changes: PgUpdateSetSource<typeof videoJobs> = {},
): Promise<VideoJobRow[]> {
  const jobs = await tx
    .update(videoJobs)
    .set({ ...changes, status: 'queued', progress: 0, runId: null })
    .where(which)
    .returning();
  for (const { id } of jobs) await addJob(tx, cutVideo, { videoJobId: id });
  return jobs;
}

export async function finishUpload(db: Database, id: string): Promise<void> {
  await db.transaction((tx) =>
    enqueue(tx, and(eq(videoJobs.id, id), uploading)!, { expiresAt: keptUntil }),
  );
}

export async function failJobs(db: Database, which: SQL, failure: VideoFailure): Promise<void> {
  const ended = { failure, runId: null, correction: null };
  await db.transaction(async (tx) => {
    // A correction that fails leaves the cut that was paid for as it was.
    await tx
      .update(videoJobs)
      .set({ ...ended, status: 'done' })
      .where(and(which, underWay, isNotNull(videoJobs.cut)));
    const failed = await tx
      .update(videoJobs)
      .set({ ...ended, status: 'failed', expiresAt: keptUntil })
      .where(and(which, underWay))
      .returning();
    for (const job of failed) {
      await refundQuota(tx, job);
      await addJob(tx, removeVideoFiles, { videoJobId: job.id });
      await notify(tx, [job.userId], { kind: 'video_failed', videoJobId: job.id });
    }
  });
}

/** For runs that broke off through no fault of the video. */
export async function retryJobs(db: Database, which: SQL): Promise<void> {
  await db.transaction(async (tx) => {
    await failJobs(tx, and(which, gte(videoJobs.runs, MAX_RUNS))!, 'server_fault');
    await enqueue(tx, which);
  });
}

export function deleteJobs(db: Database, which: SQL): Promise<VideoJobRow[]> {
  return db.transaction(async (tx) => {
    const jobs = await tx.delete(videoJobs).where(which).returning();
    for (const job of jobs) {
      if (!job.cut && job.status !== 'failed') await refundQuota(tx, job);
      await addJob(tx, removeVideoFiles, { videoJobId: job.id });
    }
    return jobs;
  });
}

export async function removeFiles({ db, mediaStore }: Dependencies, id: string): Promise<void> {
  // A repeated request can bring a cancelled job's id back.
  const inUse = await db.$count(
    videoJobs,
    and(eq(videoJobs.id, id), ne(videoJobs.status, 'failed')),
  );
  if (!inUse) await mediaStore.remove(id);
}

/** Requeues the runs whose heartbeat has stopped, and ends the jobs that have expired. */
export async function sweepJobs(db: Database): Promise<void> {
  const silent = lt(videoJobs.heardAt, sql`now() - interval '30 seconds'`);
  const expired = lt(videoJobs.expiresAt, now);
  await retryJobs(db, and(eq(videoJobs.status, 'processing'), silent)!);
  await failJobs(db, and(uploading, expired)!, 'abandoned');
  await deleteJobs(db, and(ne(videoJobs.status, 'uploading'), expired)!);
}
