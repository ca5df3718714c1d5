import type { Contract } from '@hanekumi/shared';
import { accountRouter } from '../modules/accounts/accounts.router';
import { attendanceRouter } from '../modules/attendance/attendance.router';
import { chatRouter } from '../modules/chat/chat.router';
import { eventRouter } from '../modules/events/events.router';
import { friendRouter } from '../modules/friends/friends.router';
import { groupRouter } from '../modules/groups/groups.router';
import { holidayRouter } from '../modules/holidays/holidays.router';
import { inviteRouter } from '../modules/invites/invites.router';
import { notificationRouter } from '../modules/notifications/notifications.router';
import { pairingRouter } from '../modules/pairings/pairings.router';
import { privacyRouter } from '../modules/privacy/privacy.router';
import { rankingRouter } from '../modules/ranking/ranking.router';
import { recordRouter } from '../modules/records/records.router';
import { resultRouter } from '../modules/results/results.router';
import { rosterRouter } from '../modules/roster/roster.router';
import { systemRouter } from '../modules/system/system.router';
import { tournamentRouter } from '../modules/tournaments/tournaments.router';
import { venueRouter } from '../modules/venues/venues.router';
import { videoRouter } from '../modules/videos/videos.router';
import { weatherRouter } from '../modules/weather/weather.router';
import type { Router } from './router';

export const handlers: Router<Contract> = {
  ...accountRouter,
  ...attendanceRouter,
  ...chatRouter,
  ...eventRouter,
  ...friendRouter,
  ...groupRouter,
  ...holidayRouter,
  ...inviteRouter,
  ...notificationRouter,
  ...pairingRouter,
  ...privacyRouter,
  ...rankingRouter,
  ...recordRouter,
  ...resultRouter,
  ...rosterRouter,
  ...systemRouter,
  ...tournamentRouter,
  ...venueRouter,
  ...videoRouter,
  ...weatherRouter,
};
