import { randomUUID } from 'node:crypto';
import { MAX_GROUP_MEMBERS, MAX_GROUPS_PER_USER } from '@hanekumi/shared';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';

const server = useTestServer();

const roles = async (user, groupId) =>
  (await user.api.getGroup({ params: { groupId } })).members.map(
    ({ displayName, role }) => `${displayName} ${role}`,
  );

test('creating a group twice makes one, which its id gives nobody else', async () => {
  const [founder, stranger] = await Promise.all([server.addUser(), server.addUser()]);
  const body = { id: randomUUID(), name: ' Tuesday Club ' };
  await Promise.all([founder.api.createGroup({ body }), founder.api.createGroup({ body })]);

  await expect(stranger.api.createGroup({ body })).rejects.toMatchObject({ code: 'not_found' });
  expect(await founder.api.listGroups()).toEqual([
    { id: body.id, name: 'Tuesday Club', ownerId: founder.id, role: 'admin', memberCount: 1 },
  ]);
});

test('the owner stays an admin until the group is handed over', async () => {
  const { owner, admin, member, group } = await twoClubs(server);
  const params = { groupId: group.id };
  const ofOwner = { ...params, memberId: owner.id };
  for (const attempt of [
    () => owner.api.leaveGroup({ params }),
    () => admin.api.removeMember({ params: ofOwner }),
    () => admin.api.setMemberRole({ params: ofOwner, body: { role: 'member' } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'owner_must_hand_over' });
  }

  await owner.api.handOverGroup({ params, body: { memberId: member.id } });
  await owner.api.leaveGroup({ params });
  expect(await roles(member, group.id)).toEqual(['Admin admin', 'Member admin']);
});

test('a demotion takes effect on the next request', async () => {
  const { owner, admin, group } = await twoClubs(server);
  const params = { groupId: group.id };
  await admin.api.renameGroup({ params, body: { name: 'Renamed' } });
  await owner.api.setMemberRole({
    params: { ...params, memberId: admin.id },
    body: { role: 'member' },
  });

  await expect(admin.api.renameGroup({ params, body: { name: 'Again' } })).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await admin.api.getGroup({ params })).toMatchObject({ name: 'Renamed', role: 'member' });
});

test('a hand-over that races the heir leaving still leaves an owner who is an admin', async () => {
  const { owner, member } = await twoClubs(server);
  for (let round = 0; round < 8; round++) {
    const params = { groupId: (await server.addGroup(owner, { members: [member] })).id };
    const outcomes = await Promise.allSettled([
      owner.api.handOverGroup({ params, body: { memberId: member.id } }),
      member.api.leaveGroup({ params }),
    ]);
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    const { ownerId, members } = await owner.api.getGroup({ params });
    expect(members).toContainEqual(expect.objectContaining({ id: ownerId, role: 'admin' }));
  }
});

test('a full group, and a person in too many, are refused with nothing used up', async () => {
  const { owner, outsider, group } = await twoClubs(server);
  await server.query(
    `with crowd as (insert into users (level) select 3 from generate_series(4, $2) returning id)
     insert into memberships (group_id, user_id, role) select $1, id, 'member' from crowd`,
    [group.id, MAX_GROUP_MEMBERS],
  );
  const { token } = await owner.api.createInvite({ body: { groupId: group.id } });
  await expect(outsider.api.acceptInvite({ params: { token } })).rejects.toMatchObject({
    code: 'group_full',
  });
  expect(await owner.api.listOpenInvites({ params: { groupId: group.id } })).toHaveLength(1);

  await Promise.all(
    Array.from({ length: MAX_GROUPS_PER_USER - 1 }, () => server.addGroup(outsider)),
  );
  await expect(
    outsider.api.createGroup({ body: { id: randomUUID(), name: 'One more' } }),
  ).rejects.toMatchObject({ code: 'too_many_groups' });
  expect(await outsider.api.listGroups()).toHaveLength(MAX_GROUPS_PER_USER);
});
