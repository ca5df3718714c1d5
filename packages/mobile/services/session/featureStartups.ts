import { accountStartup } from '../accounts/accounts.startup';
import { calendarStartup } from '../calendar/calendar.startup';
import { eventsStartup } from '../events/events.startup';
import { notificationStartup } from '../notifications/notifications.startup';
import { recordsStartup } from '../records/records.startup';
import type { Startup } from './startup';

export const featureStartups: Startup[] = [
  accountStartup,
  calendarStartup,
  eventsStartup,
  notificationStartup,
  recordsStartup,
];
