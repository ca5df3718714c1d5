import { accountJobs } from '../modules/accounts/accounts.jobs';
import { limitJobs } from '../modules/limits/limits.jobs';
import type { JobHandler } from './job';

export const allJobs: JobHandler[] = [...accountJobs, ...limitJobs];
