import type { JobHandler } from '../../jobs/job';
import { sendDueReminders } from './reminders.service';

export const attendanceJobs: JobHandler[] = [
  { name: 'send-answer-reminders', schedule: '*/5 * * * *', run: ({ db }) => sendDueReminders(db) },
];
