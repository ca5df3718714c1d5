import { attendancePrivacy } from '../attendance/attendance.privacy';
import { eventPrivacy } from '../events/events.privacy';
import { notificationsPrivacy } from '../notifications/notifications.privacy';
import { recordPrivacy } from '../records/records.privacy';
import { resultPrivacy } from '../results/results.privacy';
import { entriesPrivacy } from '../tournaments/tournaments.privacy';
import type { PersonalData } from './personalData';

export const personalDataSources: PersonalData[] = [
  attendancePrivacy,
  eventPrivacy,
  notificationsPrivacy,
  recordPrivacy,
  resultPrivacy,
  entriesPrivacy,
];
