import { examples } from '@hanekumi/test/api/examples';
import { rawCall } from '@hanekumi/test/api/rawCall';
import { listFields, replaceField } from '@hanekumi/test/api/requestFields';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { rightfulCaller, twoClubs } from '@hanekumi/test/api/twoClubs';
import { API_PREFIX, contract, REQUEST_PARTS } from '@hanekumi/shared';
import supertest from 'supertest';

const server = useTestServer();

const buildNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** No field anywhere accepts these. */
const INVALID_VALUES = {
  params: ['a\0b'],
  query: ['a\0b'],
  body: ['a\0b', '\ud83c', 'x'.repeat(50_000), JSON.parse(buildNestedJson(500))],
};

/** Some field might accept one of these, but none may cause a server error. */
const EDGE_VALUES = [
  ...[1e308, 2 ** 15, 2 ** 31, 2 ** 53 - 1, -1, 0, 5e-324],
  ...[true, null, {}, [], ['a', 'b'], '', "'; --%_\\"],
  ...['0000-01-01', '2027-02-30', '2199-12-31T23:59:59-23:59'],
];

const endpointsWithInput = Object.entries(contract).filter(([, endpoint]) =>
  REQUEST_PARTS.some((part) => part in endpoint),
);

describe.each(endpointsWithInput)('%s', (name, endpoint) => {
  let paths;
  let sendWith;

  beforeAll(async () => {
    const world = await twoClubs(server);
    const request = await examples[name](world);
    const token = rightfulCaller(world, endpoint)?.token;
    paths = listFields(request).map(({ path }) => path);
    sendWith = (path, value) =>
      rawCall(server, endpoint, replaceField(request, path, value), token);
  });

  test('refuses an invalid value with 400 and the name of its field', async () => {
    expect.hasAssertions();
    for (const [part, field] of paths.filter(({ length }) => length === 2)) {
      for (const value of INVALID_VALUES[part]) {
        const { status, body } = await sendWith([part, field], value);
        expect(`${status} ${Object.keys(body.fields ?? {})}`).toMatch(
          new RegExp(`^400 .*${field}`),
        );
      }
    }
  });

  test('gives no server error for an edge value in any field', async () => {
    const failures = [];
    for (const path of paths) {
      // A 429 would hide what the handler does with the value.
      if (endpoint.limit) await server.query('delete from rate_limits');
      const responses = await Promise.all(EDGE_VALUES.map((value) => sendWith(path, value)));
      const values = EDGE_VALUES.filter((_, index) => responses[index].status >= 500);
      if (values.length > 0) failures.push({ path, values });
    }
    expect(failures).toEqual([]);
  });
});

test.each([
  ['malformed JSON', '{"email":', 400, 'malformed_request'],
  ['a body that is not an object', '[]', 400, 'invalid_input'],
  ['a body nested 100,000 deep', buildNestedJson(100_000), 400, 'invalid_input'],
  ['an unknown field', '{"email":"aiko@example.com","role":"admin"}', 400, 'invalid_input'],
  ['an oversized body', JSON.stringify({ email: 'x'.repeat(300_000) }), 413, 'too_large'],
])('%s is refused', async (_, body, status, code) => {
  const response = await supertest(server.url)
    .post(`${API_PREFIX}/auth/codes`)
    .type('json')
    .send(body);
  expect([response.status, response.body.code]).toEqual([status, code]);
});

test('a path with malformed percent-encoding is refused', async () => {
  const response = await fetch(`${server.url}${API_PREFIX}/invites/%E0%A4%A`);
  expect(await response.json()).toMatchObject({ code: 'malformed_request' });
});
