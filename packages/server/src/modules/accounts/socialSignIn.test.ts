import { createHash, randomUUID } from 'node:crypto';
import { startLocalIssuer } from '@hanekumi/dev/server/localIssuer';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import { signInWithProvider } from './socialSignIn.service';

const server = useTestServer();
let issuer;
beforeAll(async () => {
  issuer = await startLocalIssuer('social@example.com');
  server.dependencies.identityProviders.push(issuer.provider);
});
afterAll(() => issuer.server.stop());

const redirectOf = async (url) =>
  (await fetch(url, { redirect: 'manual' })).headers.get('location');

async function signIn(claims, proofChange = {}) {
  issuer.claims = { sub: randomUUID(), ...claims };
  const [provider] = await server.apiAs().listSignInProviders();
  const [codeVerifier, nonce] = [randomUUID().repeat(2), randomUUID()];
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: provider.redirectUri,
    state: 'ios.1',
    nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const appLink = await redirectOf(await redirectOf(`${provider.authorizationEndpoint}?${query}`));
  expect(appLink).toMatch(/^hanekumi:\/\/sign-in-return\?/);
  const code = new URL(appLink).searchParams.get('code');
  const body = {
    method: 'social',
    issuer: provider.issuer,
    code,
    codeVerifier,
    nonce,
    ...proofChange,
  };
  return (await server.apiAs().createSession({ body })).account;
}

test('only a verified address links to an existing account', async () => {
  const { id, email } = await server.addUser();
  const unverified = await signIn({ sub: 'stranger', email, email_verified: false });
  expect(unverified.email).toBeNull();
  expect((await signIn({ sub: 'stranger' })).id).toBe(unverified.id);
  expect((await signIn({ email: email.toUpperCase(), email_verified: true })).id).toBe(id);
});

test.each([
  ['issuer', { iss: 'https://issuer.example' }, {}],
  ['audience', { aud: 'another-app' }, {}],
  ['expiry', { exp: 1 }, {}],
  ['nonce', {}, { nonce: randomUUID() }],
  ['PKCE verifier', {}, { codeVerifier: 'a'.repeat(64) }],
])('a wrong %s is refused', async (_, claims, proofChange) => {
  await expect(signIn(claims, proofChange)).rejects.toMatchObject({
    code: 'social_sign_in_failed',
  });
});

test('a token that was changed after signing is refused', async () => {
  issuer.server.service.once('beforeResponse', ({ body }) => {
    const [header, payload] = body.id_token.split('.');
    body.id_token = [header, payload, body.access_token.split('.')[2]].join('.');
  });
  await expect(signIn({})).rejects.toMatchObject({ code: 'social_sign_in_failed' });
});

test('the data export lists linked identities', async () => {
  const user = await server.addUser();
  await signIn({ sub: 'exported', email: user.email, email_verified: true });

  const { account } = await user.api.exportMyData();
  expect(account.identities).toEqual([{ issuer: issuer.provider.issuer, subject: 'exported' }]);
});

test('simultaneous first sign-ins of one identity share one account', async () => {
  const provider = { issuer: 'https://id.example', identify: async () => ({ subject: 'new' }) };
  const dependencies = { ...server.dependencies, identityProviders: [provider] };
  let secondSignIn;
  const firstSession = await server.db.transaction(async (tx) => {
    const session = await signInWithProvider({ ...dependencies, db: tx }, provider);
    secondSignIn = signInWithProvider(dependencies, provider);
    await waitForBlockedQuery(server);
    return session;
  });

  expect((await secondSignIn).account.id).toBe(firstSession.account.id);
});
