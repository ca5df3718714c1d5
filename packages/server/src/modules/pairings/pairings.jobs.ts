import type { JobHandler } from '../../jobs/job';
import { deleteOrphanedSessions } from './pairings.service';

export const pairingJobs: JobHandler[] = [
  {
    name: 'delete-orphaned-pairings',
    schedule: '41 18 * * *',
    run: ({ db }) => deleteOrphanedSessions(db),
  },
];
