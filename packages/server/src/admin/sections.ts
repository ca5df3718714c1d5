import { rankingSection } from './ranking/ranking.section';
import { resultsSection } from './results/results.section';
import { venuesSection } from './venues/venues.section';
import type { ConsoleSection } from './section';

export const sections: ConsoleSection[] = [rankingSection, resultsSection, venuesSection];
