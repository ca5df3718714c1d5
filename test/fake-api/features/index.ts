import { accountsFake } from './accounts';
import { chatFake } from './chat';
import { eventsFake } from './events';
import { friendsFake } from './friends';
import { groupsFake } from './groups';
import { invitesFake } from './invites';
import { notificationsFake } from './notifications';
import { pairingsFake } from './pairings';
import { placesFake } from './places';
import { recordsFake } from './records';
import { videosFake } from './videos';
import { tournamentsFake } from './tournaments';
import { weatherFake } from './weather';

export const features = [
  accountsFake,
  chatFake,
  eventsFake,
  friendsFake,
  groupsFake,
  invitesFake,
  notificationsFake,
  pairingsFake,
  placesFake,
  recordsFake,
  videosFake,
  tournamentsFake,
  weatherFake,
];
