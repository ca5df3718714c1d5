import {
  addDivision,
  deleteDivision,
  updateDivision,
} from '../../modules/tournaments/organising.service';
import { readForm } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleRoutes } from '../section';
import { commonTexts } from '../texts';
import { DivisionFormPage } from './DivisionFormPage';
import { DivisionListPage } from './DivisionListPage';
import { requestedDivision, requestedTournament, tournamentPath } from './requested';
import { divisionFormSchema } from './tournamentForms';
import { tournamentTexts } from './tournamentTexts';

export const divisionRoutes: ConsoleRoutes = {
  'GET /admin/tournaments/:tournamentId/divisions': async (request) => (
    <DivisionListPage tournament={await requestedTournament(request)} />
  ),

  'GET /admin/tournaments/:tournamentId/divisions/new': async (request) => (
    <DivisionFormPage tournament={await requestedTournament(request)} />
  ),

  'POST /admin/tournaments/:tournamentId/divisions/new': async (request) => {
    const tournament = await requestedTournament(request);
    const { data, form } = readForm(divisionFormSchema, request);
    if (form) return <DivisionFormPage tournament={tournament} form={form} />;
    await addDivision(request.context.db, tournament.id, data);
    return redirect(tournamentPath(tournament, 'divisions'), commonTexts[request.language].saved);
  },

  'GET /admin/tournaments/:tournamentId/divisions/:divisionId': async (request) => (
    <DivisionFormPage {...await requestedDivision(request)} />
  ),

  'POST /admin/tournaments/:tournamentId/divisions/:divisionId': async (request) => {
    const { context, body, language } = request;
    const page = await requestedDivision(request);
    const { data, form } = readForm(divisionFormSchema, request);
    if (form) return <DivisionFormPage {...page} form={form} />;
    const problem = await updateDivision(context.db, page.division.id, data);
    if (problem) {
      const errors = { kind: tournamentTexts[language][problem] };
      return <DivisionFormPage {...page} form={{ values: body, errors }} />;
    }
    return redirect(tournamentPath(page.tournament, 'divisions'), commonTexts[language].saved);
  },

  'POST /admin/tournaments/:tournamentId/divisions/:divisionId/delete': async (request) => {
    const { context, language } = request;
    const page = await requestedDivision(request);
    const problem = await deleteDivision(context.db, page.division.id);
    if (problem)
      return (
        <DivisionFormPage {...page} form={{ errors: { '': tournamentTexts[language][problem] } }} />
      );
    return redirect(tournamentPath(page.tournament, 'divisions'), commonTexts[language].deleted);
  },
};
