import type { JobHandler } from '../../jobs/job';
import { deleteExpiredSessions } from './sessions.service';
import { deleteExpiredCodes } from './signInCodes.service';

export const accountJobs: JobHandler[] = [
  { name: 'delete-expired-codes', schedule: '9 * * * *', run: ({ db }) => deleteExpiredCodes(db) },
  {
    name: 'delete-expired-sessions',
    schedule: '11 18 * * *',
    run: ({ db }) => deleteExpiredSessions(db),
  },
];
