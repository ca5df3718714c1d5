import { signInByMail } from './support/accounts';
import { choose, press } from './support/courtTools';
import { expect, test } from './support/fixtures';

/** `winners` has one side letter per rally. */
async function scoreRallies(page, winners) {
  for (const letter of winners) await page.getByTestId(`side-${letter}`).click();
}

const answerToss = (page, question, option) =>
  choose(page.getByRole('radiogroup', { name: question }), option);

test('a point at 20–20 shows game point and a serve from the left @acceptance-10', async ({
  openApp,
}) => {
  const page = await openApp(null, '/scoreboard');
  await scoreRallies(page, 'AB'.repeat(20));
  await expect(page.getByTestId('call')).toHaveText('Service over, 20 all');
  await expect(page.getByText('Game point')).toBeHidden();

  await scoreRallies(page, 'A');
  await expect(page.getByTestId('side-A')).toContainText(/Game point.*21.*Serve: left/);
  await expect(page.getByTestId('side-B')).not.toContainText(/Game point|Serve/);
});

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

  await press(page, 'Scoreboard');
  await press(page, 'Set up');
  for (const [label, name] of Object.entries({ A1: 'Aoi', A2: 'Ben', B1: 'Chie', B2: 'Dai' })) {
    await page.getByLabel(`Player ${label}`).fill(name);
  }
  await press(page, 'Done');
  await press(page, 'Toss');
  await answerToss(page, 'Which side serves first?', 'Chie / Dai');
  await answerToss(page, 'First server', 'Dai');
  await press(page, 'Done');
  await expect(call).toContainText('Dai to serve to Aoi. Love all, play');
  await scoreRallies(page, 'A');
  await expect(page.getByRole('img', { name: 'Ben serves to Chie from the left' })).toBeVisible();

  await test.step('an interval at 11', async () => {
    await scoreRallies(page, 'BA'.repeat(10));
    await expect(call).toHaveText('Service over, 11–10, interval');
    await expect(page.getByRole('timer')).toHaveText(/1:00|0:5\d/);
    await press(page, 'Resume play');
    await expect(call).toHaveText('11–10, play');
  });

  await test.step('a restart and a rotation keep the match; undo crosses games', async () => {
    await scoreRallies(page, `${'BA'.repeat(10)}A`);
    await page.reload();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByRole('timer')).toHaveText(/2:00|1:[345]\d/);
    await press(page, 'Start game 2');
    await press(page, 'Done');
    expect(await aIsOnTheLeft()).toBe(false);
    await press(page, 'Undo');
    await press(page, 'Undo');
    await expect(call).toHaveText('Service over, 21–20');
    expect(await aIsOnTheLeft()).toBe(true);
  });

  await scoreRallies(page, 'A');
  await press(page, 'Start game 2');
  await answerToss(page, 'First receiver', 'Dai');
  await press(page, 'Done');
  await expect(page.getByRole('img', { name: 'Aoi serves to Dai from the right' })).toBeVisible();
  await scoreRallies(page, 'A'.repeat(21));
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
  await scoreRallies(page, 'B'.repeat(6));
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

  const scoresFromLeft = page.getByTestId(/^score-[AB]$/);
  await expect(scoresFromLeft).toHaveText(['7', '0']);
  await press(page, 'Match settings');
  await press(page, /^Swap left and right/);
  await expect(scoresFromLeft).toHaveText(['0', '7']);

  await press(page, 'New match');
  await press(page.getByRole('alertdialog'), 'New match');
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('One game to 14')).toBeVisible();
  await expect(page.getByTestId('score-B')).toHaveText('0');
});
