import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { linkParamsSchema } from '../links/joinLinks';
import { personSchema } from './accounts';
import { groupParamsSchema, MAX_GROUP_MEMBERS } from './groups';

/** `sent` and `received` are requests that wait for an answer. */
const friendStatusSchema = z.enum(['accepted', 'sent', 'received']);
export type FriendStatus = z.infer<typeof friendStatusSchema>;

const friendSchema = personSchema.extend({ status: friendStatusSchema });
export type Friend = z.infer<typeof friendSchema>;

const personParamsSchema = z.strictObject({ personId: idSchema });
const namedPersonSchema = personSchema.pick({ id: true, displayName: true });
export type NamedPerson = z.infer<typeof namedPersonSchema>;

const friendLinkSchema = z.object({ token: z.string(), url: z.string() });
const requestOutcomeSchema = z.object({ status: friendStatusSchema });
const requestLimit = { calls: 200, seconds: 86_400 };

export const friendEndpoints = {
  listFriends: endpoint({
    method: 'GET',
    path: '/friends',
    access: 'user',
    response: z.array(friendSchema),
    keptOffline: true,
  }),
  requestFriend: endpoint({
    method: 'POST',
    path: '/friends/:personId/request',
    access: 'member',
    params: personParamsSchema,
    response: requestOutcomeSchema,
    limit: requestLimit,
  }),
  acceptFriend: endpoint({
    method: 'POST',
    path: '/friends/:personId/accept',
    access: 'self',
    params: personParamsSchema,
  }),
  // Also declines or withdraws a request.
  removeFriend: endpoint({
    method: 'DELETE',
    path: '/friends/:personId',
    access: 'user',
    params: personParamsSchema,
  }),
  addFriendsToGroup: endpoint({
    method: 'POST',
    path: '/groups/:groupId/members',
    access: 'admin',
    params: groupParamsSchema,
    body: z.strictObject({ friendIds: z.array(idSchema).min(1).max(MAX_GROUP_MEMBERS) }),
    limit: requestLimit,
  }),
  getFriendLink: endpoint({
    method: 'GET',
    path: '/me/friend-link',
    access: 'user',
    response: friendLinkSchema,
    keptOffline: true,
  }),
  renewFriendLink: endpoint({
    method: 'POST',
    path: '/me/friend-link',
    access: 'user',
    response: friendLinkSchema,
  }),
  previewFriendLink: endpoint({
    method: 'GET',
    path: '/friend-links/:token',
    access: 'user',
    params: linkParamsSchema,
    response: namedPersonSchema,
    limit: { calls: 300, seconds: 900 },
  }),
  requestFriendByLink: endpoint({
    method: 'POST',
    path: '/friend-links/:token/request',
    access: 'user',
    params: linkParamsSchema,
    response: requestOutcomeSchema,
    limit: requestLimit,
  }),
  listBlockedPeople: endpoint({
    method: 'GET',
    path: '/blocks',
    access: 'user',
    response: z.array(namedPersonSchema),
    keptOffline: true,
  }),
  blockPerson: endpoint({
    method: 'PUT',
    path: '/blocks/:personId',
    access: 'member',
    params: personParamsSchema,
  }),
  unblockPerson: endpoint({
    method: 'DELETE',
    path: '/blocks/:personId',
    access: 'user',
    params: personParamsSchema,
  }),
};

export const friendErrors = {
  friend_link_expired: { status: 410, message: 'This friend link is no longer valid' },
  not_a_friend: { status: 409, message: 'Only friends can be added directly' },
  person_is_you: { status: 409, message: 'That person is you' },
  person_blocked: { status: 409, message: 'Unblock this person first' },
};
