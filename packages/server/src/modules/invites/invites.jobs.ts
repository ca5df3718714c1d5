import type { JobHandler } from '../../jobs/job';
import { deleteOldInvites } from './invites.service';

export const inviteJobs: JobHandler[] = [
  { name: 'delete-old-invites', schedule: '23 18 * * *', run: ({ db }) => deleteOldInvites(db) },
];
