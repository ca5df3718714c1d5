import { grantOperator } from '@hanekumi/server/src/modules/operators/operators.service';
import { createCsvFile } from '../api/tableFiles';
import { openConsole } from './support/console';
import { previewImport } from './support/consoleImport';
import { expect, test } from './support/fixtures';
import { press } from './support/pressing';

test('an operator signs in with the mailed code in Japanese, and signs out', async ({
  openApp,
  server,
}) => {
  const email = 'console-sign-in@example.com';
  await grantOperator(server.db, email);
  const page = await openApp(null, '/admin');

  await page.getByRole('link', { name: '日本語' }).click();
  await page.getByLabel('メールアドレス').fill(email);
  await press(page, '確認コードを送信');
  await expect(page.getByLabel('確認コード')).toBeFocused();
  await page.getByLabel('確認コード').fill(server.lastCodeFor(email));
  await press(page, 'ログイン');
  await expect(page.getByRole('link', { name: '会場・ショップ' })).toBeInViewport({ ratio: 1 });

  await press(page, 'ログアウト');
  await page.waitForURL('**/sign-in');
  await page.goto('/admin/venues');
  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible();
});

test('an operator corrects a rejected venue file, previews it and imports it', async ({
  openApp,
  server,
}) => {
  const validLines = ['青森市 体育施設', '名称,緯度,経度', 'ねぶた体育館,４０．８２,140.74'];
  const page = await openConsole({ openApp, server });
  await page.getByRole('link', { name: 'Venues' }).click();
  await page.getByRole('link', { name: 'Import a file' }).click();
  await page.getByLabel('Kind').selectOption('Tournament venue');

  await previewImport(page, createCsvFile([...validLines, 'りんごアリーナ,,140.75']));
  await expect(page.getByRole('row', { name: /^4 .*latitude.*is empty/ })).toBeVisible();

  await previewImport(page, createCsvFile([...validLines, 'りんごアリーナ,40.83,140.75']));
  await expect(page.getByRole('row', { name: /ねぶた体育館/ })).toContainText('40.82000');
  await press(page, 'Import 2 rows');
  await expect(page.getByRole('status')).toHaveText('Imported 2 rows.');
  await expect(page.getByRole('row', { name: /りんごアリーナ/ })).toContainText('Tournament venue');
});
