import type { tournamentEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { cancelOwnEntry, enterTournament, listMyEntries } from './entries.service';
import { pollLiveDraws } from './live.service';
import { payEntry } from './payments.service';
import { getTournament, searchTournaments } from './tournaments.service';

export const tournamentRouter: Router<typeof tournamentEndpoints> = {
  searchTournaments: ({ db }, { query }) => searchTournaments(db, query),
  getTournament: (dependencies, { userId, params }) =>
    getTournament(dependencies, userId, params.tournamentId),
  pollLiveDraws: ({ db }, { params, query }) => pollLiveDraws(db, params.tournamentId, query.since),
  listMyEntries: ({ db }, { userId }) => listMyEntries(db, userId),
  enterTournament: ({ db }, { userId, params, body }) =>
    enterTournament(db, userId, params.entryId, body),
  cancelEntry: ({ db }, { userId, params }) => cancelOwnEntry(db, userId, params.entryId),
  payEntry: async (dependencies, { userId, params }) => ({
    outcome: await payEntry(dependencies, userId, params.entryId),
  }),
};
