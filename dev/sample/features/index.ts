import type { SampleLoader } from '../sampleClub';
import { drillSample } from './drills';
import { eventsSample } from './events';
import { recordsSample } from './records';
import { tournamentsSample } from './tournaments';

export const featureSamples: SampleLoader[] = [
  drillSample,
  eventsSample,
  recordsSample,
  tournamentsSample,
];
