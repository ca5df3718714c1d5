import { accountExamples } from './accounts';
import { chatExamples } from './chat';
import { eventExamples } from './events';
import { friendExamples } from './friends';
import { groupExamples } from './groups';
import { inviteExamples } from './invites';
import { notificationExamples } from './notifications';
import { pairingExamples } from './pairings';
import { privacyExamples } from './privacy';
import { recordExamples } from './records';
import { resultExamples } from './results';
import { systemExamples } from './system';
import { tournamentExamples } from './tournaments';
import { venueExamples } from './venues';
import { videoExamples } from './videos';
import { weatherExamples } from './weather';

/** For each endpoint, a function that makes a valid request in the two-club world. */
export const examples = {
  ...accountExamples,
  ...chatExamples,
  ...eventExamples,
  ...friendExamples,
  ...groupExamples,
  ...inviteExamples,
  ...notificationExamples,
  ...pairingExamples,
  ...privacyExamples,
  ...recordExamples,
  ...resultExamples,
  ...systemExamples,
  ...tournamentExamples,
  ...venueExamples,
  ...videoExamples,
  ...weatherExamples,
};
