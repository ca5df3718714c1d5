import { addEvent, editEvent } from '../api/addEvent';
import { twoClubs } from '../api/twoClubs';
import { signInByMail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { press } from './support/pressing';

const POLL_INTERVAL_MS = 15_000;

// The journeys' entry point keeps the production PushChannel, which polls the server's feed.
test('an event change reaches an open app, and is mailed to a closed one', async ({
  openApp,
  server,
}) => {
  const { owner, admin, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group, { venueName: 'East Gym' });
  await server.runJobs({ minutes: 10 });
  const getSubjects = ({ email }) => server.mailsTo(email).map(({ subject }) => subject);

  const page = await openApp(member, 'about:blank');
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/push/registration'), page.goto('/')]);
  await page.getByRole('radio', { name: 'Attending' }).click();
  await expect.poll(member.api.listUpcomingEvents).toMatchObject([{ attendingCount: 1 }]);

  await editEvent(owner, event, { venueName: 'West Gym' });
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await test.step('the open app alerts and updates the device calendar', async () => {
    await expect(page.getByRole('status').getByText('Event changed')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => window.recorders.calendar.entries))
      .toMatchObject([{ location: 'West Gym' }]);
  });

  await test.step('only the member without a device is mailed', async () => {
    await expect.poll(() => member.api.listPushMessages()).toEqual([]);
    await server.runJobs({ minutes: 10 });
    expect(getSubjects(admin)).toEqual(['[Hanekumi] Event changed', '[Hanekumi] New event']);
    expect(getSubjects(member)).toEqual(['[Hanekumi] New event']);
  });

  await test.step('the inbox entry opens the event, whose notifications become read', async () => {
    await press(page, 'Notifications (2)');
    await press(page, /Event changed.*Changed: venue/);
    await expect(page).toHaveURL(`/events/${event.id}`);
    await expect
      .poll(() => member.api.listNotifications())
      .toMatchObject([{ read: true }, { read: true }]);
  });
});

test('the link in a mail opens its event after sign-in', async ({ openApp, server }) => {
  const { owner, member, group } = await twoClubs(server);
  await addEvent(owner, group, { notes: 'Bring indoor shoes' });
  await server.runJobs({ minutes: 10 });
  const [link] = /http\S+\/events\/\S+/.exec(server.mailsTo(member.email)[0].text);

  const page = await openApp(null, link);
  await signInByMail(page, server, member.email);
  await expect(page.getByText('Bring indoor shoes')).toBeVisible();
});

test('a kind of notification can be turned off', async ({ openApp, server }) => {
  const user = await server.addUser();
  const page = await openApp(user, '/inbox');
  await press(page, 'Notification settings');
  await page.getByRole('switch', { name: 'New events' }).click();

  await expect
    .poll(() => user.api.getNotificationSettings())
    .toEqual({ mutedKinds: ['event_created'], mail: true });
});
