import type { LiveMatch } from '@hanekumi/shared';
import { firstRow } from '../../db/queries';
import { loadDraws, type DrawnDivision } from '../../modules/tournaments/draws.service';
import {
  getOrganisedTournament,
  type OrganisedTournament,
} from '../../modules/tournaments/organising.service';
import type { DivisionRow } from '../../modules/tournaments/tournamentQueries';
import type { ConsoleRequest } from '../section';

export interface TournamentProps {
  tournament: OrganisedTournament;
}

export interface DivisionProps extends TournamentProps {
  division: DivisionRow;
}

export interface PlayProps extends TournamentProps {
  divisions: DrawnDivision[];
}

export interface DrawProps extends TournamentProps {
  division: DrawnDivision;
}

export interface MatchProps extends PlayProps, DrawProps {
  match: LiveMatch;
}

export function tournamentPath({ id }: { id: string }, ...rest: (string | number)[]): string {
  return ['/admin/tournaments', id, ...rest].join('/');
}

export function matchPath({ tournament, division }: DrawProps, { number }: LiveMatch): string {
  return tournamentPath(tournament, 'draws', division.id, `match?number=${number}`);
}

export function requestedTournament({ context, id }: ConsoleRequest): Promise<OrganisedTournament> {
  return getOrganisedTournament(context.db, id('tournamentId'));
}

export async function requestedDivision(
  request: ConsoleRequest,
  divisionId = request.id('divisionId'),
): Promise<DivisionProps> {
  const tournament = await requestedTournament(request);
  return {
    tournament,
    division: firstRow(tournament.divisions.filter(({ id }) => id === divisionId)),
  };
}

export async function requestedPlay(request: ConsoleRequest): Promise<PlayProps> {
  const tournament = await requestedTournament(request);
  return { tournament, divisions: await loadDraws(request.context.db, tournament.id) };
}

export async function requestedDraw(request: ConsoleRequest): Promise<PlayProps & DrawProps> {
  const play = await requestedPlay(request);
  const divisionId = request.id('divisionId');
  return { ...play, division: firstRow(play.divisions.filter(({ id }) => id === divisionId)) };
}

export async function requestedMatch(request: ConsoleRequest): Promise<MatchProps> {
  const page = await requestedDraw(request);
  const { matches } = page.division.draw;
  return {
    ...page,
    match: firstRow(matches.filter(({ number }) => `${number}` === request.query.number)),
  };
}
