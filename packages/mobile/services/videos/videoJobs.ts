import { hasErrorCode, type VideoJob } from '@hanekumi/shared';
import { errorText } from '../errorText';
import { i18n } from '../i18n';

const POLL_MS = 2000;

export const isWorking = ({ status }: VideoJob): boolean =>
  status === 'queued' || status === 'processing';

export const isUnfinished = (job: VideoJob): boolean =>
  job.status === 'uploading' || isWorking(job);

export const pollWhileWorking = (jobs: VideoJob[]): number | false =>
  jobs.some(isWorking) && POLL_MS;

/** The only rate limits on videos are daily ones, so "later" can be said exactly. */
export const videoErrorText = (error: unknown): string =>
  hasErrorCode(error, 'rate_limited') ? i18n.t('videos:dailyCap') : errorText(error);
