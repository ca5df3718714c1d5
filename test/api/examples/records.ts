import { aCost, aMatch, deleteRequest, saveRecords, saveRequest } from '../recordBuilders';

export const recordExamples = {
  listRecordChanges: async ({ member }) => {
    await saveRecords(member, aMatch(), aCost());
    return { query: { after: 0 } };
  },
  saveRecord: () => saveRequest(aMatch()),
  deleteRecord: async ({ member }) => {
    const cost = aCost();
    await saveRecords(member, cost);
    return deleteRequest(cost);
  },
};
