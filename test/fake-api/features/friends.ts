import { ApiError, joinLinkUrl } from '@hanekumi/shared';

export const friendsFake = (world) => ({
  listFriends: () => [],
  listBlockedPeople: () => [],
  getFriendLink: ({ userId }) => ({
    token: userId,
    url: joinLinkUrl('http://localhost', 'friend', userId),
  }),
  previewFriendLink: ({ params }) => {
    if (!world.user(params.token)) throw new ApiError('friend_link_expired');
    return world.user(params.token);
  },
});
