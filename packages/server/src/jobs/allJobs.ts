import { accountJobs } from '../modules/accounts/accounts.jobs';
import { attendanceJobs } from '../modules/attendance/attendance.jobs';
import { chatJobs } from '../modules/chat/chat.jobs';
import { importJobs } from '../modules/imports/imports.jobs';
import { inviteJobs } from '../modules/invites/invites.jobs';
import { limitJobs } from '../modules/limits/limits.jobs';
import { notificationJobs } from '../modules/notifications/notifications.jobs';
import { pairingJobs } from '../modules/pairings/pairings.jobs';
import { videoCutJobs } from '../modules/videos/videos.jobs';
import type { JobHandler } from './job';

export const allJobs: JobHandler[] = [
  ...accountJobs,
  ...attendanceJobs,
  ...chatJobs,
  ...importJobs,
  ...inviteJobs,
  ...limitJobs,
  ...notificationJobs,
  ...pairingJobs,
  ...videoCutJobs,
];
