import { startWorker } from './jobs/runner';
import { runProcess } from './process';

runProcess(startWorker);
