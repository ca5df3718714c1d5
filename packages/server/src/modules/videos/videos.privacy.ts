import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { deleteJobs } from './lifecycle.service';
import { videoJobs, videoQuotas } from './videos.tables';

export const videoPrivacy: PersonalData = {
  name: 'videos',
  tables: [videoJobs, videoQuotas],
  async export(db, userId) {
    const { name, status, failure, durationSec, createdAt } = videoJobs;
    const { month, used, limit } = videoQuotas;
    return {
      jobs: await db
        .select({ name, status, failure, durationSec, createdAt })
        .from(videoJobs)
        .where(eq(videoJobs.userId, userId))
        .orderBy(createdAt),
      quotas: await db
        .select({ month, used, limit })
        .from(videoQuotas)
        .where(eq(videoQuotas.userId, userId))
        .orderBy(month),
    };
  },
  async beforeDeletion(tx, userId) {
    await deleteJobs(tx, eq(videoJobs.userId, userId));
  },
};
