import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { loggable } from '../logger';
import { allJobs } from './allJobs';
import type { JobHandler } from './job';
import { startJobRecovery } from './recovery';

function toTask(job: JobHandler, dependencies: Dependencies): Task {
  return (payload, helpers) =>
    job.run(dependencies, payload, helpers).catch((error: unknown) => {
      // The queue logs and stores what is thrown, so it gets the form without users' values.
      throw new Error(loggable(error).error);
    });
}

/** What graphile-worker's `run` and `runOnce` need to work through our jobs. */
export function runnerOptions(dependencies: Dependencies, jobs = allJobs): RunnerOptions {
  const { db, logger } = dependencies;
  return {
    pgPool: db.$client,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(job, dependencies)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level: string, message) => {
      logger.log(level === 'warning' ? 'warn' : level, message);
    }),
  };
}

/**
 * Starts two worker pools, so that heavy jobs never delay mail or notifications.
 * Returns the function that stops both.
 */
export async function startWorker(dependencies: Dependencies): Promise<() => Promise<unknown>> {
  const lightJobs = allJobs.filter((job) => !job.heavy);
  const heavyJobs = allJobs.filter((job) => job.heavy);
  const runners = [
    await run(runnerOptions(dependencies, lightJobs)),
    await run({
      ...runnerOptions(dependencies, heavyJobs),
      concurrency: 1,
      // A heavy job cannot finish before the shutdown deadline, so it is aborted and requeued.
      gracefulShutdownAbortTimeout: 0,
    }),
  ];
  const stopJobRecovery = startJobRecovery(dependencies);
  return () => {
    stopJobRecovery();
    return Promise.all(runners.map((runner) => runner.stop()));
  };
}
