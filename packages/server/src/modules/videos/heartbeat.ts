import type { SQL } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import { videoJobs } from './videos.tables';

const BEAT_MS = 1000;

interface Heartbeat {
  /** Throws once the job has been cancelled, or handed to another run. */
  report(progress: number): void;
  stop(): void;
}

/** Saves a run's progress every second, which also shows that its worker is alive. */
export function startHeartbeat({ db, logger }: Dependencies, thisRun: SQL): Heartbeat {
  let progress = 0;
  let ours = true;
  const timer = setInterval(() => {
    db.update(videoJobs)
      .set({ progress, heardAt: now })
      .where(thisRun)
      .then(
        ({ rowCount }) => (ours = Boolean(rowCount)),
        (error: unknown) => logger.warn('Video progress was not saved', loggable(error)),
      );
  }, BEAT_MS);

  return {
    report(fraction) {
      if (!ours) throw new Error('The job was cancelled or handed to another run');
      progress = fraction;
    },
    stop: () => clearInterval(timer),
  };
}
