import { handleJob, type JobHandler } from '../../jobs/job';
import { notifyUnreadChat, notifyUnreadChatJob } from './chatNotices.service';

export const chatJobs: JobHandler[] = [
  handleJob(notifyUnreadChatJob, ({ db }, { groupId }) => notifyUnreadChat(db, groupId)),
];
