import { accountStartup } from '../accounts/accounts.startup';
import { calendarStartup } from '../calendar/calendar.startup';
import { chatStartup } from '../chat/chat.startup';
import { eventsStartup } from '../events/events.startup';
import { groupStartup } from '../groups/groups.startup';
import { notificationStartup } from '../notifications/notifications.startup';
import { pairingsStartup } from '../pairings/pairings.startup';
import { recordsStartup } from '../records/records.startup';
import { toolsStartup } from '../tools/tools.startup';
import { videosStartup } from '../videos/videos.startup';
import type { Startup } from './startup';

export const featureStartups: Startup[] = [
  accountStartup,
  calendarStartup,
  chatStartup,
  eventsStartup,
  groupStartup,
  notificationStartup,
  pairingsStartup,
  recordsStartup,
  toolsStartup,
  videosStartup,
];
