import { fillFirstProfile, signInByMail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { startProductionStack } from './support/productionStack';

test.describe.configure({ mode: 'default' });

let stack;
test.beforeAll(async () => {
  stack = await startProductionStack();
});
test.afterAll(() => stack.stop());

function readLastCode(email) {
  return /\d{6}/.exec(stack.smtpServer.getMessagesTo(email).at(-1).body)[0];
}

test('the compiled server serves an app that opens offline once visited', async ({ openApp }) => {
  const page = await openApp(null, `${stack.url}/#service-worker`);
  await signInByMail(page, { lastCodeFor: readLastCode }, 'aoi@example.com');
  await fillFirstProfile(page, 'Aoi');
  await expect(page.getByText('Aoi')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.goto(`${stack.url}/rackets/new`);

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('the browser build has a valid manifest', async ({ openApp }) => {
  const page = await openApp(null, stack.url);
  const devTools = await page.context().newCDPSession(page);

  const { errors, manifest } = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Hanekumi 羽組', display: 'kStandalone' });
});

test('the service worker leaves the privacy page to the server', async ({ openApp }) => {
  const page = await openApp(null, `${stack.url}/#service-worker`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.goto(`${stack.url}/privacy?lang=ja`);

  await expect(page.getByRole('heading', { name: 'サーバーに保存する情報' })).toBeVisible();
});
