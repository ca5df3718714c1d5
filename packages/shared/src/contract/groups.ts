import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, requiredTextSchema } from '../api/fields';
import { personSchema } from './accounts';

export const MAX_GROUP_MEMBERS = 1000;
export const MAX_GROUPS_PER_USER = 100;

const groupRoleSchema = z.enum(['admin', 'member']);
export type GroupRole = z.infer<typeof groupRoleSchema>;

export const groupNameSchema = z.strictObject({ name: requiredTextSchema(60) });
export const newGroupSchema = groupNameSchema.extend({ id: idSchema });

/** `role` is the caller's own. */
const groupSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  role: groupRoleSchema,
  memberCount: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupMemberSchema = personSchema.extend({ role: groupRoleSchema });
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** Admins come first among `members`, then everyone in the order of joining. */
const groupSchema = groupSummarySchema
  .omit({ memberCount: true })
  .extend({ members: z.array(groupMemberSchema) });
export type Group = z.infer<typeof groupSchema>;

export const groupParamsSchema = z.strictObject({ groupId: idSchema });
const memberParamsSchema = groupParamsSchema.extend({ memberId: idSchema });

export const groupEndpoints = {
  listGroups: endpoint({
    method: 'GET',
    path: '/groups',
    access: 'user',
    response: z.array(groupSummarySchema),
    keptOffline: true,
  }),
  createGroup: endpoint({
    method: 'POST',
    path: '/groups',
    access: 'user',
    body: newGroupSchema,
    response: groupSchema,
    limit: { calls: 60, seconds: 3600 },
  }),
  getGroup: endpoint({
    method: 'GET',
    path: '/groups/:groupId',
    access: 'member',
    params: groupParamsSchema,
    response: groupSchema,
    keptOffline: true,
  }),
  renameGroup: endpoint({
    method: 'PATCH',
    path: '/groups/:groupId',
    access: 'admin',
    params: groupParamsSchema,
    body: groupNameSchema,
  }),
  deleteGroup: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId',
    access: 'owner',
    params: groupParamsSchema,
  }),
  handOverGroup: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/owner',
    access: 'owner',
    params: groupParamsSchema,
    body: z.strictObject({ memberId: idSchema }),
  }),
  setMemberRole: endpoint({
    method: 'PATCH',
    path: '/groups/:groupId/members/:memberId',
    access: 'admin',
    params: memberParamsSchema,
    body: z.strictObject({ role: groupRoleSchema }),
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/members/:memberId',
    access: 'admin',
    params: memberParamsSchema,
  }),
  leaveGroup: endpoint({
    method: 'DELETE',
    path: '/groups/:groupId/membership',
    access: 'member',
    params: groupParamsSchema,
  }),
};

export const groupErrors = {
  owner_must_hand_over: { status: 409, message: 'The owner must hand the group over first' },
  group_full: { status: 409, message: `A group holds at most ${MAX_GROUP_MEMBERS} members` },
  too_many_groups: {
    status: 409,
    message: `A person belongs to at most ${MAX_GROUPS_PER_USER} groups`,
  },
};
