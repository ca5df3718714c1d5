import { handleJob, type JobHandler } from '../../jobs/job';
import {
  findUncollectedJob,
  mailNoticesJob,
  mailWaitingNotices,
  queueMails,
} from './noticeMail.service';
import { deleteOldNotifications } from './notifications.service';

export const notificationJobs: JobHandler[] = [
  handleJob(findUncollectedJob, ({ db }, { ids }) => queueMails(db, ids)),
  handleJob(mailNoticesJob, (dependencies, { userId }) => mailWaitingNotices(dependencies, userId)),
  {
    name: 'delete-old-notifications',
    schedule: '21 18 * * *',
    run: ({ db }) => deleteOldNotifications(db),
  },
];
