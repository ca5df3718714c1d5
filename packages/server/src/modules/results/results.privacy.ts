import type { PersonalData } from '../privacy/personalData';
import { listMyResults } from './myResults.service';
import { resultAnswers, results } from './results.tables';

/** A result is the tournament's public record and stays; its tie to the account goes. */
export const resultPrivacy: PersonalData = {
  name: 'tournamentResults',
  tables: [results, resultAnswers],
  export: listMyResults,
};
