import { run } from 'graphile-worker';
import { runnerOptions } from './jobs/runner';
import { runProcess } from './process';

runProcess(async (dependencies) => {
  const runner = await run(runnerOptions(dependencies));
  return () => runner.stop();
});
