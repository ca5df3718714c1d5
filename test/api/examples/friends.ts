import { befriend } from '../befriend';

const ofOwner = ({ owner }) => ({ params: { personId: owner.id } });
const ofLink = async ({ owner }) => ({
  params: { token: (await owner.api.getFriendLink()).token },
});

export const friendExamples = {
  listFriends: () => ({}),
  requestFriend: ofOwner,
  acceptFriend: async (world) => {
    await world.owner.api.requestFriend({ params: { personId: world.member.id } });
    return ofOwner(world);
  },
  removeFriend: ofOwner,
  addFriendsToGroup: async ({ server, admin, group }) => {
    const friend = await server.addUser();
    await befriend(friend, admin);
    return { params: { groupId: group.id }, body: { friendIds: [friend.id] } };
  },
  getFriendLink: () => ({}),
  renewFriendLink: () => ({}),
  previewFriendLink: ofLink,
  requestFriendByLink: ofLink,
  listBlockedPeople: () => ({}),
  blockPerson: ofOwner,
  unblockPerson: ofOwner,
};
