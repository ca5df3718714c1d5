import { aCost, aMatch, aRacket, aRestring, saveRecords } from '../api/recordBuilders';
import { expect, test } from './support/fixtures';
import { findPageProblems } from './support/pageProblems';

const press = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function expectNothingUnsent(page) {
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/outbox/'))),
    )
    .toEqual([]);
}

async function expectAccessible(page) {
  expect(await findPageProblems(page)).toEqual([]);
}

test('a new account starts empty, and counts the days since a restring @acceptance-1 @acceptance-6', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.addUser());
  await page.clock.setFixedTime('2027-03-05T12:00+09:00');
  await page.reload();
  await expect(shown(page, 'No rackets yet')).toBeVisible();
  await expect(shown(page, 'No activity yet')).toBeVisible();

  await press(page, 'Add a racket');
  await field(page, 'Racket name').fill('Astrox 88S');
  await press(page, 'Save');
  await expect(shown(page, 'No record')).toBeVisible();

  await press(page, 'Add a restring');
  await field(page, 'String').fill('BG66');
  await field(page, 'Tension').fill('240');
  await page.getByLabel('Date').fill('2027-02-21');
  await field(page, 'Cost').fill('２，４００');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('33.1');
  await field(page, 'Tension').fill('24');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /BG66 24 lb.*¥2,400/ })).toBeVisible();

  await press(page, 'More actions');
  await expectAccessible(page);
  await press(page, 'Show tension in kg');
  await expect(page.getByRole('button', { name: 'BG66 10.89 kg' })).toBeVisible();
  await press(page, 'Add a restring');
  await expect(field(page, 'String')).toHaveValue('BG66');
  await page.getByRole('radio', { name: 'lb' }).click();
  await expect(field(page, 'Tension')).toHaveValue('24');

  await page.goto('/');
  await expect(shown(page, '12 days since last restring')).toBeVisible();
  await expect(page.getByTestId('recent-activity')).toContainText('¥2,400');
});

test('costs are totalled for this month and for all time @acceptance-7', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.addUser(), '/costs');
  await page.clock.setFixedTime('2027-03-05T12:00+09:00');
  await page.reload();
  for (const [amount, date] of [
    ['1,000', '2027-03-05'],
    ['500', '2027-02-10'],
  ]) {
    await press(page, 'Add a cost');
    await field(page, 'Amount').fill(amount);
    await page.getByLabel('Date').fill(date);
    await press(page, 'Save');
  }
  await expect(page.getByTestId('month-total')).toHaveText('This month¥1,000');
  await expect(page.getByTestId('all-time-total')).toHaveText('All time¥1,500');
  await expect(page.getByRole('img', { name: /Oct ¥0.*Feb ¥500, Mar ¥1,000/ })).toBeVisible();
  await press(page, 'Previous month');
  await expect(page.getByRole('group', { name: 'By category' })).toContainText('Shuttle¥500');
});

for (const [timezoneId, offset] of [
  ['Asia/Tokyo', '+09:00'],
  ['America/Los_Angeles', '-07:00'],
]) {
  test(`days and month totals follow local time in ${timezoneId}`, async ({ server, openApp }) => {
    const user = await server.addUser();
    const racket = aRacket();
    const amounts = { '2027-03-31': 1, '2027-04-01': 20, '2027-04-30': 300, '2027-05-01': 4000 };
    await saveRecords(
      user,
      racket,
      // Los Angeles changes to summer time in between.
      aRestring({ racketId: racket.id, date: '2027-03-01' }),
      ...Object.entries(amounts).map(([date, amountYen]) => aCost({ date, amountYen })),
    );
    const page = await openApp(user, '/', { timezoneId });

    for (const [day, days] of [
      ['2027-04-01', 31],
      ['2027-04-30', 60],
    ]) {
      for (const time of ['00:30', '23:30']) {
        await page.clock.setFixedTime(`${day}T${time}${offset}`);
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        await expect(shown(page, `${days} days since last restring`)).toBeVisible();
        await press(page, 'Spent ¥320');
        await expect(page.getByTestId('month-total')).toHaveText('This month¥320');
        await press(page, 'Back');
      }
    }
  });
}

test('offline changes survive a restart and a dropped response, and reach the server once', async ({
  server,
  openApp,
}) => {
  const user = await server.addUser();
  await server.addGroup(user, { members: [await server.addUser({ displayName: 'Sachiko' })] });
  const racket = aRacket();
  await saveRecords(
    user,
    racket,
    aRestring({ racketId: racket.id, stringName: 'BG80', costYen: 2000 }),
    aRestring({ racketId: racket.id, stringName: 'Aerobite', costYen: 2600 }),
    aCost({ memo: 'Grip tape' }),
    aMatch(),
  );
  const page = await openApp(user, '/#service-worker');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await press(page, 'Match');
  await page.getByRole('button', { name: 'Sachiko' }).first().click();
  await page.getByRole('button', { name: 'Mari', exact: true }).first().click();

  await page.context().setOffline(true);
  await field(page, 'Opponent 2').fill('Goro');
  await field(page, 'Our points in game 1').fill('9');
  await press(page, 'Save');
  await expect(field(page, 'Their points in game 1')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Their points in game 1').fill('11');
  await press(page, 'Save');

  await press(page, /Mari \/ Goro.*Lost/);
  await field(page, 'Our points in game 1').fill('13');
  await press(page, 'Save');
  const activity = page.getByTestId('recent-activity');
  await press(activity, /BG80/);
  await field(page, 'Amount').fill('2200');
  await press(page, 'Save');
  for (const row of [/Aerobite/, /Grip tape/, /Ken \/ Mari/]) {
    await press(activity, row);
    await press(page, 'Delete');
    await expect(activity).not.toContainText(row);
  }
  await press(page, 'Undo');
  await expect(shown(page, 'vs Ken / Mari')).toBeVisible();

  await page.goto('/costs');
  await expect(page.getByTestId('all-time-total')).toHaveText('All time¥2,200');
  let dropped = false;
  await page.context().route(
    '**/api/v1/records/*',
    async (route) => {
      dropped = (await route.fetch()).ok();
      await route.abort();
    },
    { times: 1 },
  );
  await page.context().setOffline(false);
  await expectNothingUnsent(page);

  const rows = (columns, table) =>
    server.query(`select ${columns} from ${table} where user_id = $1 order by 1`, [user.id]);
  expect(dropped).toBe(true);
  expect(await rows('partner, opponents, scores', 'matches')).toEqual([
    { partner: 'Aiko', opponents: 'Ken / Mari', scores: [[21, 15]] },
    { partner: 'Sachiko', opponents: 'Mari / Goro', scores: [[13, 11]] },
  ]);
  expect(await rows('memo, amount_yen', 'costs')).toEqual([{ memo: 'BG80', amount_yen: 2200 }]);
  expect(await rows('string_name, cost_id is not null as paid', 'restrings')).toEqual([
    { string_name: 'Aerobite', paid: false },
    { string_name: 'BG80', paid: true },
  ]);
});

test("a match deleted on one device does not return from another's queue", async ({
  server,
  openApp,
}) => {
  const user = await server.addUser();
  const singles = {
    kind: 'singles',
    partner: null,
    opponents: 'Ken',
    scores: [[8, 15]],
    date: '2020-05-05',
  };
  await saveRecords(user, aMatch(), aMatch(singles));
  const phone = await openApp(user, '/matches');
  const tablet = await openApp(user, '/matches', { viewport: { width: 1024, height: 768 } });

  await phone.getByRole('tab', { name: 'Opponents' }).click();
  await expect(shown(phone, '1 won, 1 lost')).toBeVisible();
  await phone.getByRole('radio', { name: 'Singles' }).click();
  await expect(phone.getByTestId('match-tally')).toHaveText('Wins0Losses1Win rate0%');
  await phone.getByRole('radio', { name: 'All' }).click();
  await press(phone, 'By month');
  await expect(phone.getByTestId('match-tally')).toContainText('Losses0');
  await press(phone, 'All months');

  await press(tablet, /Ken \/ Mari/);
  await tablet.context().setOffline(true);
  await field(tablet, 'Notes').fill('Windy hall');
  await press(tablet, 'Save');

  await phone.getByRole('tab', { name: 'Matches' }).click();
  await press(phone, /Ken \/ Mari/);
  await press(phone, 'Delete');
  await expect(shown(phone, '1 match')).toBeVisible();
  await expectNothingUnsent(phone);

  await tablet.context().setOffline(false);
  await expect(shown(tablet, '1 match')).toBeVisible();
  await expectNothingUnsent(tablet);
  expect(await server.query('select kind from matches where user_id = $1', [user.id])).toEqual([
    { kind: 'singles' },
  ]);
});

test("a restring's deleted cost does not return with an edit from another device", async ({
  server,
  openApp,
}) => {
  const user = await server.addUser();
  const racket = aRacket();
  const restring = aRestring({ racketId: racket.id, costYen: 2400 });
  await saveRecords(user, racket, restring);
  const page = await openApp(user, `/costs/${restring.id}`);
  const listCosts = () => server.query('select id from costs where user_id = $1', [user.id]);

  await press(page, 'Delete');
  await expect.poll(listCosts).toEqual([]);
  await saveRecords(user, { ...restring, tensionKg: 11 });
  expect(await listCosts()).toEqual([]);
});
