import { randomUUID } from 'node:crypto';
import { contract } from '@hanekumi/shared';
import { addEvent, answer } from '@hanekumi/test/api/addEvent';
import { examples } from '@hanekumi/test/api/examples';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';
import { getTableName } from 'drizzle-orm';
import { hashToken } from '../../utils/secrets';
import { personalDataSources } from './personalDataSources';

const server = useTestServer();

/** Each column that holds a user's id, by foreign key or by name. */
const userColumns = () =>
  server.query(`
    select t.relname as "table", a.attname as "column", k.confdeltype in ('c', 'n') as "letsGo"
    from pg_class t
    join pg_attribute a on a.attrelid = t.oid
    left join pg_constraint k on k.contype = 'f' and k.conrelid = t.oid and a.attnum = any(k.conkey)
    where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
      and (k.confrelid = 'users'::regclass or a.attname = 'user_id')`);

const namesOf = (columns) => columns.map(({ table, column }) => `${table}.${column}`);

test('every table that refers to users is covered by the export', async () => {
  const covered = personalDataSources.flatMap(({ tables }) => tables.map(getTableName));
  const columns = await userColumns();
  expect(namesOf(columns)).toContain('friendships.friend_id');
  expect(namesOf(columns.filter(({ table }) => !covered.includes(table)))).toEqual([]);
  expect(new Set(personalDataSources.map(({ name }) => name)).size).toBe(
    personalDataSources.length,
  );
});

test('no reference blocks or outlives a deletion, but the ownership that is handed on first', async () => {
  expect(namesOf((await userColumns()).filter(({ letsGo }) => !letsGo))).toEqual([
    'groups.owner_id',
  ]);
});

test('someone who has used every feature can export, and deleting them leaves no trace', async () => {
  const world = await twoClubs(server);
  const { member } = world;
  for (const [name, endpoint] of Object.entries(contract)) {
    const stores = !['GET', 'DELETE'].includes(endpoint.method);
    if (stores && rightfulCaller(world, endpoint) === member) {
      await rawCall(server, endpoint, await examples[name](world), member.token);
      Object.assign(member, await member.api.getAccount());
    }
  }
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const search = tables.map(
    ({ tablename }) => `select '${tablename}' as name from "${tablename}" t where t::text ~ $1`,
  );
  const traces = () => server.query(search.join(' union '), [`${member.id}|${member.email}`]);
  expect((await traces()).length).toBeGreaterThan(10);

  const exported = await member.api.exportMyData();
  expect(exported).toMatchObject({
    version: 1,
    account: { email: member.email },
    groups: {
      memberships: expect.arrayContaining([
        expect.objectContaining({ name: 'Sakura Club', isOwner: false }),
      ]),
    },
  });
  for (const secret of [hashToken(member.token), world.owner.email]) {
    expect(JSON.stringify(exported)).not.toContain(secret);
  }

  await member.api.deleteAccount();
  await server.runJobs();
  expect(await traces()).toEqual([]);
  await expect(member.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
});

test("a group's only admin is refused until another can take it over", async () => {
  const { owner, admin, member, group } = await twoClubs(server);
  const alone = await server.addGroup(owner);
  const led = await server.addGroup(owner, { members: [member] });
  expect(await owner.api.previewAccountDeletion()).toMatchObject([
    { id: group.id, outcome: 'passed_on', heirName: 'Admin' },
    { id: alone.id, outcome: 'deleted' },
    { id: led.id, outcome: 'needs_admin' },
  ]);
  await expect(owner.api.deleteAccount()).rejects.toMatchObject({ code: 'only_admin' });
  expect(await owner.api.listGroups()).toMatchObject(Array(3).fill({ ownerId: owner.id }));

  await owner.api.setMemberRole({
    params: { groupId: led.id, memberId: member.id },
    body: { role: 'admin' },
  });
  await owner.api.deleteAccount();
  expect(await member.api.listGroups()).toMatchObject([
    { ownerId: admin.id },
    { ownerId: member.id },
  ]);
  expect(await server.query('select from groups where id = $1', [alone.id])).toEqual([]);
});

test("a deleted admin's events and messages stay, and their place goes to the next in line", async () => {
  const { admin, member, group } = await twoClubs(server);
  const params = { groupId: group.id };
  const event = await addEvent(admin, group, { capacity: 1 });
  await answer(admin, event, 'yes');
  await answer(member, event, 'yes');
  await admin.api.sendMessage({
    params: { ...params, messageId: randomUUID() },
    body: { body: 'Goodbye' },
  });

  await admin.api.deleteAccount();
  const { answers } = await member.api.getEvent({ params: { eventId: event.id } });
  expect(answers).toMatchObject([{ personId: member.id, waiting: false }]);
  const { messages } = await member.api.listMessages({ params, query: {} });
  expect(messages).toMatchObject([{ body: 'Goodbye', author: null }]);
});

test("deleting an account removes its name from other people's inboxes", async () => {
  const { owner, member } = await twoClubs(server);
  await member.api.requestFriend({ params: { personId: owner.id } });
  expect(await owner.api.listNotifications()).toMatchObject([{ notice: { name: 'Member' } }]);

  await member.api.deleteAccount();
  expect(await owner.api.listNotifications()).toEqual([]);
});
