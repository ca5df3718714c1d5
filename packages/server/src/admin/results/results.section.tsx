import {
  deleteImportedResults,
  getTournamentResults,
  listTournamentsWithResults,
} from '../../modules/results/results.service';
import { redirect } from '../replies';
import type { ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import { resultImportRoutes, seniorImportRoutes } from './resultImportRoutes';
import { ResultListPage } from './ResultListPage';
import { resultTexts } from './resultTexts';
import { TournamentResultsPage } from './TournamentResultsPage';

export const resultsSection: ConsoleSection = {
  menu: {
    href: '/admin/results',
    position: 2,
    label: { en: resultTexts.en.title, ja: resultTexts.ja.title },
  },
  routes: {
    ...resultImportRoutes,
    ...seniorImportRoutes,

    'GET /admin/results': async ({ context: { db }, page }) => (
      <ResultListPage {...await listTournamentsWithResults(db, page)} page={page} />
    ),

    'GET /admin/results/:tournamentId': async ({ context: { db }, id, page }) => (
      <TournamentResultsPage
        {...await getTournamentResults(db, id('tournamentId'), page)}
        page={page}
      />
    ),

    'POST /admin/results/:tournamentId/delete': async ({ context: { db }, id, language }) => {
      await deleteImportedResults(db, id('tournamentId'));
      return redirect('/admin/results', commonTexts[language].deleted);
    },

    'POST /admin/results/:tournamentId/:resultId/delete': async ({ context, id, language }) => {
      await deleteImportedResults(context.db, id('tournamentId'), id('resultId'));
      return redirect(`/admin/results/${id('tournamentId')}`, commonTexts[language].deleted);
    },
  },
};
