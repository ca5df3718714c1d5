import { rawCall } from '@hanekumi/test/api/rawCall';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { contract, REQUEST_PARTS } from '@hanekumi/shared';
import { z } from 'zod';

const server = useTestServer();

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
