import { examples } from '@hanekumi/test/api/examples';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { readAllRows, subtractRows } from '@hanekumi/test/api/readAllRows';
import { listFields, replaceField } from '@hanekumi/test/api/requestFields';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';
import { contract, idSchema, REQUEST_PARTS } from '@hanekumi/shared';
import { z } from 'zod';

const server = useTestServer();

const REFUSED_ROLES = {
  public: [],
  user: [],
  self: ['outsider', 'admin', 'owner'],
  member: ['outsider'],
  admin: ['outsider', 'member'],
  owner: ['outsider', 'member', 'admin'],
};

test('every endpoint has an example, so that none escapes these tests', () => {
  expect(Object.keys(examples).sort()).toEqual(Object.keys(contract).sort());
});

test.each(Object.entries(contract))('%s admits only whom it declares', async (name, endpoint) => {
  const world = await twoClubs(server);
  const request = await examples[name](world);
  const callAs = (user?) => rawCall(server, endpoint, request, user?.token);

  if (endpoint.access !== 'public') expect((await callAs()).status).toBe(401);
  for (const role of REFUSED_ROLES[endpoint.access]) {
    const { status, body } = await callAs(world[role]);
    expect(`${role} ${status}`).toMatch(/ 40[34]$/);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  }
  const { status, text } = await callAs(rightfulCaller(world, endpoint));
  expect(`${status} ${text}`).toMatch(/^20[04]/);
});

test('a revoked token is refused on the next request', async () => {
  const user = await server.addUser();
  await user.api.getAccount();

  await server.query('delete from sessions where user_id = $1', [user.id]);

  await expect(user.api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('a removed member is refused on the next poll', async () => {
  const { member, group } = await twoClubs(server);
  const request = { params: { groupId: group.id }, query: { after: 0 } };
  await member.api.pollChat(request);

  await server.query('delete from memberships where user_id = $1', [member.id]);

  await expect(member.api.pollChat(request)).rejects.toMatchObject({ status: 404 });
});

const hasIdField = (schema) =>
  JSON.stringify(z.toJSONSchema(schema, { io: 'input' })).includes('"format":"uuid"');

const endpointsWithIds = Object.entries(contract).filter(([, endpoint]) =>
  REQUEST_PARTS.some((part) => part in endpoint && hasIdField(endpoint[part])),
);

// Each id of a valid request is replaced in turn by the id in the same field of another club's.
describe.each(endpointsWithIds)("%s with another club's ids", (name, endpoint) => {
  const FOREIGN_PREFIX = 'Foreign';
  const responses = [];
  let foreignRows;

  beforeAll(async () => {
    const world = await twoClubs(server);
    const request = await examples[name](world);
    const ownRows = await readAllRows(server);
    const foreignRequest = await examples[name](await twoClubs(server, FOREIGN_PREFIX));
    foreignRows = subtractRows(await readAllRows(server), ownRows);

    const token = rightfulCaller(world, endpoint)?.token;
    for (const { path, value } of listFields(foreignRequest)) {
      if (!idSchema.safeParse(value).success) continue;
      responses.push(await rawCall(server, endpoint, replaceField(request, path, value), token));
    }
  });

  test('causes no server error', () => {
    expect(responses.map(({ status }) => status).filter((status) => status >= 500)).toEqual([]);
  });

  test("reveals none of that club's names", () => {
    expect(responses.map(({ text }) => text).join()).not.toContain(FOREIGN_PREFIX);
  });

  test("changes none of that club's rows", async () => {
    expect(subtractRows(foreignRows, await readAllRows(server))).toEqual([]);
  });
});
