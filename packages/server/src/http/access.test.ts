import { contract } from '@hanekumi/shared';
import { examples } from '@hanekumi/test/api/examples';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';

const server = useTestServer();

const refusedBy = {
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
  for (const role of refusedBy[endpoint.access]) {
    const { status } = await callAs(world[role]);
    expect(`${role} ${status}`).toMatch(/ 40[34]$/);
  }
  const { status, text } = await callAs(rightfulCaller(world, endpoint));
  expect(`${status} ${text}`).toMatch(/^20[04]/);
});
