import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, textSchema } from '../api/fields';
import { VIDEO_FAILURES, VIDEO_LIMITS } from '../video/limits';

const DAY_SECONDS = 24 * 3600;

const params = z.strictObject({ videoJobId: idSchema });
const spanSchema = z.tuple([z.number(), z.number()]);

const pieceSchema = z.object({
  kind: z.enum(['rally', 'gap']),
  span: spanSchema,
  kept: z.boolean(),
});
export type VideoPiece = z.infer<typeof pieceSchema>;

const jobSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['uploading', 'queued', 'processing', 'done', 'failed']),
  /** Of the processing, from 0 to 1. */
  progress: z.number(),
  /** On a job that is `done`, why its latest correction could not be exported. */
  failure: z.enum(VIDEO_FAILURES).nullable(),
  durationSec: z.int(),
  sizeBytes: z.number(),
  cutSec: z.number().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  /** A signed tus address, while the job is `uploading`. */
  uploadUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
});
export type VideoJob = z.infer<typeof jobSchema>;

const cutSchema = z.object({
  /** Changes with each export. */
  id: z.string(),
  pieces: z.array(pieceSchema),
  /** The stretches of the original that the output holds. */
  kept: z.array(spanSchema),
  outputUrl: z.string(),
  originalUrl: z.string(),
});
export type VideoCut = z.infer<typeof cutSchema>;

const quotaSchema = z.object({ month: z.string(), used: z.int(), limit: z.int() });
export type VideoQuota = z.infer<typeof quotaSchema>;

const newJobSchema = z.strictObject({
  id: idSchema,
  name: textSchema(300),
  /** 0 if the device could not tell. The server measures it again. */
  durationSec: z.int().min(0).max(DAY_SECONDS),
  sizeBytes: z.int().min(1),
});
export type NewVideoJob = z.infer<typeof newJobSchema>;

const jobDetailSchema = jobSchema.extend({ cut: cutSchema.nullable() });
export type VideoJobDetail = z.infer<typeof jobDetailSchema>;

export const videoEndpoints = {
  listVideoJobs: endpoint({
    method: 'GET',
    path: '/video-jobs',
    access: 'user',
    response: z.object({ quota: quotaSchema, jobs: z.array(jobSchema) }),
  }),
  createVideoJob: endpoint({
    method: 'POST',
    path: '/video-jobs',
    access: 'user',
    body: newJobSchema,
    response: jobSchema,
    limit: { calls: VIDEO_LIMITS.attemptsPerDay, seconds: DAY_SECONDS },
  }),
  getVideoJob: endpoint({
    method: 'GET',
    path: '/video-jobs/:videoJobId',
    access: 'self',
    params,
    response: jobDetailSchema,
  }),
  exportVideoJob: endpoint({
    method: 'POST',
    path: '/video-jobs/:videoJobId/exports',
    access: 'self',
    params,
    /** Whether to keep each of the cut's pieces, in their order. */
    body: z.strictObject({ keep: z.array(z.boolean()).max(VIDEO_LIMITS.pieces) }),
    response: jobDetailSchema,
    limit: { calls: VIDEO_LIMITS.exportsPerDay, seconds: DAY_SECONDS },
  }),
  deleteVideoJob: endpoint({
    method: 'DELETE',
    path: '/video-jobs/:videoJobId',
    access: 'self',
    params,
  }),
};

export const videoErrors = {
  video_too_long: { status: 422, message: 'Videos are limited to 10 minutes' },
  video_too_large: { status: 413, message: 'Videos are limited to 4 GB' },
  video_quota_used: { status: 409, message: "This month's video cuts are used up" },
  video_not_ready: { status: 409, message: 'The video has no finished cut to correct' },
  video_nothing_kept: { status: 422, message: 'Keep at least one part of the video' },
};
