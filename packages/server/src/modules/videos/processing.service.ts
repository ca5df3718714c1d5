import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { keptSpans, type VideoPiece, videoPieces } from '@hanekumi/shared';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { SOURCE } from '../../adapters/mediaStore';
import { now } from '../../db/columns';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import { type ProgressListener, UnusableVideo } from '../../video/videoCutter';
import { notify } from '../notifications/notifications.service';
import { startHeartbeat } from './heartbeat';
import { failJobs, keptUntil, retryJobs } from './lifecycle.service';
import { type StoredCut, type VideoJobRow, videoJobs } from './videos.tables';

/** Of the progress bar; the export takes the rest. */
const ANALYSIS_SHARE = 0.9;

/** What to export, and from which file: the user's correction, or else the rallies found now. */
async function planCut(
  { mediaStore, videoCutter }: Dependencies,
  { id, runId, cut, correction }: VideoJobRow,
  onProgress: ProgressListener,
): Promise<{ master: string; pieces: VideoPiece[] }> {
  if (cut && correction) return { master: cut.files.master, pieces: correction };
  const { master, rallies, durationSec } = await videoCutter.analyse(
    mediaStore.pathOf(id, SOURCE),
    mediaStore.pathOf(id, `${runId}.copy.mp4`),
    (fraction) => onProgress(fraction * ANALYSIS_SHARE),
  );
  return { master: path.basename(master), pieces: videoPieces(rallies, durationSec) };
}

async function makeCut(
  dependencies: Dependencies,
  job: VideoJobRow,
  onProgress: ProgressListener,
): Promise<StoredCut> {
  const { mediaStore, videoCutter } = dependencies;
  const pathOf = (file: string): string => mediaStore.pathOf(job.id, file);
  const { master, pieces } = await planCut(dependencies, job, onProgress);
  // Named after the run, so that one presumed dead cannot write over its successor's files.
  const files = { master, output: `${job.runId}.mp4`, poster: `${job.runId}.jpg` };
  onProgress(ANALYSIS_SHARE);
  const kept = await videoCutter.export(pathOf(master), keptSpans(pieces), pathOf(files.output));
  await videoCutter.poster(pathOf(files.output), pathOf(files.poster));
  return { pieces, kept, files };
}

async function publishCut(
  { db, mediaStore }: Dependencies,
  job: VideoJobRow,
  thisRun: SQL,
  cut: StoredCut,
): Promise<void> {
  const needed = Object.values(cut.files);
  const leftovers = (await mediaStore.list(job.id)).filter((file) => !needed.includes(file));
  const published = await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(videoJobs)
      .set({
        status: 'done',
        progress: 1,
        cut,
        correction: null,
        runId: null,
        durationSec: Math.round(cut.pieces.at(-1)!.span[1]),
        expiresAt: job.cut ? job.expiresAt : keptUntil,
      })
      .where(thisRun);
    if (rowCount) await notify(tx, [job.userId], { kind: 'video_done', videoJobId: job.id });
    return rowCount;
  });
  if (published) await Promise.all(leftovers.map((file) => mediaStore.remove(job.id, file)));
}

/** Takes a queued job to its end. When `shutdown` fires, the job goes back on the queue. */
export async function processJob(
  dependencies: Dependencies,
  id: string,
  shutdown: AbortSignal,
): Promise<void> {
  const { db, logger } = dependencies;
  const runId = randomUUID();
  const [job] = await db
    .update(videoJobs)
    .set({ status: 'processing', runId, heardAt: now, runs: sql`${videoJobs.runs} + 1` })
    .where(and(eq(videoJobs.id, id), eq(videoJobs.status, 'queued')))
    .returning();
  if (!job) return;

  const thisRun = and(eq(videoJobs.id, id), eq(videoJobs.runId, runId))!;
  const heartbeat = startHeartbeat(dependencies, thisRun);
  try {
    const cut = await makeCut(dependencies, job, (fraction) => {
      shutdown.throwIfAborted();
      heartbeat.report(fraction);
    });
    await publishCut(dependencies, job, thisRun, cut);
  } catch (error) {
    if (error instanceof UnusableVideo) {
      logger.info('A video was refused', {
        videoJobId: id,
        ...loggable(error.cause ?? error.reason),
      });
      await failJobs(db, thisRun, error.reason);
    } else {
      logger.warn('A video run broke off', { videoJobId: id, ...loggable(error) });
      await retryJobs(db, thisRun);
    }
  } finally {
    heartbeat.stop();
  }
}
