import type { LiveDivision, LiveMatch } from '@hanekumi/shared';

export interface LiveDivisionProps {
  division: LiveDivision;
  /** The user's entrants in every division, which are highlighted. */
  ownEntrantIds: string[];
}

export interface LiveMatchProps extends LiveDivisionProps {
  match: LiveMatch;
}

export interface LiveDivisionsProps {
  divisions: LiveDivision[];
  ownEntrantIds: string[];
}
