import type { Tournament, TournamentDivision } from '@hanekumi/shared';

export interface DivisionProps {
  tournament: Tournament;
  division: TournamentDivision;
}
