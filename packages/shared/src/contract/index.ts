import { accountEndpoints, accountErrors } from './accounts';
import { attendanceEndpoints, attendanceErrors } from './attendance';
import { eventEndpoints, eventErrors } from './events';
import { groupEndpoints, groupErrors } from './groups';
import { holidayEndpoints } from './holidays';
import { notificationEndpoints } from './notifications';
import { rankingEndpoints } from './ranking';
import { recordEndpoints, recordErrors } from './records';
import { resultEndpoints } from './results';
import { rosterEndpoints, rosterErrors } from './roster';
import { systemEndpoints, systemErrors } from './system';
import { tournamentEndpoints, tournamentErrors } from './tournaments';
import { venueEndpoints } from './venues';
import { weatherEndpoints } from './weather';

export * from './accounts';
export * from './attendance';
export * from './events';
export * from './groups';
export * from './holidays';
export * from './notifications';
export * from './ranking';
export * from './records';
export * from './results';
export * from './roster';
export * from './system';
export * from './tournaments';
export * from './venues';
export * from './weather';

/** Every endpoint of the API, by name. */
export const contract = {
  ...accountEndpoints,
  ...attendanceEndpoints,
  ...eventEndpoints,
  ...groupEndpoints,
  ...holidayEndpoints,
  ...notificationEndpoints,
  ...rankingEndpoints,
  ...recordEndpoints,
  ...resultEndpoints,
  ...rosterEndpoints,
  ...systemEndpoints,
  ...tournamentEndpoints,
  ...venueEndpoints,
  ...weatherEndpoints,
};

/** Every error that the API can answer with, by code. */
export const errorCatalog = {
  ...accountErrors,
  ...attendanceErrors,
  ...eventErrors,
  ...groupErrors,
  ...recordErrors,
  ...rosterErrors,
  ...systemErrors,
  ...tournamentErrors,
};
