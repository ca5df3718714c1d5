import type { ReactElement } from 'react';
import {
  createTournament,
  deleteTournament,
  listTournaments,
  updateTournament,
} from '../../modules/tournaments/organising.service';
import { venueChoices } from '../../modules/venues/venues.service';
import { readForm, type FormState } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleRequest, ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import { divisionRoutes } from './divisionRoutes';
import { requestedTournament, tournamentPath } from './requested';
import { TournamentFormPage } from './TournamentFormPage';
import { tournamentFormSchema } from './tournamentForms';
import { TournamentListPage } from './TournamentListPage';
import { tournamentTexts } from './tournamentTexts';

async function detailsPage(request: ConsoleRequest, form?: FormState): Promise<ReactElement> {
  const tournament = await requestedTournament(request);
  const venues = await venueChoices(request.context.db, request.body.venueId ?? tournament.venueId);
  return <TournamentFormPage tournament={tournament} venues={venues} form={form} />;
}

export const tournamentsSection: ConsoleSection = {
  menu: {
    href: '/admin/tournaments',
    position: 1,
    label: { en: tournamentTexts.en.title, ja: tournamentTexts.ja.title },
  },
  routes: {
    ...divisionRoutes,

    'GET /admin/tournaments': async ({ context: { db }, query: { q = '' }, page }) => (
      <TournamentListPage {...await listTournaments(db, q, page)} page={page} />
    ),

    'GET /admin/tournaments/new': async ({ context: { db } }) => (
      <TournamentFormPage venues={await venueChoices(db)} />
    ),

    'POST /admin/tournaments/new': async ({ context: { db }, body, language }) => {
      const { data, form } = readForm(tournamentFormSchema, { body, language });
      if (form)
        return <TournamentFormPage venues={await venueChoices(db, body.venueId)} form={form} />;
      const id = await createTournament(db, data);
      return redirect(tournamentPath({ id }, 'divisions'), commonTexts[language].saved);
    },

    'GET /admin/tournaments/:tournamentId/details': (request) => detailsPage(request),

    'POST /admin/tournaments/:tournamentId/details': async (request) => {
      const id = request.id('tournamentId');
      const { data, form } = readForm(tournamentFormSchema, request);
      if (form) return detailsPage(request, form);
      await updateTournament(request.context.db, id, data);
      return redirect(tournamentPath({ id }, 'details'), commonTexts[request.language].saved);
    },

    'POST /admin/tournaments/:tournamentId/delete': async (request) => {
      const { context, id, language } = request;
      const problem = await deleteTournament(context.db, id('tournamentId'));
      if (problem)
        return detailsPage(request, { errors: { '': tournamentTexts[language][problem] } });
      return redirect('/admin/tournaments', commonTexts[language].deleted);
    },
  },
};
