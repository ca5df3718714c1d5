import type { VideoFailure, VideoJob, VideoPiece, VideoSpan } from '@hanekumi/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { users } from '../accounts/accounts.tables';

/** A finished export, with the names of its files in the job's folder. */
export interface StoredCut {
  pieces: VideoPiece[];
  kept: VideoSpan[];
  files: { master: string; output: string; poster: string };
}

export const videoJobs = pgTable(
  'video_jobs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    status: text().$type<VideoJob['status']>().notNull().default('uploading'),
    progress: real().notNull().default(0),
    failure: text().$type<VideoFailure>(),
    durationSec: integer().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** The month whose quota paid for it. */
    quotaMonth: text().notNull(),
    cut: jsonb().$type<StoredCut>(),
    /** A correction that waits to be exported. */
    correction: jsonb().$type<VideoPiece[]>(),
    /** The one run that may report on the job, and when it last did. */
    runId: uuid(),
    heardAt: instant(),
    runs: integer().notNull().default(0),
    createdAt: instant().notNull().default(now),
    /** When the upload is given up; once uploaded, when the job is deleted. */
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.expiresAt),
    index()
      .on(table.heardAt)
      .where(sql`status = 'processing'`),
  ],
);

export type VideoJobRow = typeof videoJobs.$inferSelect;

export const videoQuotas = pgTable(
  'video_quotas',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    used: integer().notNull(),
    limit: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month] }),
    check('video_quota_used', sql`used >= 0`),
  ],
);
