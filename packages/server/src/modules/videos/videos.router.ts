import type { videoEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { readQuota } from './quota.service';
import { correctJob, createJob, deleteJob, getJob, listJobs } from './videos.service';
import { viewOfJob } from './videoViews';

export const videoRouter: Router<typeof videoEndpoints> = {
  async listVideoJobs({ db, settings }, { userId }) {
    // In this order, so that a job seen to have failed is never shown beside a quota not yet refunded.
    const jobs = await listJobs(db, userId);
    const quota = await readQuota(db, userId);
    return { quota, jobs: jobs.map((job) => viewOfJob(settings, job)) };
  },
  createVideoJob: async (dependencies, { userId, body }) =>
    viewOfJob(dependencies.settings, await createJob(dependencies, userId, body)),
  getVideoJob: async ({ db, settings }, { userId, params }) =>
    viewOfJob(settings, await getJob(db, userId, params.videoJobId)),
  exportVideoJob: async ({ db, settings }, { userId, params, body }) =>
    viewOfJob(settings, await correctJob(db, userId, params.videoJobId, body.keep)),
  deleteVideoJob: ({ db }, { userId, params }) => deleteJob(db, userId, params.videoJobId),
};
