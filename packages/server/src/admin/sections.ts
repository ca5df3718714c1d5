import { drawsSection } from './draws/draws.section';
import { entriesSection } from './entries/entries.section';
import { playSection } from './play/play.section';
import { rankingSection } from './ranking/ranking.section';
import { resultsSection } from './results/results.section';
import { tournamentsSection } from './tournaments/tournaments.section';
import { venuesSection } from './venues/venues.section';
import type { ConsoleSection } from './section';

export const sections: ConsoleSection[] = [
  drawsSection,
  entriesSection,
  playSection,
  rankingSection,
  resultsSection,
  tournamentsSection,
  venuesSection,
];
