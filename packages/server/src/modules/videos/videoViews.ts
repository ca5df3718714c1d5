import { spansLength, type VideoJobDetail } from '@hanekumi/shared';
import { SOURCE } from '../../adapters/mediaStore';
import type { Settings } from '../../settings';
import { signedUrl } from './signedUrls';
import type { VideoJobRow } from './videos.tables';

const LINK_MS = 6 * 3600_000;

/** A job as its owner sees it. Nobody else is ever given its signed addresses. */
export function viewOfJob(settings: Settings, job: VideoJobRow): VideoJobDetail {
  const { id: jobId, cut } = job;
  const urlOf = (file: string, expires: number): string =>
    signedUrl(settings, { jobId, file, expires });
  // Rounded, so that an address stays the same between polls and its picture stays cached.
  const expires = (Math.ceil(Date.now() / LINK_MS) + 1) * LINK_MS;
  return {
    ...job,
    cutSec: cut && spansLength(cut.kept),
    uploadUrl: job.status === 'uploading' ? urlOf(SOURCE, Date.parse(job.expiresAt)) : null,
    posterUrl: cut && urlOf(cut.files.poster, expires),
    cut: cut && {
      id: cut.files.output,
      pieces: cut.pieces,
      kept: cut.kept,
      outputUrl: urlOf(cut.files.output, expires),
      originalUrl: urlOf(cut.files.master, expires),
    },
  };
}
