import {
  daysFromToday,
  inventedPairs,
  stageTournament,
} from '@hanekumi/dev/sample/stageTournament';
import { approvingGateway } from '@hanekumi/dev/server/approvingGateway';
import { makeDraw } from '@hanekumi/server/src/modules/tournaments/draws.service';
import { addEntries } from '@hanekumi/server/src/modules/tournaments/entryList.service';
import { enterAs } from '../api/enterTournament';
import { openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { press } from './support/pressing';

const followLink = (page, name) => page.getByRole('link', { name, exact: true }).click();
const selectTab = (page, name) => page.getByRole('tab', { name }).click();

test.afterEach(({ server }) => {
  server.dependencies.paymentGateway = approvingGateway;
});

async function createTournament(operator, name) {
  await followLink(operator, 'New tournament');
  await operator.getByLabel('Name', { exact: true }).fill(name);
  await operator.getByLabel('Date', { exact: true }).fill(daysFromToday(7));
  await operator.getByLabel('Prefecture').selectOption('Nara');
  await press(operator, 'Save');
  await followLink(operator, 'Add a division');
  await operator.getByLabel('Division name').fill('Open doubles');
  await press(operator, 'Save');
}

/** Enters a result on every court. `winnerName` wins their match, and the upper side any other. */
async function scoreAllCourts(operator, winnerName) {
  for (const court of await operator.locator('.courts .card:has(input)').all()) {
    const lowerSide = await court.locator('.sides > div').last().innerText();
    const score = lowerSide.includes(winnerName) ? '10-21 12-21' : '21-10 21-12';
    await court.getByRole('textbox').fill(score);
  }
  const pageLoad = operator.waitForEvent('load');
  await press(operator, 'Save and call the next matches');
  await pageLoad;
}

test('an operator runs a tournament that a player enters, follows and confirms', async ({
  server,
  openApp,
}) => {
  const operator = await openConsole({ server, openApp });
  await createTournament(operator, 'Wakakusa Cup');
  const user = await server.addUser({ displayName: 'Noriko Kasuga', region: 'nara' });
  const player = await openApp(user, '/tournaments');

  await test.step('the player enters', async () => {
    await press(player, /Wakakusa Cup/);
    await press(player, 'Apply: Open doubles');
    await player.getByLabel('Partner’s full name').fill('Yumi Ikoma');
    await press(player, 'Send the entry');
    await expect(player.getByText('Entered', { exact: true })).toBeVisible();
  });

  await test.step('the operator draws two leagues of four and a final', async () => {
    await followLink(operator, 'Add entries');
    const lines = inventedPairs(7).map((names) => Object.values(names).join('\t'));
    await operator.getByLabel('One entry on each line').fill(lines.join('\n'));
    await press(operator, 'Add entries');
    await followLink(operator, 'Draws');
    await operator.getByLabel('Seed for Noriko Kasuga').fill('1');
    await press(operator, 'Make the draw');
    await followLink(operator, 'Courts');
  });

  await test.step('the player is called to a court', async () => {
    await player.reload();
    await press(player, 'Draws and results');
    await expect(player.getByTestId('next-match')).toContainText('Up next');
    await press(operator, 'Call the next matches');
    await expect(operator.getByText('Call now')).toHaveCount(4);
    await expect(player.getByTestId('next-match')).toContainText('Court 1');
  });

  await test.step('the player wins three league matches and the final', async () => {
    for (let round = 0; round < 4; round++) await scoreAllCourts(operator, 'Noriko Kasuga');
    await followLink(operator, 'Check the placings');
    await press(operator, 'Publish the placings');
    await press(operator.getByRole('alertdialog'), 'Publish the placings');
    await expect(operator.getByText('The placings are published.')).toBeVisible();
    await selectTab(player, 'Standings');
    await expect(player.getByTestId('placings')).toContainText(/Yumi Ikoma.{0,2}Winner/);
  });

  await test.step('the player confirms the result', async () => {
    await player.goto('/history');
    await press(player.getByRole('group', { name: 'Wakakusa Cup' }), 'That’s me');
    await expect
      .poll(() => user.api.listMyResults())
      .toMatchObject([{ confirmed: true, placement: { type: 'place', rank: 1 } }]);
  });
});

test('an entry stays unpaid after a cancelled and a failed payment, until one succeeds', async ({
  server,
  openApp,
}) => {
  const user = await server.addUser();
  const tournament = await stageTournament(server.db, { feeYen: 3000 });
  await enterAs(user, tournament);
  const page = await openApp(user, `/tournaments/${tournament.tournamentId}`);

  for (const [outcome, expectedText, expectedStatus] of [
    ['cancelled', /^The payment was cancelled/, 'submitted'],
    ['failed', /^The payment failed/, 'submitted'],
    ['paid', /^Paid$/, 'paid'],
  ]) {
    server.dependencies.paymentGateway = { pay: async () => outcome };
    await press(page, 'Pay ¥3,000');
    await press(page.getByRole('alertdialog'), 'Pay now');
    await expect(page.getByText(expectedText)).toBeVisible();
    expect(await user.api.listMyEntries()).toMatchObject([{ status: expectedStatus }]);
  }
});

test('cancelling an entry reopens a full division', async ({ server, openApp }) => {
  const user = await server.addUser();
  await enterAs(user, await stageTournament(server.db, { division: { capacity: 2 }, pairs: 1 }));
  const page = await openApp(user, '/tournaments');
  await selectTab(page, 'My entries');
  await press(page, /City Open/);
  await press(page, 'Cancel the entry');
  await press(page.getByRole('alertdialog'), 'Cancel it');

  await expect(page.getByText('1 place left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply: Open doubles' })).toBeVisible();
});

test('a search narrows by prefecture and event type', async ({ server, openApp }) => {
  const division = { kind: 'mixed' } as const;
  await stageTournament(server.db, { name: 'Dune Mixed', region: 'tottori', division });
  await stageTournament(server.db, { name: 'Dune Doubles', region: 'tottori' });
  await stageTournament(server.db, { name: 'Dune Visitors', region: 'shimane', division });
  const page = await openApp(await server.addUser(), '/tournaments');
  await press(page, /^Prefecture/);
  await page.getByRole('radio', { name: 'Tottori' }).click();
  await page.getByRole('radio', { name: 'Mixed' }).click();

  await expect(page.getByText(/^Dune/)).toHaveText(['Dune Mixed']);
});

test('a bracket of 128 opens at the entry that the player confirms as theirs', async ({
  server,
  openApp,
}) => {
  const user = await server.addUser({ displayName: 'Second Seed' });
  const tournament = await stageTournament(server.db, { division: { kind: 'singles' } });
  const topSeed = await enterAs(await server.addUser(), tournament, { playerName: 'Top Seed' });
  const secondSeed = await enterAs(await server.addUser(), tournament, {
    playerName: 'Second Seed',
  });
  const unseeded = Array.from({ length: 126 }, (_, index) => ({
    playerName: `Entrant ${index}`,
    partnerName: '',
    club: '',
  }));
  await addEntries(server.db, tournament.divisionId, unseeded);
  const seedIds = [topSeed, secondSeed].map(({ params }) => params.entryId);
  await makeDraw(server.db, tournament.divisionId, { type: 'knockout' }, seedIds);

  const page = await openApp(user, `/tournaments/${tournament.tournamentId}/live`);
  const confirmButton = page.getByRole('button', { name: 'That’s me' });
  await expect(confirmButton).toBeVisible();
  await expect(page.getByTestId('next-match')).toBeHidden();
  await confirmButton.click();
  await expect(page.getByTestId('next-match')).toContainText('Match 64');

  await selectTab(page, 'Bracket');
  await expect(page.getByRole('button', { name: /^Match 64 .*Second Seed/ })).toBeInViewport();
});

test('a match record links to a tournament', async ({ server, openApp }) => {
  await stageTournament(server.db, { name: 'Harbour Cup', date: daysFromToday(-1) });
  const page = await openApp(await server.addUser(), '/matches/new?kind=singles&opponents=Mika');
  await press(page, 'Tournament: None');
  await page.getByRole('radio', { name: /Harbour Cup/ }).click();
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /Mika.*Harbour Cup/ })).toBeVisible();
});
