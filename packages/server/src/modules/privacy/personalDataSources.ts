import { accountPrivacy } from '../accounts/accounts.privacy';
import { attendancePrivacy } from '../attendance/attendance.privacy';
import { chatPrivacy } from '../chat/chat.privacy';
import { eventPrivacy } from '../events/events.privacy';
import { friendPrivacy } from '../friends/friends.privacy';
import { groupPrivacy } from '../groups/groups.privacy';
import { notificationsPrivacy } from '../notifications/notifications.privacy';
import { operatorPrivacy } from '../operators/operators.privacy';
import { pairingPrivacy } from '../pairings/pairings.privacy';
import { recordPrivacy } from '../records/records.privacy';
import { resultPrivacy } from '../results/results.privacy';
import { entriesPrivacy } from '../tournaments/tournaments.privacy';
import { videoPrivacy } from '../videos/videos.privacy';
import type { PersonalData } from './personalData';

export const personalDataSources: PersonalData[] = [
  accountPrivacy,
  attendancePrivacy,
  chatPrivacy,
  entriesPrivacy,
  eventPrivacy,
  friendPrivacy,
  groupPrivacy,
  notificationsPrivacy,
  operatorPrivacy,
  pairingPrivacy,
  recordPrivacy,
  resultPrivacy,
  videoPrivacy,
];
