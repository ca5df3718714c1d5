import type { JobHandler } from '../../jobs/job';
import { deleteExpiredLimits } from './limits.service';

export const limitJobs: JobHandler[] = [
  {
    name: 'delete-expired-limits',
    schedule: '7 * * * *',
    run: ({ db }) => deleteExpiredLimits(db),
  },
];
