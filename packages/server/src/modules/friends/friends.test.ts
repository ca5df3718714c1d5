import { befriend } from '@hanekumi/test/api/befriend';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';

const server = useTestServer();

const about = ({ id }) => ({ params: { personId: id } });
const friendsOf = async ({ api }) =>
  (await api.listFriends()).map(({ displayName, status }) => `${displayName} ${status}`);
const noticeCount = async ({ id }) =>
  (await server.query('select from notifications where user_id = $1', [id])).length;

test('only the person asked can accept, and either can end the friendship', async () => {
  const { owner, member } = await twoClubs(server);
  await member.api.requestFriend(about(owner));
  await member.api.requestFriend(about(owner));
  await expect(member.api.acceptFriend(about(owner))).rejects.toMatchObject({ code: 'not_found' });
  expect([await friendsOf(member), await friendsOf(owner)]).toEqual([
    ['Owner sent'],
    ['Member received'],
  ]);
  expect(await noticeCount(owner)).toBe(1);

  await owner.api.acceptFriend(about(member));
  expect(await friendsOf(member)).toEqual(['Owner accepted']);
  await owner.api.removeFriend(about(member));
  expect([await friendsOf(member), await friendsOf(owner)]).toEqual([[], []]);
});

test('requests that cross make one friendship', async () => {
  const { owner, member } = await twoClubs(server);
  await Promise.all([
    member.api.requestFriend(about(owner)),
    owner.api.requestFriend(about(member)),
  ]);
  expect([await friendsOf(member), await friendsOf(owner)]).toEqual([
    ['Owner accepted'],
    ['Member accepted'],
  ]);
});

test('a personal link stays the same until it is renewed', async () => {
  const { member, outsider } = await twoClubs(server);
  const { token } = await member.api.getFriendLink();
  const link = { params: { token } };
  expect(await member.api.getFriendLink()).toMatchObject({ token });
  expect(await outsider.api.previewFriendLink(link)).toEqual({
    id: member.id,
    displayName: 'Member',
  });
  await expect(member.api.requestFriendByLink(link)).rejects.toMatchObject({
    code: 'person_is_you',
  });

  await member.api.renewFriendLink();
  await expect(outsider.api.requestFriendByLink(link)).rejects.toMatchObject({ status: 410 });
});

test('an admin adds accepted friends to a group, and nobody else', async () => {
  const { admin, outsider, group } = await twoClubs(server);
  const add = () =>
    admin.api.addFriendsToGroup({
      params: { groupId: group.id },
      body: { friendIds: [outsider.id] },
    });
  const { token } = await outsider.api.getFriendLink();
  await admin.api.requestFriendByLink({ params: { token } });
  await expect(add()).rejects.toMatchObject({ code: 'not_a_friend' });

  await outsider.api.acceptFriend(about(admin));
  const before = await noticeCount(outsider);
  await add();
  await add();
  expect(await outsider.api.listGroups()).toMatchObject([{}, { id: group.id, role: 'member' }]);
  expect(await noticeCount(outsider)).toBe(before + 1);
});

test('a block ends a friendship, and later requests go unseen', async () => {
  const { member, outsider } = await twoClubs(server);
  await befriend(outsider, member);
  await member.api.blockPerson(about(outsider));
  expect(await friendsOf(outsider)).toEqual([]);

  const before = await noticeCount(member);
  const { token } = await member.api.getFriendLink();
  expect(await outsider.api.requestFriendByLink({ params: { token } })).toEqual({ status: 'sent' });
  expect([await friendsOf(member), await noticeCount(member)]).toEqual([[], before]);
  expect(await member.api.listBlockedPeople()).toEqual([
    { id: outsider.id, displayName: 'Outsider' },
  ]);
});
