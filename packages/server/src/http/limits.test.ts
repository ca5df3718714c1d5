import { rawCall } from '@hanekumi/test/api/rawCall';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { contract, REQUEST_PARTS } from '@hanekumi/shared';
import supertest from 'supertest';
import { z } from 'zod';

const server = useTestServer({ settings: { TRUSTED_PROXIES: '1' } });

const BOUNDING_KEYWORDS = {
  string: ['maxLength', 'pattern', 'enum', 'const'],
  array: ['maxItems', 'prefixItems'],
};

/** The paths of the strings and arrays in a JSON Schema whose length has no bound. */
function findUnboundedPaths(node, path) {
  if (typeof node !== 'object' || node === null) return [];
  const isUnbounded = BOUNDING_KEYWORDS[node.type]?.every((keyword) => !(keyword in node));
  if (isUnbounded) return [path];
  return Object.entries(node).flatMap(([key, child]) =>
    findUnboundedPaths(child, `${path}.${key}`),
  );
}

test('every string and array of every request has a maximum length or a fixed format', () => {
  const unboundedPaths = Object.entries(contract).flatMap(([name, endpoint]) =>
    REQUEST_PARTS.filter((part) => part in endpoint).flatMap((part) => {
      const schema = z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
      return findUnboundedPaths(schema, `${name}.${part}`);
    }),
  );

  expect(unboundedPaths).toEqual([]);
});

test('every public endpoint that takes input has a rate limit', () => {
  const unlimitedPaths = Object.values(contract)
    .filter((endpoint) => endpoint.access === 'public' && !endpoint.limit)
    .filter((endpoint) => REQUEST_PARTS.some((part) => part in endpoint))
    .map(({ path }) => path);

  expect(unlimitedPaths).toEqual([]);
});

test('a rate limit refuses the account that reached it, and no other', async () => {
  const endpoint = contract.exportMyData;
  const [user, otherUser] = [await server.addUser(), await server.addUser()];
  const getStatus = async ({ token }) => (await rawCall(server, endpoint, {}, token)).status;

  for (let callCount = 0; callCount < endpoint.limit.calls; callCount++) {
    expect(await getStatus(user)).toBe(200);
  }

  expect(await getStatus(user)).toBe(429);
  expect(await getStatus(otherUser)).toBe(200);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:2::1', '2001:db8:0:3::1', 200],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
])('once %s has reached a rate limit, %s gets %d', async (firstIp, secondIp, expectedStatus) => {
  const requestFrom = (ip) =>
    supertest(server.url).get('/api/v1/weather?lat=35&lng=139').set('X-Forwarded-For', ip);
  await requestFrom(firstIp);
  await server.query('update rate_limits set points = $1', [contract.getWeather.limit.calls]);

  expect((await requestFrom(secondIp)).status).toBe(expectedStatus);
});
