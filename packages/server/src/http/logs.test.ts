import { Writable } from 'node:stream';
import { useTestServer } from '@hanekumi/test/api/testServer';
import winston from 'winston';
import { createLogger } from '../logger';
import { hashToken } from '../utils/secrets';

let logText;
const stream = new Writable({
  write(line, _encoding, done) {
    logText += line;
    done();
  },
});
const logger = createLogger().clear().add(new winston.transports.Stream({ stream }));
const server = useTestServer({ adapters: { logger } });

let user;
beforeEach(async () => {
  user = await server.addUser();
  logText = '';
});

/** Makes `sendRequest` fail in its query on `tableName`, which the server logs. */
async function failQueryOn(tableName, sendRequest) {
  await server.query(`alter table ${tableName} rename to renamed`);
  await expect(sendRequest()).rejects.toMatchObject({ code: 'internal' });
  await server.query(`alter table renamed rename to ${tableName}`);
  expect(logText).toContain(tableName);
}

test('a failed request is logged as one line of JSON with its route', async () => {
  await failQueryOn('users', () => user.api.getAccount());

  expect(JSON.parse(logText)).toMatchObject({ level: 'error', method: 'GET', route: '/me' });
});

test('the log holds no session token', async () => {
  await failQueryOn('sessions', () => user.api.getAccount());

  expect(logText).not.toContain(user.token);
  expect(logText).not.toContain(hashToken(user.token));
});

test('the log holds no invite token', async () => {
  const group = await server.addGroup(user);
  const { token } = await user.api.createInvite({ body: { groupId: group.id } });

  await failQueryOn('invites', () => user.api.acceptInvite({ params: { token } }));

  expect(logText).not.toContain(token);
});

test('the log holds no sign-in code or e-mail address', async () => {
  const { email } = user;
  await server.apiAs().requestSignInCode({ body: { email } });
  const code = server.lastCodeFor(email);

  await failQueryOn('sign_in_codes', () => server.apiAs().createSession({ body: { email, code } }));

  expect(logText).not.toContain(code);
  expect(logText).not.toContain(email);
});

test('the log holds no position', async () => {
  const query = { lat: 35.681236, lng: 139.767125 };

  await failQueryOn('venues', () => user.api.listNearbyVenues({ query }));

  expect(logText).not.toMatch(/35\.6812|139\.7671/);
});
