import type { JobHandler } from '../../jobs/job';
import { deleteAbandonedImports } from './imports.service';

export const importJobs: JobHandler[] = [
  {
    name: 'delete-abandoned-imports',
    schedule: '41 * * * *',
    run: ({ db }) => deleteAbandonedImports(db),
  },
];
