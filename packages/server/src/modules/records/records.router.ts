import type { recordEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { deleteRecord, listRecordChanges, saveRecord } from './records.service';

export const recordRouter: Router<typeof recordEndpoints> = {
  listRecordChanges: ({ db }, { userId, query }) => listRecordChanges(db, userId, query.after),
  saveRecord: ({ db }, { userId, params, body }) => saveRecord(db, userId, params.recordId, body),
  deleteRecord: ({ db }, { userId, params, query }) =>
    deleteRecord(db, userId, params.recordId, query.generation),
};
