import type { PersonalData } from './personalData';

export const personalDataSources: PersonalData[] = [];
