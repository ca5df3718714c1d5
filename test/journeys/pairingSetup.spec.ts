import { addEvent, hoursFromNow } from '../api/addEvent';
import { player } from '../pairing/setups';
import { expect, test } from './support/fixtures';
import {
  createPractice,
  createSavedSession,
  expectSyncState,
  fetchLatestSession,
  generateRounds,
  getButton,
  getPlayerTile,
  pasteNames,
  readRound,
  setStepper,
} from './support/pairings';

test('nine attending members on two courts rest in turn @acceptance-2', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPractice(server, 10, { attendingCount: 9 });
  const page = await openApp(owner);
  await getButton(page, 'Make pairings').click();
  await setStepper(page, 'Rounds', 3);
  await generateRounds(page);

  const restingNames = [];
  for (const roundNumber of [1, 2, 3]) {
    const { playing, resting } = await readRound(page, roundNumber);
    expect([playing.length, resting.length]).toEqual([8, 1]);
    expect(new Set([...playing, ...resting]).size).toBe(9);
    restingNames.push(...resting);
  }
  expect(new Set(restingNames).size).toBe(3);
});

test('mixed mode makes every team one man and one woman @acceptance-4', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.addUser(), '/pairings/new');
  await getButton(page, 'Generate').click();
  await expect(page.getByRole('alert')).toHaveText('Need at least 4 players');

  await pasteNames(page, 'M1, m, 5\nM2, m, 4\nM3, m, 1\nM4, m, 2\nW1, f, 5\nW2, f, 3\nW3, f, 1');
  await getButton(page, 'Add guest').click();
  await page.getByLabel('Name', { exact: true }).fill('W4');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await getButton(page, 'Add').click();
  await page.getByRole('radio', { name: 'Mixed' }).click();
  await setStepper(page, 'Rounds', 5);
  await generateRounds(page);

  for (const roundNumber of [1, 2, 3, 4, 5]) {
    const { playing } = await readRound(page, roundNumber);
    expect(playing.map((name) => name[0]).join('')).toMatch(/^(MW|WM){4}$/);
  }
});

test('the last setup is copied offline, with its guest and fixed pair', async ({
  openApp,
  server,
}) => {
  const practice = await createPractice(server, 8);
  const { users, owner, admin, group } = practice;
  const lastEvent = await addEvent(owner, group, {
    start: hoursFromNow(-170),
    end: hoursFromNow(-168),
  });
  const members = users.map(({ id, displayName }) => player(id, { name: displayName }));
  await createSavedSession(
    { ...practice, event: lastEvent },
    {
      participants: [...members, player('Visitor', { guest: true })],
      fixedPairs: [[owner.id, admin.id]],
    },
  );
  const page = await openApp(owner);
  await page.waitForFunction(() => /Visitor/.test(JSON.stringify(localStorage)));
  await page.waitForFunction(() => /getUpcomingAnswers/.test(JSON.stringify(localStorage)));
  await page.context().setOffline(true);

  await getButton(page, 'Make pairings').click();
  await getButton(page, 'Copy from last time').click();
  await expect(getPlayerTile(page, 'Visitor')).toBeVisible();
  await expect(page.getByTestId('constraints')).toContainText('Aiko & Ben');
  await expect(page.getByRole('group', { name: 'Rounds' })).toContainText('3');
});

test('a fixed partner, a rest and an adjusted level reach the saved session', async ({
  openApp,
  server,
}) => {
  const { owner, admin, event } = await createPractice(server, 10);
  const page = await openApp(owner, `/pairings/new?eventId=${event.id}`);
  await getPlayerTile(page, 'Ben').click();
  await page.getByRole('radio', { name: '5' }).click();
  await page.getByRole('checkbox', { name: 'Rest in round 2' }).click();
  await page.getByRole('button', { name: 'Fixed partner' }).click();
  await page.getByRole('checkbox', { name: 'Aiko' }).click();
  await getButton(page, 'Done').click();
  await generateRounds(page);
  await getButton(page, 'Save').click();
  await expectSyncState(page, 'Synced');

  expect((await readRound(page, 2)).resting).toEqual(['Aiko', 'Ben']);
  const session = await fetchLatestSession(owner);
  expect(session.fixedPairs).toEqual([[admin.id, owner.id]]);
  expect(session.participants[1]).toMatchObject({ name: 'Ben', level: 5, profileLevel: 2 });
});
