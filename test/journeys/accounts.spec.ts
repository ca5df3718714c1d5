import { startLocalIssuer } from '@hanekumi/dev/server/localIssuer';
import { fillFirstProfile, signInByMail } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a newcomer signs in, sets a profile and preferences, and signs out', async ({
  openApp,
  server,
}) => {
  const email = 'newcomer@example.com';
  const stored = async () =>
    (await server.query('select * from users where email = $1', [email]))[0];
  const page = await openApp(null);
  await page.getByLabel('E-mail address').fill('newcomer');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Enter an address like')).toBeVisible();

  await signInByMail(page, server, email);
  await fillFirstProfile(page, 'Aiko');
  await expect.poll(stored).toMatchObject({ display_name: 'Aiko', gender: 'f', level: 3 });

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Aiko' }).click();
  await page.getByLabel('Year of birth').fill('１９７０');
  await page.reload();
  await expect(page.getByText('Your unsaved changes were restored.')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(stored).toMatchObject({ birth_year: 1970 });

  await page.goto('/settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('radio', { name: 'ダーク' }).click();
  await expect.poll(stored).toMatchObject({ language: 'ja' });

  await page.goto('/more');
  await page.getByRole('button', { name: 'ログアウト' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'ログアウト' }).click();
  await expect(page.getByLabel('メールアドレス')).toBeVisible();
  const { id } = await stored();
  await expect
    .poll(() => server.query('select from sessions where user_id = $1', [id]))
    .toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});

test('social sign-in reaches the account that has the same verified address', async ({
  openApp,
  server,
}) => {
  const { email } = await server.addUser({ displayName: 'Chie' });
  const issuer = await startLocalIssuer(email);
  server.dependencies.identityProviders.push(issuer.provider);

  const page = await openApp(null);
  await page.getByRole('button', { name: 'Continue with Local ID' }).click();
  await expect(page.getByRole('heading', { name: 'Chie' })).toBeVisible();

  server.dependencies.identityProviders.pop();
  await page.close();
  await issuer.server.stop();
});

test('the code form survives a restart while the user reads the mail', async ({
  openApp,
  server,
}) => {
  const { email } = await server.addUser({ displayName: 'Dai' });
  const page = await openApp(null);
  const codeField = page.getByLabel('Code', { exact: true });
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(codeField).toBeVisible();

  await page.reload();
  await codeField.fill(server.lastCodeFor(email));
  await codeField.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dai' })).toBeVisible();
});
