import type { friendEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { blockPerson, listBlockedPeople, unblockPerson } from './blocks.service';
import { ensureFriendLink, findLinkOwner, requestFriendByLink } from './friendLinks.service';
import {
  acceptFriend,
  addFriendsToGroup,
  listFriends,
  removeFriend,
  requestFellowMember,
} from './friends.service';

export const friendRouter: Router<typeof friendEndpoints> = {
  listFriends: ({ db }, { userId }) => listFriends(db, userId),
  requestFriend: ({ db }, { userId, params }) => requestFellowMember(db, userId, params.personId),
  acceptFriend: ({ db }, { userId, params }) => acceptFriend(db, userId, params.personId),
  removeFriend: ({ db }, { userId, params }) => removeFriend(db, userId, params.personId),
  addFriendsToGroup: ({ db }, { userId, params, body }) =>
    addFriendsToGroup(db, userId, params.groupId, body.friendIds),
  getFriendLink: (dependencies, { userId }) =>
    ensureFriendLink(dependencies, userId, { renew: false }),
  renewFriendLink: (dependencies, { userId }) =>
    ensureFriendLink(dependencies, userId, { renew: true }),
  previewFriendLink: ({ db }, { params }) => findLinkOwner(db, params.token),
  requestFriendByLink: ({ db }, { userId, params }) =>
    requestFriendByLink(db, userId, params.token),
  listBlockedPeople: ({ db }, { userId }) => listBlockedPeople(db, userId),
  blockPerson: ({ db }, { userId, params }) => blockPerson(db, userId, params.personId),
  unblockPerson: ({ db }, { userId, params }) => unblockPerson(db, userId, params.personId),
};
