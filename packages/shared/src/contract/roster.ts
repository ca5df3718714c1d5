import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { personSchema, profileSchema } from './accounts';
import { groupParamsSchema } from './groups';

export const ROSTER_LIMIT = 300;

export const rosterPersonSchema = profileSchema.pick({
  displayName: true,
  gender: true,
  level: true,
});

const params = z.strictObject({ groupId: idSchema, personId: idSchema });

export const rosterEndpoints = {
  listRoster: endpoint({
    method: 'GET',
    path: '/groups/:groupId/roster',
    access: 'member',
    params: groupParamsSchema,
    response: z.array(personSchema),
    keptOffline: true,
  }),
  saveRosterPerson: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/roster/:personId',
    access: 'admin',
    params,
    body: rosterPersonSchema,
  }),
  deleteRosterPerson: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/roster/:personId',
    access: 'admin',
    params,
  }),
};

export const rosterErrors = {
  roster_full: { status: 409, message: 'A roster holds 300 people at most' },
};
