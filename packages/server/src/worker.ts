import { isTransientDatabaseError } from './db/transientErrors';
import { startWorker } from './jobs/runner';
import { loggable } from './logger';
import { runProcess } from './process';

runProcess((dependencies) => {
  // graphile-worker does not await the query that completes or fails a job. If the database is
  // down at that moment, the job stays locked until `startJobRecovery` releases it.
  process.on('unhandledRejection', (error) => {
    if (!isTransientDatabaseError(error)) throw error;
    dependencies.logger.warn('The outcome of a job was not saved', loggable(error));
  });
  return startWorker(dependencies);
});
