import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { loggable } from '../logger';
import { allJobs } from './allJobs';
import type { JobHandler } from './job';

function toTask(job: JobHandler, dependencies: Dependencies): Task {
  return (payload, helpers) =>
    job.run(dependencies, payload, helpers).catch((error: unknown) => {
      // The queue logs and stores what is thrown, so it gets the form without users' values.
      throw new Error(loggable(error).error);
    });
}

/** What graphile-worker's `run` and `runOnce` need to work through our jobs. */
export function runnerOptions(dependencies: Dependencies): RunnerOptions {
  const { db, logger } = dependencies;
  return {
    pgPool: db.$client,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(allJobs.map((job) => [job.name, toTask(job, dependencies)])),
    parsedCronItems: parseCronItems(
      allJobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level: string, message) => {
      logger.log(level === 'warning' ? 'warn' : level, message);
    }),
  };
}
