import type { inviteEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import {
  acceptInvite,
  createInvite,
  listOpenInvites,
  previewInvite,
  revokeInvite,
} from './invites.service';

export const inviteRouter: Router<typeof inviteEndpoints> = {
  createInvite: (dependencies, { userId, body }) => createInvite(dependencies, userId, body),
  listOpenInvites: (dependencies, { userId, params }) =>
    listOpenInvites(dependencies, userId, params.groupId),
  revokeInvite: ({ db }, { userId, params }) => revokeInvite(db, userId, params),
  previewInvite: ({ db }, { params }) => previewInvite(db, params.token),
  acceptInvite: ({ db }, { userId, params }) => acceptInvite(db, userId, params.token),
};
