import type { groupEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { createGroup, deleteGroup, getGroup, listGroups, renameGroup } from './groups.service';
import { handOverGroup, leaveGroup, removeMember, setMemberRole } from './members.service';

export const groupRouter: Router<typeof groupEndpoints> = {
  listGroups: ({ db }, { userId }) => listGroups(db, userId),
  createGroup: ({ db }, { userId, body }) => createGroup(db, userId, body),
  getGroup: ({ db }, { userId, params }) => getGroup(db, userId, params.groupId),
  renameGroup: ({ db }, { userId, params, body }) =>
    renameGroup(db, userId, params.groupId, body.name),
  deleteGroup: ({ db }, { userId, params }) => deleteGroup(db, userId, params.groupId),
  handOverGroup: ({ db }, { userId, params, body }) =>
    handOverGroup(db, userId, { ...params, ...body }),
  setMemberRole: ({ db }, { userId, params, body }) => setMemberRole(db, userId, params, body.role),
  removeMember: ({ db }, { userId, params }) => removeMember(db, userId, params),
  leaveGroup: ({ db }, { userId, params }) => leaveGroup(db, userId, params.groupId),
};
