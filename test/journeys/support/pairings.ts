import { expect } from '@playwright/test';
import { addEvent, answer, hoursFromNow } from '../../api/addEvent';
import { pairingRequest } from '../../pairing/sessions';
import { nightSetup, player } from '../../pairing/setups';

const NAMES = 'Aiko Ben Chie Dai Emi Fumio Gina Hiro Iris Jun Kana Leo Mei Nobu Olga'.split(' ');

/** A group of `memberCount` people with a practice under way. `users[0]` and `users[1]` are admins. */
export async function createPractice(
  server,
  memberCount,
  { attendingCount = memberCount, courts = 2 } = {},
) {
  const users = await Promise.all(
    NAMES.slice(0, memberCount).map((displayName, index) =>
      server.addUser({ displayName, gender: index % 2 ? 'm' : 'f', level: 1 + (index % 5) }),
    ),
  );
  const [owner, admin, ...members] = users;
  const group = await server.addGroup(owner, { admins: [admin], members });
  const event = await addEvent(owner, group, {
    start: hoursFromNow(0),
    end: hoursFromNow(2),
    courts,
  });
  for (const user of users.slice(0, attendingCount)) await answer(user, event, 'yes');
  return { users, owner, admin, group, event };
}

/** Saves three rounds for all `users` through the API. */
export async function createSavedSession({ users, owner, event }, setupFields = {}) {
  const participants = users.map(({ id, displayName, gender, level }) =>
    player(id, { name: displayName, gender, level }),
  );
  const setup = nightSetup('', event.courts, 3, { participants, ...setupFields });
  return owner.api.savePairingSession(pairingRequest(event, setup));
}

export async function fetchLatestSession(user) {
  const [{ id }] = await user.api.listPairingSessions();
  return (await user.api.getPairingSession({ params: { sessionId: id } })).session;
}

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getPlayerTile = (page, name) => page.getByRole('button', { name: `${name}, Level` });

export const expectSyncState = (page, label) =>
  expect(page.getByTestId('sync-state').filter({ visible: true })).toContainText(label);

export async function generateRounds(page) {
  await getButton(page, 'Generate').click();
  await expectSyncState(page, 'Unsaved');
}

export async function setStepper(page, label, value) {
  const stepper = page.getByRole('group', { name: label, exact: true });
  const current = Number(await stepper.getByText(/^\d+$/).textContent());
  const button = getButton(stepper, `${value > current ? 'Increase' : 'Decrease'} ${label}`);
  for (let count = Math.abs(value - current); count > 0; count--) await button.click();
}

export async function pasteNames(page, text) {
  await getButton(page, 'Paste list').click();
  await page.getByLabel('Names').fill(text);
  await page.getByRole('button', { name: /^Add \d+ player/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The names in the round on screen: four per court in team order, and those resting. */
async function readVisibleRound(page) {
  const readNames = (testId) =>
    page.getByTestId(testId).getByTestId('player-name').allTextContents();
  return { playing: await readNames('court'), resting: await readNames('resting') };
}

export async function readRound(page, roundNumber) {
  await page.getByRole('tab', { name: new RegExp(`^Round ${roundNumber}\\b`) }).click();
  await expect(page.getByRole('heading', { name: `Round ${roundNumber} of` })).toBeVisible();
  return readVisibleRound(page);
}

export async function swapByTaps(page, firstName, secondName) {
  await getPlayerTile(page, firstName).click();
  await getPlayerTile(page, secondName).click();
}

/** What `readRound` returns once two players of `round` are swapped. */
export function swapNames(round, firstName, secondName) {
  const replacements = { [firstName]: secondName, [secondName]: firstName };
  const replaceNames = (names) => names.map((name) => replacements[name] ?? name);
  return { playing: replaceNames(round.playing), resting: replaceNames(round.resting) };
}

export const expectVisibleRound = (page, expected) =>
  expect.poll(() => readVisibleRound(page)).toEqual(expected);
