import { expect, test } from './support/fixtures';
import {
  createPractice,
  createSavedSession,
  expectSyncState,
  fetchLatestSession,
  generateRounds,
  getButton,
  getPlayerTile,
  readRound,
  setStepper,
} from './support/pairings';
import { pickFromMenu } from './support/pressing';

async function markPlayed(page, roundNumber) {
  const round = await readRound(page, roundNumber);
  await getButton(page, 'Mark played').click();
  await expect(page.getByRole('heading', { name: `Round ${roundNumber + 1} of` })).toBeVisible();
  return round;
}

test('a 14-player night handles a late arrival, a leaver and a lost court offline', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPractice(server, 15, { attendingCount: 14, courts: 3 });
  const page = await openApp(owner);
  await page.waitForFunction(() => /getUpcomingAnswers/.test(JSON.stringify(localStorage)));
  await page.context().setOffline(true);
  await getButton(page, 'Make pairings').click();
  await generateRounds(page);
  await getButton(page, 'Save').click();
  const playedRounds = [await markPlayed(page, 1)];

  await test.step('a late arrival plays the next round', async () => {
    await getButton(page, 'Setup').click();
    await getButton(page, 'Choose').click();
    await page.getByRole('checkbox', { name: 'Olga' }).click();
    await pickFromMenu(page, 'Done');
    await getButton(page, 'Remake from round 2').click();
    playedRounds.push(await markPlayed(page, 2));
    expect(playedRounds[1].playing).toContain('Olga');
  });

  await test.step('a leaver is in no later round', async () => {
    await getButton(page, 'Setup').click();
    await getPlayerTile(page.getByTestId('participants'), 'Dai').click();
    await pickFromMenu(page, 'Send home');
    await getButton(page, 'Remake from round 3').click();
    playedRounds.push(await markPlayed(page, 3));
    expect(Object.values(playedRounds[2]).flat()).not.toContain('Dai');
  });

  await test.step('a lost court leaves eight playing', async () => {
    await getButton(page, 'Setup').click();
    await setStepper(page, 'Courts', 2);
    await getButton(page, 'Remake from round 4').click();
    const { playing, resting } = await readRound(page, 4);
    expect([playing.length, resting.length]).toEqual([8, 6]);
  });

  await test.step('played rounds are unchanged and locked', async () => {
    for (const [index, expected] of playedRounds.entries()) {
      expect(await readRound(page, index + 1)).toEqual(expected);
    }
    await expect(getButton(page, 'Regenerate')).toBeDisabled();
    await expect(getPlayerTile(page, 'Aiko')).toHaveCount(0);
  });

  await expectSyncState(page, 'Local');
  await page.context().setOffline(false);
  await expectSyncState(page, 'Synced');
  const { result } = await fetchLatestSession(owner);
  expect(result.map((games) => games.length)).toEqual([3, 3, 3, 2, 2, 2, 2, 2]);
});

test('the wall view follows the organiser by polling', async ({ openApp, server }) => {
  const practice = await createPractice(server, 9);
  const { id } = await createSavedSession(practice);
  const wall = await openApp(practice.users[2], `/pairings/${id}`, {
    viewport: { width: 1180, height: 820 },
  });
  await getButton(wall, 'More actions').click();
  await pickFromMenu(wall, 'Wall view');
  await expect(wall.getByTestId('wall-current')).toContainText('Round 1');

  await markPlayed(await openApp(practice.owner, `/pairings/${id}`), 1);
  await expect(wall.getByTestId('wall-current')).toContainText('Round 2');
  await expect(wall.getByTestId('wall-next')).toContainText('Round 3');
});

test('a member records their court as a match with the names filled in', async ({
  openApp,
  server,
}) => {
  const practice = await createPractice(server, 4);
  const [aiko, ben, chie, dai] = practice.users;
  await createSavedSession(practice, {
    fixedPairs: [
      [aiko.id, ben.id],
      [chie.id, dai.id],
    ],
  });
  const page = await openApp(chie, `/events/${practice.event.id}`);
  await page.getByText('Round 1: court 1, with Dai').click();
  await getButton(page, 'Record match').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() =>
      server.query('select kind, partner, opponents from matches where user_id = $1', [chie.id]),
    )
    .toEqual([{ kind: 'mixed', partner: 'Dai', opponents: 'Aiko / Ben' }]);
});

test('the printed plan shows markup in a name as text', async ({ openApp, server }) => {
  const practice = await createPractice(server, 4);
  practice.users[3].displayName = '<b>Dai</b> & Co';
  const { id } = await createSavedSession(practice);
  const page = await openApp(practice.owner, `/pairings/${id}`);
  await getButton(page, 'More actions').click();
  await pickFromMenu(page, 'Print');

  const tables = page.frameLocator('iframe').locator('table');
  await expect(tables).toContainText(Array(3).fill('<b>Dai</b> & Co'));
});
