import { randomUUID } from 'node:crypto';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';

const server = useTestServer();
const EXPIRED = { status: 410, message: 'Invite expired' };

async function invited(places?) {
  const world = await twoClubs(server);
  const groupId = world.group.id;
  const invite = await world.admin.api.createInvite({ body: { groupId, places } });
  return { ...world, groupId, invite, link: { params: { token: invite.token } } };
}

test('by default an invite lasts 7 days and admits one person, and members use no place', async () => {
  const { member, outsider, invite, link } = await invited();
  expect(invite.url).toBe(`${server.dependencies.settings.APP_URL}/invite/${invite.token}`);
  expect((Date.parse(invite.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 2);

  expect(await member.api.acceptInvite(link)).toMatchObject({ wasMember: true });
  expect(await server.apiAs().previewInvite(link)).toEqual({ groupName: 'Sakura Club' });
  expect(await outsider.api.acceptInvite(link)).toMatchObject({ wasMember: false });
  expect(await outsider.api.acceptInvite(link)).toMatchObject({ wasMember: true });

  const latecomer = await server.addUser();
  await expect(latecomer.api.acceptInvite(link)).rejects.toMatchObject(EXPIRED);
  await expect(server.apiAs().previewInvite(link)).rejects.toMatchObject(EXPIRED);
  expect(await latecomer.api.listGroups()).toEqual([]);
});

test('a crowd that scans at once takes exactly the places that there are', async () => {
  const { admin, groupId, link } = await invited(5);
  const crowd = await Promise.all(Array.from({ length: 12 }, () => server.addUser()));
  const outcomes = await Promise.allSettled(crowd.map(({ api }) => api.acceptInvite(link)));

  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(7).fill(410));
  expect((await admin.api.getGroup({ params: { groupId } })).members).toHaveLength(3 + 5);
  expect(await admin.api.listOpenInvites({ params: { groupId } })).toEqual([]);
});

test.each([
  [
    'old',
    ({ invite }) =>
      server.query('update invites set expires_at = now() where id = $1', [invite.id]),
  ],
  [
    'revoked',
    ({ owner, groupId, invite }) =>
      owner.api.revokeInvite({ params: { groupId, inviteId: invite.id } }),
  ],
  ['for a deleted group', ({ owner, groupId }) => owner.api.deleteGroup({ params: { groupId } })],
])('an invite that is %s admits nobody', async (_, end) => {
  const world = await invited(10);
  await end(world);
  await expect(world.outsider.api.acceptInvite(world.link)).rejects.toMatchObject(EXPIRED);
  expect(await world.outsider.api.listGroups()).toHaveLength(1);
});

test('a removed member needs an invite made after the removal', async () => {
  const { admin, member, groupId, link } = await invited(10);
  await admin.api.removeMember({ params: { groupId, memberId: member.id } });
  await expect(member.api.acceptInvite(link)).rejects.toMatchObject(EXPIRED);

  const { token } = await admin.api.createInvite({ body: { groupId } });
  expect(await member.api.acceptInvite({ params: { token } })).toMatchObject({ groupId });
});

test('removing an admin revokes the open invites', async () => {
  const { owner, admin, outsider, groupId, link } = await invited(10);
  await owner.api.removeMember({ params: { groupId, memberId: admin.id } });
  await expect(outsider.api.acceptInvite(link)).rejects.toMatchObject(EXPIRED);
});

test("a repeat gets the same invite, and another club's admin can neither read nor revoke it", async () => {
  const { admin, outsider, group, otherGroup } = await twoClubs(server);
  const body = { id: randomUUID(), groupId: group.id };
  const invite = await admin.api.createInvite({ body });
  expect(await admin.api.createInvite({ body })).toEqual(invite);

  await expect(
    outsider.api.createInvite({ body: { ...body, groupId: otherGroup.id } }),
  ).rejects.toMatchObject({ code: 'not_found' });
  await outsider.api.revokeInvite({ params: { groupId: otherGroup.id, inviteId: invite.id } });
  expect(await admin.api.listOpenInvites({ params: { groupId: group.id } })).toEqual([invite]);
});
