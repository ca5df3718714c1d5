import { randomUUID } from 'node:crypto';
import { useTestServer } from '@hanekumi/test/api/testServer';

const server = useTestServer();

async function askForCode(email = `${randomUUID()}@example.com`) {
  await server.apiAs().requestSignInCode({ body: { email } });
  const code = server.lastCodeFor(email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}
const signIn = (email, code) => server.apiAs().createSession({ body: { email, code } });
const refusal = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );

test('a mailed code signs in once, and neither it nor the token is stored as it is', async () => {
  const { email, code } = await askForCode();
  const [stored] = await server.query('select code_hash from sign_in_codes where email = $1', [
    email,
  ]);
  expect(stored.code_hash).not.toContain(code);

  const { token, account } = await signIn(email.toUpperCase(), code);
  expect(account).toMatchObject({ email, displayName: '' });
  expect(await server.apiAs(token).getAccount()).toEqual(account);
  expect(JSON.stringify(await server.query('select * from sessions'))).not.toContain(token);
  expect(await refusal(signIn(email, code))).toBe('code_expired');

  const again = await askForCode(email);
  expect((await signIn(email, again.code)).account.id).toBe(account.id);
});

test('a code allows five tries, even when they come at once', async () => {
  const { email, code, wrong } = await askForCode();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => refusal(signIn(email, wrong))),
  );
  expect(answers.filter((answer) => answer === 'code_wrong')).toHaveLength(5);
  expect(await refusal(signIn(email, code))).toBe('code_expired');
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await askForCode();
  await server.query("update sign_in_codes set expires_at = expires_at - interval '10 minutes'");
  expect(await refusal(signIn(email, code))).toBe('code_expired');
});

test('codes are limited per address, while a whole gym can sign in from one network', async () => {
  const { email } = await askForCode();
  for (let more = 0; more < 4; more++) await askForCode(email);
  expect(await refusal(askForCode(email))).toBe('rate_limited');

  const gym = await Promise.all(Array.from({ length: 40 }, () => askForCode()));
  const sessions = await Promise.all(gym.map((person) => signIn(person.email, person.code)));
  expect(new Set(sessions.map(({ account }) => account.id)).size).toBe(40);
});

test('a token lives while it is used, and ends after 90 idle days or at sign-out', async () => {
  const user = await server.addUser();
  const idleFor = (days) =>
    server.query("update sessions set last_used_at = last_used_at - $1 * interval '1 day'", [days]);
  for (const days of [89, 89]) {
    await idleFor(days);
    expect(await refusal(user.api.getAccount())).toBe('accepted');
  }
  await idleFor(91);
  expect(await refusal(user.api.getAccount())).toBe('unauthorized');

  const leaver = await server.addUser();
  await leaver.api.deleteSession();
  expect(await refusal(leaver.api.getAccount())).toBe('unauthorized');
});
