import type { SampleLoader } from '../sampleClub';
import { eventsSample } from './events';
import { recordsSample } from './records';

export const featureSamples: SampleLoader[] = [eventsSample, recordsSample];
