import { randomUUID } from 'node:crypto';

const addInvite = ({ admin, group }) => admin.api.createInvite({ body: { groupId: group.id } });
const ofLink = async (world) => ({ params: { token: (await addInvite(world)).token } });

export const inviteExamples = {
  createInvite: ({ group }) => ({ body: { id: randomUUID(), groupId: group.id, places: 20 } }),
  listOpenInvites: ({ group }) => ({ params: { groupId: group.id } }),
  revokeInvite: async (world) => ({
    params: { groupId: world.group.id, inviteId: (await addInvite(world)).id },
  }),
  previewInvite: ofLink,
  acceptInvite: ofLink,
};
