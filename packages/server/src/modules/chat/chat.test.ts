import { randomUUID } from 'node:crypto';
import { CHAT_PAGE_SIZE } from '@hanekumi/shared';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import { sendMessage } from './messages.service';

const server = useTestServer();

async function chatRoom() {
  const world = await twoClubs(server);
  const params = { groupId: world.group.id };
  const about = ({ id }) => ({ params: { ...params, messageId: id } });
  return {
    ...world,
    params,
    about,
    say: (user, body, id = randomUUID()) =>
      user.api.sendMessage({ ...about({ id }), body: { body } }),
    read: (user, before?) => user.api.listMessages({ params, query: { before } }),
    poll: (user, after) => user.api.pollChat({ params, query: { after } }),
  };
}

const bodies = ({ messages }) => messages.map(({ body }) => body);

test('a poll cannot pass over a message that commits late', async () => {
  const { owner, admin, member, about, say, poll } = await chatRoom();
  let quick;
  const meanwhile = await server.db.transaction(async (tx) => {
    await sendMessage(tx, admin.id, about({ id: randomUUID() }).params, 'slow');
    quick = say(member, 'quick');
    await waitForBlockedQuery(server);
    return poll(owner, 0);
  });
  await quick;
  expect(meanwhile.messages).toEqual([]);
  expect(bodies(await poll(owner, meanwhile.cursor))).toEqual(['slow', 'quick']);
});

test('history and polls page through simultaneous messages in one order', async () => {
  const { owner, member, say, read, poll } = await chatRoom();
  const total = CHAT_PAGE_SIZE + 5;
  await Promise.all(Array.from({ length: total }, (_, n) => say(n % 2 ? owner : member, `${n}`)));

  const newest = await read(member);
  const oldest = await read(member, newest.messages.at(-1).position);
  const first = await poll(member, 0);
  const second = await poll(member, first.cursor);
  expect([newest, oldest, first, second].map(({ hasMore }) => hasMore)).toEqual([
    true,
    false,
    true,
    false,
  ]);
  const polled = [first, second].flatMap(bodies);
  expect(new Set(polled).size).toBe(total);
  expect([newest, oldest].flatMap(bodies).reverse()).toEqual(polled);
  expect(await poll(member, second.cursor)).toEqual({
    messages: [],
    cursor: newest.cursor,
    hasMore: false,
  });
});

test('a poll with nothing new costs one prepared query after the token look-up', async () => {
  const { member, poll } = await chatRoom();
  const queries = jest.spyOn(server.db.$client, 'query');
  await poll(member, 0);
  expect(queries.mock.calls.map(([{ name }]) => name)).toEqual(['live_session', 'chat_revision']);
  queries.mockRestore();
});

test('a resend neither duplicates a message, nor revives it, nor takes over its id', async () => {
  const { admin, member, about, say, read } = await chatRoom();
  const id = randomUUID();
  const [sent, resent] = await Promise.all([say(member, 'Hello', id), say(member, 'Hello', id)]);
  expect(resent).toEqual(sent);
  await expect(say(admin, 'Mine now', id)).rejects.toMatchObject({ code: 'not_found' });

  await member.api.deleteMessage(about(sent));
  await say(member, 'Hello', id);
  expect(bodies(await read(admin))).toEqual([null]);
});

test('a message holds 1,000 characters, and an emoji is one', async () => {
  const { member, say } = await chatRoom();
  expect((await say(member, '🏸'.repeat(1000))).body).toBe('🏸'.repeat(1000));
  for (const body of ['あ'.repeat(1001), ' \u3000\n']) {
    await expect(say(member, body)).rejects.toMatchObject({ code: 'invalid_input' });
  }
});

test('authors and admins delete, and open chats hear of it', async () => {
  const { owner, admin, member, about, say, read, poll } = await chatRoom();
  const message = await say(owner, 'Wrong gym');
  const { cursor } = await read(member);
  await expect(member.api.deleteMessage(about(message))).rejects.toMatchObject({
    code: 'forbidden',
  });

  await admin.api.deleteMessage(about(message));
  expect((await poll(member, cursor)).messages).toMatchObject([
    { id: message.id, position: message.position, body: null },
  ]);
});

test("a removed member's messages stay, and the chat closes to them", async () => {
  const { admin, member, params, say, read, poll } = await chatRoom();
  await say(member, 'Thanks for everything');
  await admin.api.removeMember({ params: { ...params, memberId: member.id } });

  expect((await read(admin)).messages).toMatchObject([
    { body: 'Thanks for everything', author: { displayName: 'Member' } },
  ]);
  await expect(poll(member, 0)).rejects.toMatchObject({ code: 'not_found' });
});

test("unread counts hold other people's standing messages since joining and last reading", async () => {
  const { owner, member, outsider, params, about, say } = await chatRoom();
  const first = await say(owner, 'One');
  await say(owner, 'Two');
  await say(member, 'Mine');
  await owner.api.deleteMessage(about(await say(owner, 'Oops')));
  expect(await member.api.listUnreadChats()).toEqual([{ ...params, count: 2 }]);

  await member.api.markChatRead({ params, body: { position: first.position } });
  await member.api.markChatRead({ params, body: { position: 0 } });
  expect(await member.api.listUnreadChats()).toEqual([{ ...params, count: 1 }]);

  const { token } = await owner.api.createInvite({ body: params });
  await outsider.api.acceptInvite({ params: { token } });
  expect(await outsider.api.listUnreadChats()).toEqual([]);
});

test('a block hides a person, even a former member, from the blocker alone', async () => {
  const { owner, admin, member, params, say, read, poll } = await chatRoom();
  await say(admin, 'Rude');
  await admin.api.leaveGroup({ params });
  const ofAdmin = { params: { personId: admin.id } };
  await member.api.blockPerson(ofAdmin);

  expect([await read(member), await poll(member, 0)].flatMap(bodies)).toEqual([]);
  expect(await member.api.listUnreadChats()).toEqual([]);
  expect(bodies(await read(owner))).toEqual(['Rude']);
  await member.api.unblockPerson(ofAdmin);
  expect(bodies(await read(member))).toEqual(['Rude']);
});

test('a report reaches each admin once, and only they see it', async () => {
  const { owner, admin, member, params, about, say, read } = await chatRoom();
  const message = await say(owner, 'Buy my rackets');
  await member.api.reportMessage(about(message));
  await member.api.reportMessage(about(message));

  const notified = await server.query('select user_id from notifications where user_id = any($1)', [
    [owner.id, admin.id, member.id],
  ]);
  expect(notified.map((row) => row.user_id).sort()).toEqual([owner.id, admin.id].sort());
  expect((await read(member)).messages).toMatchObject([{ reported: false }]);
  expect(await admin.api.listReportedMessages({ params })).toMatchObject([
    { id: message.id, reported: true },
  ]);

  await admin.api.dismissReport(about(message));
  expect(await admin.api.listReportedMessages({ params })).toEqual([]);
});

describe('notifications', () => {
  const runNotificationJob = () => server.runJobs({ minutes: 1 });

  async function runNotificationAndMailJobs() {
    await runNotificationJob();
    await server.runJobs({ minutes: 10 });
  }

  test("a group's messages collapse into one notification, which alerts again", async () => {
    const { owner, member, params, say } = await chatRoom();
    await member.api.registerForPush({ body: { platform: 'ios' } });
    await say(owner, 'One');
    await runNotificationJob();
    const [{ id }] = await member.api.listPushMessages();
    await member.api.confirmPushMessages({ body: { ids: [id] } });

    await say(owner, 'Two');
    await say(owner, 'Three');
    await runNotificationJob();
    const expected = [{ id, read: false, notice: { kind: 'chat_message', ...params } }];
    expect(await member.api.listPushMessages()).toMatchObject(expected);
    expect(await member.api.listNotifications()).toMatchObject(expected);
  });

  test('the author is not notified', async () => {
    const { owner, say } = await chatRoom();
    await say(owner, 'Hello');
    await runNotificationJob();
    expect(await owner.api.listNotifications()).toEqual([]);
  });

  test('a member who has already read the message is not notified', async () => {
    const { owner, member, params, say } = await chatRoom();
    const { position } = await say(owner, 'Hello');
    await member.api.markChatRead({ params, body: { position } });
    await runNotificationJob();
    expect(await member.api.listNotifications()).toEqual([]);
  });

  test("a blocked author's message does not repeat the alert for an older one", async () => {
    const { owner, admin, member, say } = await chatRoom();
    await say(owner, 'Hello');
    await runNotificationJob();
    await member.api.registerForPush({ body: { platform: 'ios' } });
    await member.api.blockPerson({ params: { personId: admin.id } });

    await say(admin, 'Rude');
    await runNotificationJob();
    expect(await member.api.listPushMessages()).toEqual([]);
  });

  test('a member who muted chat messages gets no alert and no mail', async () => {
    const { owner, member, say } = await chatRoom();
    await member.api.registerForPush({ body: { platform: 'ios' } });
    await member.api.saveNotificationSettings({
      body: { mutedKinds: ['chat_message'], mail: true },
    });
    await say(owner, 'Hello');
    await runNotificationAndMailJobs();
    expect(await member.api.listPushMessages()).toEqual([]);
    expect(server.mailsTo(member.email)).toEqual([]);
  });

  test('a second mail is sent only after the chat has been read', async () => {
    const { owner, member, params, say } = await chatRoom();
    await say(owner, 'One');
    await runNotificationAndMailJobs();
    const { position } = await say(owner, 'Two');
    await runNotificationAndMailJobs();
    expect(server.mailsTo(member.email)).toHaveLength(1);

    await member.api.markChatRead({ params, body: { position } });
    await say(owner, 'Three');
    await runNotificationAndMailJobs();
    expect(server.mailsTo(member.email)).toHaveLength(2);
  });
});
