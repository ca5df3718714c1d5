import { ApiError, type NewVideoJob, VIDEO_LIMITS, videoRefusal } from '@hanekumi/shared';
import { addHours } from 'date-fns/addHours';
import { and, desc, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { deleteJobs, enqueue } from './lifecycle.service';
import { chargeQuota, quotaMonth } from './quota.service';
import { type VideoJobRow, videoJobs } from './videos.tables';

const LISTED_JOBS = 100;

const owned = (userId: string | Placeholder, id: string | Placeholder): SQL =>
  and(eq(videoJobs.id, id), eq(videoJobs.userId, userId))!;

const jobsQuery = prepared('video_jobs', (db) =>
  db
    .select()
    .from(videoJobs)
    .where(eq(videoJobs.userId, sql.placeholder('userId')))
    .orderBy(desc(videoJobs.createdAt))
    .limit(LISTED_JOBS),
);

export const listJobs = (db: Database, userId: string): Promise<VideoJobRow[]> =>
  jobsQuery(db).execute({ userId });

const jobQuery = prepared('video_job', (db) =>
  db
    .select()
    .from(videoJobs)
    .where(owned(sql.placeholder('userId'), sql.placeholder('id'))),
);

export async function getJob(db: Database, userId: string, id: string): Promise<VideoJobRow> {
  return firstRow(await jobQuery(db).execute({ userId, id }));
}

/** Reserves quota and opens the upload. A repeated request gets the same job, at no charge. */
export async function createJob(
  { db, mediaStore }: Dependencies,
  userId: string,
  video: NewVideoJob,
): Promise<VideoJobRow> {
  const refusal = videoRefusal(video);
  if (refusal) throw new ApiError(refusal);
  const expiresAt = addHours(new Date(), VIDEO_LIMITS.uploadHours).toISOString();
  return db.transaction(async (tx) => {
    const [job] = await tx
      .insert(videoJobs)
      .values({ ...video, userId, quotaMonth: quotaMonth(), expiresAt })
      .onConflictDoNothing()
      .returning();
    if (!job) return getJob(tx, userId, video.id);
    await chargeQuota(tx, job);
    if (job.sizeBytes > (await mediaStore.getFreeBytes())) throw new ApiError('storage_full');
    await mediaStore.openUpload(job.id, job.sizeBytes);
    return job;
  });
}

export function correctJob(
  db: Database,
  userId: string,
  id: string,
  keep: boolean[],
): Promise<VideoJobRow> {
  return db.transaction(async (tx) => {
    const { status, cut } = firstRow(
      await tx.select().from(videoJobs).where(owned(userId, id)).for('update'),
    );
    if (status !== 'done' || !cut) throw new ApiError('video_not_ready');
    if (keep.length !== cut.pieces.length) {
      throw new ApiError('invalid_input', { fields: { keep: 'Needs one entry for each piece' } });
    }
    if (!keep.includes(true)) throw new ApiError('video_nothing_kept');
    const correction = cut.pieces.map((piece, i) => ({ ...piece, kept: keep[i]! }));
    return firstRow(await enqueue(tx, owned(userId, id), { correction, runs: 0, failure: null }));
  });
}

/** Also cancels a job that is under way. */
export async function deleteJob(db: Database, userId: string, id: string): Promise<void> {
  firstRow(await deleteJobs(db, owned(userId, id)));
}
