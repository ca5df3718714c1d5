import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { linkParamsSchema } from '../links/joinLinks';
import { groupParamsSchema } from './groups';

export const INVITE_DAYS = 7;
const MAX_INVITE_PLACES = 500;

const inviteSchema = z.object({
  id: idSchema,
  token: z.string(),
  url: z.string(),
  places: z.int(),
  placesLeft: z.int(),
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

const placesSchema = z.int().min(1).max(MAX_INVITE_PLACES);
export const invitePlacesSchema = z.object({ places: placesSchema });

const newInviteSchema = groupParamsSchema.extend({
  id: idSchema.optional(),
  places: placesSchema.default(1),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

export const inviteEndpoints = {
  createInvite: endpoint({
    method: 'POST',
    path: '/invites',
    access: 'admin',
    body: newInviteSchema,
    response: inviteSchema,
    limit: { calls: 300, seconds: 86_400 },
  }),
  listOpenInvites: endpoint({
    method: 'GET',
    path: '/groups/:groupId/invites',
    access: 'admin',
    params: groupParamsSchema,
    response: z.array(inviteSchema),
  }),
  revokeInvite: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/invites/:inviteId',
    access: 'admin',
    params: groupParamsSchema.extend({ inviteId: idSchema }),
  }),
  // Public, so that nobody makes an account only to learn that the invite has expired.
  previewInvite: endpoint({
    method: 'GET',
    path: '/invites/:token',
    access: 'public',
    params: linkParamsSchema,
    response: z.object({ groupName: z.string() }),
    limit: { calls: 1000, seconds: 900 },
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/invites/:token/accept',
    access: 'user',
    params: linkParamsSchema,
    response: z.object({ groupId: idSchema, groupName: z.string(), wasMember: z.boolean() }),
    limit: { calls: 60, seconds: 900 },
  }),
};

export const inviteErrors = {
  invite_expired: { status: 410, message: 'Invite expired' },
};
