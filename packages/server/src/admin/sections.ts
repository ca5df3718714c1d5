import { venuesSection } from './venues/venues.section';
import type { ConsoleSection } from './section';

export const sections: ConsoleSection[] = [venuesSection];
