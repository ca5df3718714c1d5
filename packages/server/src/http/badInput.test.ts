import { API_PREFIX, contract, REQUEST_PARTS } from '@hanekumi/shared';
import { examples } from '@hanekumi/test/api/examples';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';
import fc from 'fast-check';
import supertest from 'supertest';

const server = useTestServer();

const DEEP = JSON.parse('['.repeat(500) + ']'.repeat(500));
/** No field anywhere accepts these. */
const NEVER_VALID = {
  params: ['a\0b'],
  query: ['a\0b'],
  body: ['a\0b', '\ud83c', 'x'.repeat(50_000), DEEP],
};
/** Some field might accept one of these, but none may break the server. */
const ODD = [
  1e308,
  2 ** 31,
  2 ** 53,
  -1,
  0.5,
  true,
  null,
  {},
  ['a', 'b'],
  "'; --%_\\",
  '0000-01-01',
];
const ODD_TRIES = 24;

function fieldPaths(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Array.isArray(value) ? Object.keys(value).slice(0, 1) : Object.keys(value);
  return keys.flatMap((key) => [[...path, key], ...fieldPaths(value[key], [...path, key])]);
}

function withValue(request, path, value) {
  const copy = JSON.parse(JSON.stringify(request));
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

const takingInput = Object.entries(contract).filter(([, endpoint]) =>
  REQUEST_PARTS.some((part) => part in endpoint),
);

test.each(takingInput)('%s refuses bad input by name', async (name, endpoint) => {
  const world = await twoClubs(server);
  const request = await examples[name](world);
  const token = rightfulCaller(world, endpoint)?.token;
  const send = (path, value) => rawCall(server, endpoint, withValue(request, path, value), token);
  const paths = REQUEST_PARTS.flatMap((part) => fieldPaths(request[part], [part]));
  expect(paths).not.toEqual([]);

  for (const path of paths.filter(({ length }) => length === 2)) {
    for (const value of NEVER_VALID[path[0]]) {
      const { status, body } = await send(path, value);
      expect(`${status} ${Object.keys(body.fields ?? {})}`).toMatch(
        new RegExp(`^400 .*${path[1]}`),
      );
    }
  }
  const oddInput = fc.tuple(
    fc.constantFrom(...paths),
    fc.constantFrom(...ODD, world.otherGroup.id, world.outsider.id),
  );
  for (const [path, value] of fc.sample(oddInput, ODD_TRIES)) {
    const { status, text } = await send(path, value);
    expect({ path, value, failed: status >= 500 }).toEqual({ path, value, failed: false });
    expect(text).not.toContain(world.otherGroup.name);
    expect(text).not.toContain(world.outsider.email);
  }
});

test.each([
  ['malformed JSON', '{"email":', 400, 'malformed_request'],
  ['an oversized body', JSON.stringify({ email: 'x'.repeat(300_000) }), 413, 'too_large'],
])('%s is refused', async (_, body, status, code) => {
  const response = await supertest(server.url)
    .post(`${API_PREFIX}/auth/codes`)
    .type('json')
    .send(body);
  expect([response.status, response.body.code]).toEqual([status, code]);
});
