import type { SampleLoader } from '../sampleClub';
import { chatSample, friendSample } from './clubLife';
import { drillSample } from './drills';
import { eventsSample } from './events';
import { operatorSample } from './operator';
import { pairingsSample } from './pairings';
import { recordsSample } from './records';
import { resultsSample } from './results';
import { seniorRankingSample } from './seniorRanking';
import { tournamentsSample } from './tournaments';
import { venuesSample } from './venues';

export const featureSamples: SampleLoader[] = [
  chatSample,
  drillSample,
  eventsSample,
  friendSample,
  operatorSample,
  pairingsSample,
  recordsSample,
  resultsSample,
  seniorRankingSample,
  tournamentsSample,
  venuesSample,
];
