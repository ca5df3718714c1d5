import { editEvent } from '../api/addEvent';
import { fillFirstProfile, signInByMail } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  createPractice,
  createSavedSession,
  expectSyncState,
  expectVisibleRound,
  fetchLatestSession,
  generateRounds,
  getButton,
  getPlayerTile,
  pasteNames,
  readRound,
  swapByTaps,
  swapNames,
} from './support/pairings';

/** Starts on the setup screen. */
async function saveWhileOffline(page) {
  await expect(getButton(page, 'Generate')).toBeVisible();
  await page.context().setOffline(true);
  await generateRounds(page);
  await getButton(page, 'Save').click();
  await expectSyncState(page, 'Local');
}

test('pairings saved offline go from local to synced @acceptance-3', async ({
  openApp,
  server,
}) => {
  const { owner, event } = await createPractice(server, 9);
  const page = await openApp(owner, '/pairings');
  await getButton(page, 'New pairings').click();
  await page.getByRole('button', { name: 'Use today’s attendees' }).click();
  await expect(getPlayerTile(page, 'Aiko')).toBeVisible();
  await saveWhileOffline(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Saved pairings' })).toBeVisible();
  await expectSyncState(page, 'Local');
  expect(await owner.api.listPairingSessions()).toEqual([]);

  await page.context().setOffline(false);
  await expectSyncState(page, 'Synced');
  expect(await fetchLatestSession(owner)).toMatchObject({ event: { id: event.id }, rounds: 8 });
});

test('two people go from sign-in to pairings made offline and synced', async ({
  openApp,
  server,
}) => {
  const organiser = await openApp(null);
  await test.step('the organiser signs in and creates a club', async () => {
    await signInByMail(organiser, server, 'story-organiser@example.com');
    await fillFirstProfile(organiser, 'Aiko');
    await organiser.getByRole('button', { name: 'Create a group' }).click();
    await organiser.getByLabel('Group name').fill('Tuesday Club');
    await getButton(organiser, 'Create group').click();
    await organiser.getByRole('button', { name: 'Invite members' }).click();
  });

  const member = await openApp(null, await organiser.getByText(/\/invite\//).textContent());
  await test.step('a member joins by the link', async () => {
    await signInByMail(member, server, 'story-member@example.com');
    await fillFirstProfile(member, 'Chie');
    await expect(member.getByRole('heading', { name: 'Tuesday Club' })).toBeVisible();
  });

  await test.step('the organiser schedules a practice and the member answers', async () => {
    await getButton(organiser, 'Back').click();
    await getButton(organiser, 'New event').click();
    await getButton(organiser, 'Save').click();
    await expect(organiser.getByTestId('upcoming-events')).toContainText('Practice');
    await member.reload();
    await member.getByTestId('upcoming-events').getByRole('button').click();
    await member.getByRole('radio', { name: 'Attending' }).click();
    await expect
      .poll(() =>
        server.query(`select from attendance join users on id = user_id where email = $1`, [
          'story-member@example.com',
        ]),
      )
      .toHaveLength(1);
  });

  await test.step('the organiser pairs the attendees offline', async () => {
    await organiser.getByTestId('upcoming-events').getByRole('button').click();
    await expect(organiser.getByTestId('answers')).toContainText('Chie');
    await organiser.context().setOffline(true);
    await organiser.getByRole('radio', { name: 'Attending' }).click();
    await getButton(organiser, 'Make pairings').click();
    await pasteNames(organiser, 'Ben\nDai');
    await saveWhileOffline(organiser);
  });

  await test.step('the member sees their court after the sync', async () => {
    const { playing } = await readRound(organiser, 1);
    const team = playing.indexOf('Chie') < 2 ? playing.slice(0, 2) : playing.slice(2);
    const partner = team.find((name) => name !== 'Chie');
    await organiser.context().setOffline(false);
    await expectSyncState(organiser, 'Synced');
    await expect(member.getByText(`Round 1: court 1, with ${partner}`)).toBeVisible();
  });
});

test('an event edited during an offline save shows what changed', async ({ openApp, server }) => {
  const { owner, admin, event } = await createPractice(server, 12);
  const page = await openApp(owner, `/pairings/new?eventId=${event.id}`);
  await saveWhileOffline(page);
  await editEvent(admin, event, { courts: 3 });
  await page.context().setOffline(false);
  await expectSyncState(page, 'Conflict');

  await page.reload();
  await getButton(page, 'Compare versions').click();
  await expect(page.getByTestId('event-changes')).toContainText(/Courts.*Was: 2.*Now: 3/);
  await getButton(page, 'Remake mine for 3 courts').click();
  await getButton(page, 'Remake from round 1').click();
  await expectSyncState(page, 'Synced');
  expect(await fetchLatestSession(owner)).toMatchObject({ courts: 3, event: { courts: 3 } });
});

test('the second of two organisers sees both versions before overwriting', async ({
  openApp,
  server,
}) => {
  const practice = await createPractice(server, 9);
  const { id } = await createSavedSession(practice);
  const ownerPage = await openApp(practice.owner, `/pairings/${id}`);
  const adminPage = await openApp(practice.admin, `/pairings/${id}`);
  const original = await readRound(ownerPage, 1);
  const { playing, resting } = original;

  await ownerPage.context().setOffline(true);
  await swapByTaps(ownerPage, playing[0], resting[0]);
  await swapByTaps(adminPage, playing[7], resting[0]);
  await expect
    .poll(async () => (await fetchLatestSession(practice.owner)).revisions)
    .toHaveLength(2);
  await ownerPage.context().setOffline(false);

  await getButton(ownerPage, 'Compare versions').click();
  await expect(ownerPage.getByTestId('local-version')).toContainText(`Resting${playing[0]}`);
  await expect(ownerPage.getByTestId('server-version')).toContainText(`Resting${playing[7]}`);
  await getButton(ownerPage, 'Keep mine').click();
  await expectSyncState(ownerPage, 'Synced');
  await expectVisibleRound(adminPage, swapNames(original, playing[0], resting[0]));
  await expect(getButton(adminPage, 'Undo')).toBeDisabled();
});

test('queued pairings outlive an expired token', async ({ openApp, server }) => {
  const { owner, event } = await createPractice(server, 4);
  const page = await openApp(owner, `/pairings/new?eventId=${event.id}`);
  await saveWhileOffline(page);
  await server.query('delete from sessions where user_id = $1', [owner.id]);
  await page.context().setOffline(false);

  await signInByMail(page, server, owner.email);
  await expect
    .poll(() => server.query('select from pairing_sessions where event_id = $1', [event.id]))
    .toHaveLength(1);
});
