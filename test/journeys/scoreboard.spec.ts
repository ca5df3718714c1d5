import { signInByMail } from './support/accounts';
import { choose, press } from './support/courtTools';
import { expect, test } from './support/fixtures';

test('a guest umpires a doubles match from the toss to a saved record', async ({
  openApp,
  server,
}) => {
  const user = await server.addUser();
  const page = await openApp(null);
  const side = (letter) => page.getByTestId(`side-${letter}`);
  const call = page.getByTestId('call');
  const aIsOnTheLeft = async () =>
    (await side('A').boundingBox()).x < (await side('B').boundingBox()).x;
  async function rallies(winners) {
    for (const letter of winners) await side(letter).click();
  }

  await press(page, 'Scoreboard');
  await press(page, 'Players and rules');
  for (const [place, name] of Object.entries({ A1: 'Aoi', A2: 'Ben', B1: 'Chie', B2: 'Dai' })) {
    await page.getByLabel(`Player ${place}`).fill(name);
  }
  await press(page, 'Done');
  await press(page, 'Switch service');
  await press(page, 'Switch the first server');
  await expect(call).toContainText('Dai to serve to Aoi. Love all, play');
  await rallies('A');
  await expect(page.getByRole('img', { name: 'Ben serves to Chie from the left' })).toBeVisible();

  await test.step('an interval, then game point after 20–20', async () => {
    await rallies('BA'.repeat(10));
    await expect(call).toHaveText('Service over, 11–10, interval');
    await expect(page.getByRole('timer')).toHaveText(/1:00|0:5\d/);
    await press(page, 'Resume play');
    await rallies(`B${'AB'.repeat(9)}`);
    await expect(call).toHaveText('Service over, 20 all');
    await rallies('A');
    await expect(side('A')).toContainText(/Game point.*21.*Serve: left/);
  });

  await test.step('a restart and a turn of the phone keep the match; undo crosses games', async () => {
    await rallies('A');
    await page.reload();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByRole('timer')).toHaveText(/2:00|1:[345]\d/);
    await press(page, 'Start game 2');
    expect(await aIsOnTheLeft()).toBe(false);
    await press(page, 'Undo');
    await press(page, 'Undo');
    await expect(call).toHaveText('Service over, 21–20');
    expect(await aIsOnTheLeft()).toBe(true);
  });

  await rallies('A');
  await press(page, 'Start game 2');
  await rallies('A'.repeat(21));
  await expect(call).toHaveText('Game. Match won by Aoi and Ben, 22–20, 21–love');

  await press(page, 'Save as a match');
  await press(page.getByRole('alertdialog'), 'Sign in');
  await signInByMail(page, server, user.email);
  await press(page, 'Save as a match');
  await press(page, 'Dai · Side B');
  await press(page, 'Save');
  await expect
    .poll(() =>
      server.query('select partner, opponents, scores from matches where user_id = $1', [user.id]),
    )
    .toEqual([
      {
        partner: 'Chie',
        opponents: 'Aoi / Ben',
        scores: [
          [20, 22],
          [0, 21],
        ],
      },
    ]);
});

test("an event's own rule is taken up mid-game, offline, and is remembered", async ({
  openApp,
}) => {
  const page = await openApp(null, '/scoreboard/setup');
  await press(page, 'Done');
  for (let rally = 0; rally < 6; rally++) await page.getByTestId('side-B').click();
  await page.context().setOffline(true);

  await press(page, 'Match settings');
  await choose(page, '15 points');
  await choose(page, 'Custom');
  await press(page, 'Decrease Points in a game');
  await page.getByRole('switch', { name: 'Win by two' }).click();
  await expect(page.getByText('First to 14 wins. Interval at 7.')).toBeVisible();
  await choose(page, 'One game');
  await choose(page, '日本語');
  await press(page, 'Done');
  await page.getByTestId('side-B').click();
  await expect(page.getByTestId('call')).toHaveText('セブン・ラブ、インターバル、チェンジエンズ');

  await press(page, 'New match');
  await press(page.getByRole('alertdialog'), 'New match');
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('One game to 14')).toBeVisible();
  await expect(page.getByTestId('score-B')).toHaveText('0');
});
