import { randomUUID } from 'node:crypto';
import { ApiError } from '@hanekumi/shared';

export const groupsFake = (world) => {
  world.groups = [];
  world.addGroup = ({
    id = randomUUID(),
    name = 'Sakura Club',
    owner = world.me,
    members = [],
  } = {}) => {
    const group = {
      id,
      name,
      ownerId: owner.id,
      members: [
        { ...owner, role: 'admin' },
        ...members.map((user) => ({ ...user, role: 'member' })),
      ],
    };
    world.groups.push(group);
    return group;
  };

  const listGroups = ({ userId }) =>
    world.groups.flatMap((group) => {
      const role = group.members.find(({ id }) => id === userId)?.role;
      return role ? { ...group, role, memberCount: group.members.length } : [];
    });

  function getGroup({ userId, params }) {
    const group = listGroups({ userId }).find(({ id }) => id === params.groupId);
    if (!group) throw new ApiError('not_found');
    return group;
  }

  return {
    listGroups,
    getGroup,
    createGroup: ({ userId, body }) => ({
      ...world.addGroup({ ...body, owner: world.user(userId) }),
      role: 'admin',
    }),
    previewAccountDeletion: () => [],
  };
};
