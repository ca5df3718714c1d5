import type { SampleLoader } from '../sampleClub';
import { drillSample } from './drills';
import { eventsSample } from './events';
import { recordsSample } from './records';

export const featureSamples: SampleLoader[] = [drillSample, eventsSample, recordsSample];
