import type { rankingEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { getSeniorOverview, listSeniorRanks } from './ranking.service';

export const rankingRouter: Router<typeof rankingEndpoints> = {
  getSeniorOverview: ({ db }) => getSeniorOverview(db),
  listSeniorRanks: ({ db }, { query }) => listSeniorRanks(db, query),
};
