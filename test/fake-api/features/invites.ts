import { ApiError, joinLinkUrl } from '@hanekumi/shared';

export const invitesFake = (world) => {
  world.invites = [];

  function groupOf({ token }) {
    const invite = world.invites.find((each) => each.token === token);
    if (!invite) throw new ApiError('invite_expired');
    return world.groups.find(({ id }) => id === invite.groupId);
  }

  return {
    listOpenInvites: ({ params }) =>
      world.invites.filter(({ groupId }) => groupId === params.groupId),
    createInvite: ({ body }) => {
      const url = joinLinkUrl('http://localhost', 'invite', body.id);
      const expiresAt = new Date(Date.now() + 86_400_000).toISOString();
      world.invites.unshift({ ...body, token: body.id, url, placesLeft: body.places, expiresAt });
      return world.invites[0];
    },
    previewInvite: ({ params }) => ({ groupName: groupOf(params).name }),
    acceptInvite: ({ userId, params }) => {
      const group = groupOf(params);
      const wasMember = group.members.some(({ id }) => id === userId);
      if (!wasMember) group.members.push({ ...world.user(userId), role: 'member' });
      return { groupId: group.id, groupName: group.name, wasMember };
    },
  };
};
