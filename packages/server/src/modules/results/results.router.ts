import type { resultEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { answerResultMatch, listMyResults } from './myResults.service';

export const resultRouter: Router<typeof resultEndpoints> = {
  listMyResults: ({ db }, { userId }) => listMyResults(db, userId),
  answerResultMatch: ({ db }, { userId, params, body }) =>
    answerResultMatch(db, userId, params.resultId, body.confirmed),
};
