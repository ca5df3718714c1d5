import type { SampleLoader } from '../sampleClub';
import { recordsSample } from './records';

export const featureSamples: SampleLoader[] = [recordsSample];
