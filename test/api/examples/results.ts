import { addResults } from '../addResults';

export const resultExamples = {
  listMyResults: () => ({}),
  answerResultMatch: async ({ server, member }) => {
    await addResults(server, [`City Open,2026-05-10,Singles,1,${member.displayName}`]);
    const [{ id }] = await member.api.listMyResults();
    return { params: { resultId: id }, body: { confirmed: true } };
  },
  getSeniorOverview: () => ({}),
  listSeniorRanks: () => ({ query: { season: 2026, ageBracket: 45, discipline: 'md' } }),
};
