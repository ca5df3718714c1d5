import type { SampleLoader } from '../sampleClub';

export const featureSamples: SampleLoader[] = [];
