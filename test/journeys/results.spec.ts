import { addResults } from '../api/addResults';
import { addVenue } from '../api/addVenue';
import { createXlsxFile } from '../api/tableFiles';
import { openConsole } from './support/console';
import { previewImport } from './support/consoleImport';
import { expect, test } from './support/fixtures';
import { press } from './support/pressing';

/** Returns the `YYYY-MM-DD` date `dayOffset` days from today, in the browser's time zone. */
function getDate(dayOffset) {
  const date = new Date(Date.now() + dayOffset * 86_400_000);
  return date.toLocaleDateString('sv', { timeZone: 'Asia/Tokyo' });
}

test('only the name matches that a player confirms reach the history and the chart', async ({
  openApp,
  server,
}) => {
  await addResults(server, [
    `Harbour Cup,${getDate(-20)},女子ダブルス,優勝,髙柳 千尋・宮﨑 舞,Minato BC`,
    `Hill Open,${getDate(-90)},女子シングルス,3位,高柳 千尋,Oka BC`,
  ]);
  const user = await server.addUser({ displayName: 'ちーちゃん', resultName: '高柳千尋' });
  const page = await openApp(user, '/history');
  const getCard = (name) => page.getByRole('group', { name });

  await expect(getCard('Harbour Cup')).toContainText('Minato BC · with 宮﨑 舞');
  await press(getCard('Hill Open'), 'Not me');
  await expect(getCard('Hill Open')).toBeHidden();
  await press(getCard('Harbour Cup'), 'That’s me');
  await expect(page.getByText('Added to your history')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /Harbour Cup/ })).toContainText('Winner');
  await expect(page.getByText('Hill Open')).toBeHidden();
  const chart = page.getByRole('img', { name: /^Monthly participation/ });
  const monthlyCounts = (await chart.getAttribute('aria-label')).match(/\d+/g).map(Number);
  expect(monthlyCounts.filter((count) => count > 0)).toEqual([1]);
});

test('a player sees the senior ranking and the finals that an operator entered', async ({
  openApp,
  server,
}) => {
  const venue = await addVenue(server, { name: 'Sapporo Hall', lat: 43.06, lng: 141.35 });
  const workbook = await createXlsxFile({
    結果: [
      ['大会名', '開催日', '種目', '順位', '氏名'],
      ['シニア選手権', getDate(-30), '45歳以上男子ダブルス', '優勝', '森 修・石川 浩'],
      [null, null, null, '準優勝', '前田 豊・藤田 洋一'],
      [null, null, '50歳以上男子ダブルス', 'ベスト8', '岡田 和夫・後藤 哲也'],
    ],
  });

  const consolePage = await openConsole({ openApp, server });
  await consolePage.getByRole('link', { name: 'Ranking' }).click();
  await consolePage.getByLabel('Name', { exact: true }).fill('Senior Finals');
  await consolePage.getByLabel('Date').fill(getDate(12));
  await consolePage.getByRole('searchbox').fill('sapporo');
  await expect(consolePage.getByLabel('Venue')).toHaveValue(venue.id);
  await consolePage.getByLabel('Guidelines').fill('The top eight pairs qualify.');
  await press(consolePage, 'Save');
  await expect(consolePage.getByRole('status')).toHaveText('Saved.');
  await consolePage.getByRole('link', { name: 'Import senior results' }).click();
  await previewImport(consolePage, workbook);
  await press(consolePage, 'Import 3 rows');
  await expect(consolePage.getByRole('status')).toHaveText('Imported 3 rows.');

  const page = await openApp(await server.addUser({ gender: 'm' }), '/ranking');
  await expect(page.getByRole('heading', { name: '45+ Men’s doubles' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Rank/ })).toHaveText(['1', '1', '3', '3']);
  await expect(page.getByText('Unofficial', { exact: true })).toBeVisible();
  await press(page, 'Age bracket');
  await page.getByRole('radio', { name: '50+' }).click();
  await expect(page.getByText('396 pts')).toHaveCount(2);

  await expect(page.getByText('12 days to go')).toBeVisible();
  await expect(page.getByText('Sapporo Hall')).toBeVisible();
  await press(page, 'Guidelines');
  await expect(page.getByText('The top eight pairs qualify.')).toBeVisible();
});
