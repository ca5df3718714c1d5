import { accountEndpoints, accountErrors } from './accounts';
import { attendanceEndpoints, attendanceErrors } from './attendance';
import { chatEndpoints } from './chat';
import { eventEndpoints, eventErrors } from './events';
import { friendEndpoints, friendErrors } from './friends';
import { groupEndpoints, groupErrors } from './groups';
import { holidayEndpoints } from './holidays';
import { inviteEndpoints, inviteErrors } from './invites';
import { notificationEndpoints } from './notifications';
import { pairingEndpoints, pairingErrors } from './pairings';
import { privacyEndpoints, privacyErrors } from './privacy';
import { rankingEndpoints } from './ranking';
import { recordEndpoints, recordErrors } from './records';
import { resultEndpoints } from './results';
import { rosterEndpoints, rosterErrors } from './roster';
import { systemEndpoints, systemErrors } from './system';
import { tournamentEndpoints, tournamentErrors } from './tournaments';
import { venueEndpoints } from './venues';
import { videoEndpoints, videoErrors } from './videos';
import { weatherEndpoints } from './weather';

export * from './accounts';
export * from './attendance';
export * from './chat';
export * from './events';
export * from './friends';
export * from './groups';
export * from './holidays';
export * from './invites';
export * from './notifications';
export * from './pairings';
export * from './privacy';
export * from './ranking';
export * from './records';
export * from './results';
export * from './roster';
export * from './system';
export * from './tournaments';
export * from './venues';
export * from './videos';
export * from './weather';

/** Every endpoint of the API, by name. */
export const contract = {
  ...accountEndpoints,
  ...attendanceEndpoints,
  ...chatEndpoints,
  ...eventEndpoints,
  ...friendEndpoints,
  ...groupEndpoints,
  ...holidayEndpoints,
  ...inviteEndpoints,
  ...notificationEndpoints,
  ...pairingEndpoints,
  ...privacyEndpoints,
  ...rankingEndpoints,
  ...recordEndpoints,
  ...resultEndpoints,
  ...rosterEndpoints,
  ...systemEndpoints,
  ...tournamentEndpoints,
  ...venueEndpoints,
  ...videoEndpoints,
  ...weatherEndpoints,
};

/** Every error that the API can answer with, by code. */
export const errorCatalog = {
  ...accountErrors,
  ...attendanceErrors,
  ...eventErrors,
  ...friendErrors,
  ...groupErrors,
  ...inviteErrors,
  ...pairingErrors,
  ...privacyErrors,
  ...recordErrors,
  ...rosterErrors,
  ...systemErrors,
  ...tournamentErrors,
  ...videoErrors,
};
