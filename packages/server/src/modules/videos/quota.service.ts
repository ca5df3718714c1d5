import { TZDate } from '@date-fns/tz';
import { ApiError, VIDEO_LIMITS, type VideoQuota } from '@hanekumi/shared';
import { lightFormat } from 'date-fns/lightFormat';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { type VideoJobRow, videoQuotas } from './videos.tables';

export const quotaMonth = (): string =>
  lightFormat(new TZDate(Date.now(), 'Asia/Tokyo'), 'yyyy-MM');

const quotaQuery = prepared('video_quota', (db) =>
  db
    .select()
    .from(videoQuotas)
    .where(
      and(
        eq(videoQuotas.userId, sql.placeholder('userId')),
        eq(videoQuotas.month, sql.placeholder('month')),
      ),
    ),
);

export async function readQuota(db: Database, userId: string): Promise<VideoQuota> {
  const month = quotaMonth();
  const [quota] = await quotaQuery(db).execute({ userId, month });
  return quota ?? { month, used: 0, limit: VIDEO_LIMITS.jobsPerMonth };
}

/** Checks and counts in one statement, so that simultaneous requests cannot share the last one. */
export async function chargeQuota(tx: Database, job: VideoJobRow): Promise<void> {
  const { rowCount } = await tx
    .insert(videoQuotas)
    .values({
      userId: job.userId,
      month: job.quotaMonth,
      used: 1,
      limit: VIDEO_LIMITS.jobsPerMonth,
    })
    .onConflictDoUpdate({
      target: [videoQuotas.userId, videoQuotas.month],
      set: { used: sql`${videoQuotas.used} + 1` },
      setWhere: lt(videoQuotas.used, videoQuotas.limit),
    });
  if (!rowCount) throw new ApiError('video_quota_used');
}

/** Call it in the transaction that ends the job, which only one caller can do. */
export async function refundQuota(tx: Database, job: VideoJobRow): Promise<void> {
  await tx
    .update(videoQuotas)
    .set({ used: sql`${videoQuotas.used} - 1` })
    .where(and(eq(videoQuotas.userId, job.userId), eq(videoQuotas.month, job.quotaMonth)));
}
