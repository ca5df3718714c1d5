import { handleJob, type JobHandler } from '../../jobs/job';
import { removeFiles, sweepJobs } from './lifecycle.service';
import { processJob } from './processing.service';
import { cutVideo, removeVideoFiles } from './videoJobKinds';

export const videoCutJobs: JobHandler[] = [
  {
    ...handleJob(cutVideo, (dependencies, { videoJobId }, { abortSignal }) =>
      processJob(dependencies, videoJobId, abortSignal),
    ),
    heavy: true,
  },
  handleJob(removeVideoFiles, (dependencies, { videoJobId }) =>
    removeFiles(dependencies, videoJobId),
  ),
  { name: 'sweep-video-jobs', schedule: '* * * * *', run: ({ db }) => sweepJobs(db) },
];
