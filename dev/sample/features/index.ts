import type { SampleLoader } from '../sampleClub';
import { chatSample, friendSample } from './clubLife';
import { drillSample } from './drills';
import { eventsSample } from './events';
import { pairingsSample } from './pairings';
import { recordsSample } from './records';
import { tournamentsSample } from './tournaments';

export const featureSamples: SampleLoader[] = [
  chatSample,
  drillSample,
  eventsSample,
  friendSample,
  pairingsSample,
  recordsSample,
  tournamentsSample,
];
