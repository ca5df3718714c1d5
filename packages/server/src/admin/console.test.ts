import { consoleBrowser, operatorBrowser } from '@hanekumi/test/api/consoleBrowser';
import { useTestServer } from '@hanekumi/test/api/testServer';
import supertest from 'supertest';
import { createApp } from '../app';
import { grantOperator, revokeOperator } from '../modules/operators/operators.service';
import { sections } from './sections';

const server = useTestServer();

const SOME_ID = '00000000-0000-4000-8000-000000000000';
const routes = sections
  .flatMap((section) => Object.keys(section.routes))
  .map((route) => route.replace(/:\w+/g, SOME_ID).split(' '))
  .map(([method, path]) => ({ verb: method.toLowerCase(), path }));

const isSignInPage = ({ text }) => text.includes('action="/admin/sign-in"');
const gym = { name: 'Gym', kind: 'practice', position: '35.68, 139.76' };

test('every route sends a stranger to sign in', async () => {
  for (const { verb, path } of routes) {
    const { headers } = await supertest(server.url)[verb](path);
    expect([path, headers.location]).toEqual([path, '/admin/sign-in']);
  }
});

test("every post needs this session's CSRF token", async () => {
  const [operator, other] = [await operatorBrowser(server), await operatorBrowser(server)];
  const csrfToken = /name="csrfToken" value="([^"]+)"/.exec((await other.get('/admin')).text)[1];
  for (const { path } of routes.filter(({ verb }) => verb === 'post')) {
    expect([path, (await operator.post(path, { csrfToken })).status]).toEqual([path, 403]);
  }
  expect((await operator.post('/admin/sign-out', { csrfToken: '' })).status).toBe(403);
});

test('no route fails on an empty form, a missing record or a strange query', async () => {
  const operator = await operatorBrowser(server);
  for (const { verb, path } of routes) {
    const { status } = await operator[verb](`${path}?page=-1e99&q=%00%25&q=\\`);
    expect(`${verb} ${path} ${status}`).toMatch(/ (200|4\d\d)$/);
  }
  expect((await operator.get('/admin/venues/not-an-id')).status).toBe(404);
});

test('signing in takes the mailed code and the operator role', async () => {
  const browser = consoleBrowser(server);
  const { email } = await server.addUser();
  expect((await browser.signIn(email)).text).toContain('not an operator');
  expect(isSignInPage(await browser.get('/admin'))).toBe(true);

  await grantOperator(server.db, email);
  await browser.post('/admin/sign-in', { email });
  expect((await browser.post('/admin/sign-in', { email, code: 'x' })).text).toContain('not right');
  expect(isSignInPage(await browser.signIn(email))).toBe(false);
});

test('signing out and losing the role both end access at once', async () => {
  const [leaving, revoked] = [await operatorBrowser(server), await operatorBrowser(server)];
  await leaving.post('/admin/sign-out');
  await revokeOperator(server.db, revoked.email);
  expect(isSignInPage(await leaving.get('/admin/venues'))).toBe(true);
  expect(isSignInPage(await revoked.get('/admin/venues'))).toBe(true);
});

test('behind https, cookies are secure and out of reach of scripts', async () => {
  const settings = { ...server.dependencies.settings, PUBLIC_URL: 'https://hanekumi.example' };
  const app = createApp({ ...server.dependencies, settings });
  const { headers } = await supertest(app).get('/admin/sign-in?language=en');
  expect(headers['set-cookie']).toHaveLength(2);
  for (const cookie of headers['set-cookie']) {
    expect(cookie).toMatch(/Path=\/admin;.*HttpOnly; Secure; SameSite=Lax/);
  }
});

test('the chosen language outlasts the page and outranks the browser', async () => {
  const browser = consoleBrowser(server);
  await browser.get('/admin/sign-in?language=ja');
  expect((await browser.get('/admin/sign-in')).text).toMatch(/^<!doctype html><html lang="ja">/);
});

test('a refused form keeps what was typed, and typed markup stays text', async () => {
  const operator = await operatorBrowser(server);
  const name = '<script>alert(1)</script>';
  const refused = await operator.post('/admin/venues/new', {
    ...gym,
    name,
    position: '139.76, 35.68',
    url: 'javascript:alert(1)',
  });
  expect(refused.text).toContain('latitude first');
  expect(refused.text).toContain('starts with https://');
  expect(refused.text).toContain('value="139.76, 35.68"');

  await operator.post('/admin/venues/new', { ...gym, name, note: 'a\0b' });
  for (const { text } of [refused, await operator.get('/admin/venues')]) {
    expect(text).toContain('&lt;script&gt;');
    expect(text).not.toContain(name);
  }
});

test('the server refuses a copy of the session cookie after 7 days', async () => {
  const operator = await operatorBrowser(server);
  const { cookies } = (await operator.get('/admin/venues')).request;
  const getStatus = async () =>
    (await supertest(server.url).get('/admin/venues').set('Cookie', cookies)).status;
  expect(await getStatus()).toBe(200);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 86_400_000);
  expect(await getStatus().finally(() => clock.mockRestore())).toBe(303);
});
