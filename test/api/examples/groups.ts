import { randomUUID } from 'node:crypto';

const ofGroup = ({ group }) => ({ params: { groupId: group.id } });
const ofMember = ({ group, member }) => ({ params: { groupId: group.id, memberId: member.id } });

export const groupExamples = {
  listGroups: () => ({}),
  createGroup: () => ({ body: { id: randomUUID(), name: 'Tuesday Club' } }),
  getGroup: ofGroup,
  renameGroup: (world) => ({ ...ofGroup(world), body: { name: 'Friday Club' } }),
  deleteGroup: ofGroup,
  handOverGroup: (world) => ({ ...ofGroup(world), body: { memberId: world.member.id } }),
  setMemberRole: (world) => ({ ...ofMember(world), body: { role: 'admin' } }),
  removeMember: ofMember,
  leaveGroup: ofGroup,
};
