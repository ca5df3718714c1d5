import { accountExamples } from './accounts';
import { eventExamples } from './events';
import { groupExamples } from './groups';
import { notificationExamples } from './notifications';
import { recordExamples } from './records';
import { resultExamples } from './results';
import { systemExamples } from './system';
import { tournamentExamples } from './tournaments';
import { venueExamples } from './venues';
import { weatherExamples } from './weather';

/** For each endpoint, a function that makes a valid request in the two-club world. */
export const examples = {
  ...accountExamples,
  ...eventExamples,
  ...groupExamples,
  ...notificationExamples,
  ...recordExamples,
  ...resultExamples,
  ...systemExamples,
  ...tournamentExamples,
  ...venueExamples,
  ...weatherExamples,
};
