import { centreOf, dragWithoutDropping, press } from './support/courtTools';
import { expect, test } from './support/fixtures';

test('the timer keeps to the clock through the background, a pause and a restart', async ({
  openApp,
}) => {
  const page = await openApp(null, '/timer');
  await press(page, 'Increase Work');
  await press(page, 'Save as a preset');
  await page.getByLabel('Preset name').fill('Corners');
  await press(page, 'Save');
  await page.getByRole('button', { name: /^Tabata/ }).click();
  await page.clock.install();
  await page.reload();
  await page.getByRole('button', { name: /^Corners/ }).click();
  await press(page, 'Start');
  await expect(page.getByText('Get ready')).toBeVisible();

  // One jump with no ticks in between, as in the background.
  await page.clock.fastForward('01:45');
  await expect(page.getByText('Set 3 of 8')).toBeVisible();
  await press(page, 'Pause');
  await press(page, 'Skip ahead');
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('0:15');
  await press(page, 'Resume');
  await expect(page.getByText('Rest')).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(page.getByText('Finished')).toBeVisible();
});

test('the handbook is searched in any kana, and shows the doubles service order', async ({
  openApp,
}) => {
  const page = await openApp(null, '/handbook', { language: 'ja' });
  await page.getByRole('button', { name: /^コートとライン/ }).click();
  await page.getByRole('button', { name: /^ラインの名前は/ }).click();
  await expect(page.getByRole('img', { name: /コート図/ })).toBeVisible();

  await page.context().setOffline(true);
  await press(page, '戻る');
  await press(page, '戻る');
  const search = page.getByLabel('ルールやコールを検索');
  await search.fill('おふさいど');
  await expect(page.getByText('該当する記事がありません')).toBeVisible();
  await search.fill('ﾀﾞﾌﾞﾙｽ じゅんばん');
  await page.getByRole('button', { name: /^ダブルスで次に/ }).click();
  await expect(page.getByRole('img', { name: 'Dが左からAへサーブ' })).toBeVisible();
});

test('the shuttle guide falls back to 20 °C when location is denied @acceptance-11', async ({
  openApp,
}) => {
  const page = await openApp(null, '/shuttle');
  await expect(page.getByText('Temperature unavailable')).toBeVisible();
  await expect(page.getByText('20 °C', { exact: true })).toBeVisible();
  await expect(page.getByTestId('suggested-speed')).toHaveText('3');
});

test('the shuttle guide follows the slider or the weather', async ({ openApp }) => {
  const page = await openApp(null, '/shuttle');
  const middle = await centreOf(page.getByRole('slider'));
  await dragWithoutDropping(page, middle, { ...middle, x: 5 });
  await page.mouse.up();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '-5');
  await expect(page.getByTestId('suggested-speed')).toHaveText('4');

  await expect(page.getByText('7–13 °C')).toBeHidden();
  await press(page, "Makers' ranges");
  await expect(page.getByText('7–13 °C')).toBeVisible();

  await page.evaluate(() => (window.recorders.location.position = { lat: 35.68, lng: 139.77 }));
  await press(page, 'Use my location');
  const outdoors = parseInt(await page.getByText('°C outdoors near you').textContent());
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', String(outdoors));
});
