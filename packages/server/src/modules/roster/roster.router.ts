import type { rosterEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { deleteRosterPerson, listRoster, saveRosterPerson } from './roster.service';

export const rosterRouter: Router<typeof rosterEndpoints> = {
  listRoster: ({ db }, { userId, params }) => listRoster(db, params.groupId, userId),
  saveRosterPerson: ({ db }, { userId, params, body }) =>
    saveRosterPerson(db, params, userId, body),
  deleteRosterPerson: ({ db }, { userId, params }) => deleteRosterPerson(db, params, userId),
};
