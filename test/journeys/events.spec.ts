import { readFile } from 'node:fs/promises';
import { addEvent, addRosterPerson, answer, editEvent, hoursFromNow } from '../api/addEvent';
import { twoClubs } from '../api/twoClubs';
import { signInByMail } from './support/accounts';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const confirmWith = (page, name) => button(page.getByRole('alertdialog'), name).click();

async function downloadedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path(), 'utf8');
}

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('the device calendar follows my answer and the event @acceptance-5', async ({
  openApp,
  server,
}) => {
  const { owner, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group, { venueName: 'East Gym' });
  const page = await openApp(member);
  const entries = () => page.evaluate(() => window.recorders.calendar.entries);

  await radio(page, 'Attending').click();
  await expect
    .poll(entries)
    .toMatchObject([
      { title: 'Practice (Sakura Club)', startDate: event.start, location: 'East Gym' },
    ]);
  await radio(page, 'Absent').click();
  await expect.poll(entries).toEqual([]);

  await radio(page, 'Attending').click();
  await expect.poll(member.api.listUpcomingEvents).toMatchObject([{ attendingCount: 1 }]);
  const afterReturning = () => returnToApp(page).then(entries);
  await editEvent(owner, event, { venueName: 'West Gym' });
  await expect.poll(afterReturning).toMatchObject([{ location: 'West Gym' }]);
  await owner.api.removeMember({ params: { groupId: group.id, memberId: member.id } });
  await expect.poll(afterReturning).toEqual([]);
});

test('an organiser schedules a term, keeps a roster and exports the month', async ({
  openApp,
  server,
}) => {
  const { owner, member, group } = await twoClubs(server);
  const page = await openApp(owner, `/groups/${group.id}`);
  const rows = page.getByTestId('upcoming-events').getByRole('button');

  await button(page, 'New event').click();
  await page.getByLabel('Venue', { exact: true }).fill('East Gym');
  await page.getByLabel('End', { exact: true }).fill('18:00');
  await page.getByLabel('Capacity').fill('１２');
  await radio(page, 'Weekly').click();
  await button(page, 'Save 4 events').click();
  await expect(page.getByText('The end must come after the start.')).toBeVisible();
  await button(page, 'Lasts several days').click();
  await button(page, 'Save 4 events').click();
  await expect(rows).toHaveCount(4);

  await button(page, 'New event').click();
  await button(page, 'Save').click();
  await expect(rows).toHaveCount(5);
  const [fourth, fifth] = (await member.api.listUpcomingEvents()).slice(3);
  expect(fifth).toMatchObject({ venueName: 'East Gym', capacity: 12 });
  expect(Date.parse(fifth.start) - Date.parse(fourth.start)).toBe(7 * 86_400_000);

  await page.getByRole('tab', { name: 'Members' }).click();
  await button(page, 'Add to roster').click();
  await page.getByLabel('Name', { exact: true }).fill('Haruto');
  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  await page.getByLabel('Name', { exact: true }).fill('Mei');
  await button(page, 'Save').click();
  await expect(page.getByTestId('roster')).toContainText(/Haruto.*Mei/);

  await page.getByRole('tab', { name: 'Events' }).click();
  await rows.first().click();
  await page.getByRole('tab', { name: 'No answer yet 5' }).click();
  await button(page, 'Mark Haruto as attending').click();
  await expect(page.getByRole('tab', { name: 'Attending 1' })).toBeVisible();
  await button(page, 'Back').click();

  await rows.last().click();
  await button(page, 'More actions').click();
  await button(page, 'Cancel event').click();
  await confirmWith(page, 'Cancel event');
  await expect(page.getByText('This event was cancelled.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows.last()).toContainText('Cancelled');

  await button(page, 'Attendance').click();
  await expect(page.getByTestId('month-attendance').first()).toContainText(/Haruto.*1 \//);
  expect(await downloadedBy(page, 'Export CSV')).toContain('Haruto,1,Attending');
});

test('a place that is given up goes to the first on the waiting list', async ({
  openApp,
  server,
}) => {
  const { owner, admin, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group, { capacity: 1 });
  await answer(owner, event, 'yes');
  const page = await openApp(member, `/events/${event.id}`);

  await expect(page.getByRole('main').getByText('This event is full.')).toBeVisible();
  await radio(page, 'Attending').click();
  await button(page, 'Add a note').click();
  await button(page, '30 minutes late').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('waiting-list')).toContainText(/Member.*30 minutes late.*No\. 1/);
  await expect
    .poll(member.api.listUpcomingEvents)
    .toMatchObject([{ myAnswer: { waiting: true, note: '30 minutes late' } }]);

  await answer(admin, event, 'yes');
  await answer(owner, event, 'no');
  await page.reload();
  await expect(radio(page, 'Attending')).toBeChecked();
  await expect(page.getByTestId('waiting-list')).toContainText(/Admin.*No\. 1/);

  await radio(page, 'Absent').click();
  await confirmWith(page, 'Change answer');
  await expect(page.getByTestId('answers')).toContainText('Admin');
  await expect(page.getByTestId('waiting-list')).toBeHidden();
});

test('an unopened event opens offline, and answers outlive an expired token', async ({
  openApp,
  server,
}) => {
  const { owner, member, group } = await twoClubs(server);
  await addRosterPerson(owner, group);
  const event = await addEvent(owner, group, { start: hoursFromNow(0), end: hoursFromNow(2) });
  await answer(member, event, 'yes', 'Bringing shuttles');
  const page = await openApp(owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Bringing shuttles'));

  await page.context().route('**/api/**', (route) => route.abort());
  await page.reload();
  await radio(page, 'Attending').click();
  const next = page.getByTestId('next-event');
  await expect(button(next, 'Make pairings')).toBeVisible();
  await next.getByRole('button', { name: '2 attending' }).click();
  await expect(page.getByTestId('answers')).toContainText(/Member.*Bringing shuttles.*Owner/);
  await page.getByRole('tab', { name: 'No answer yet 2' }).click();
  await button(page, 'Mark Pupil as attending').click();
  await expect(page.getByRole('tab', { name: 'Attending 3' })).toBeVisible();

  await server.query(
    "update sessions set last_used_at = now() - interval '91 days' where user_id = $1",
    [owner.id],
  );
  await page.context().unroute('**/api/**');
  await returnToApp(page);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await member.api.listUpcomingEvents()).toMatchObject([{ attendingCount: 1 }]);
  await signInByMail(page, server, owner.email);
  await expect.poll(member.api.listUpcomingEvents).toMatchObject([{ attendingCount: 3 }]);
});

test('the calendar shows holidays, and personal events beside the group’s', async ({
  openApp,
  server,
}) => {
  const { owner, member, group } = await twoClubs(server);
  const year = new Date().getFullYear() + 2;
  const newYear = { start: `${year}-01-01T09:00:00+09:00`, end: `${year}-01-01T11:00:00+09:00` };
  await addEvent(owner, group, { title: 'First hit', ...newYear });
  const page = await openApp(member, '/calendar');
  await page.clock.install({ time: new Date(`${year - 1}-12-20T12:00:00+09:00`) });
  await page.reload();
  const day = page.getByTestId('day-events');

  await button(page, 'Next month').click();
  await expect(day).toContainText(/New Year's Day.*First hit/);
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Shrine, then lunch');
  await radio(page, 'Pick dates').click();
  await page.getByRole('checkbox', { name: 'Jan 3,' }).click();
  await button(page, 'Save 2 events').click();
  await expect(day).toContainText(/First hit.*Shrine, then lunch/);
  await expect(page.getByTestId('later-events').getByRole('button')).toHaveText([/Jan 3/]);

  await page.getByRole('radio', { name: /Jan 3, .*Shrine/ }).click();
  await day.getByRole('button').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Start').fill('10:00');
  await button(page, 'Save').click();
  await expect(page.getByText('10:00–12:00')).toBeVisible();
  const file = await downloadedBy(page, 'Add to calendar (.ics)');
  expect(file).toContain(`DTSTART:${year}0103T010000Z`);
  expect(file).toContain('SUMMARY:Shrine\\, then lunch');

  await button(page, 'More actions').click();
  await button(page, 'Delete event').click();
  await confirmWith(page, 'Delete event');
  await expect(day).toContainText('Nothing on this day');
});

test("saving over another admin's edit needs a confirmation", async ({ openApp, server }) => {
  const { owner, admin, group } = await twoClubs(server);
  const event = await addEvent(owner, group);
  const page = await openApp(admin, `/events/${event.id}/edit`);
  await page.getByLabel('Title', { exact: true }).fill('Match day');
  await editEvent(owner, event, { title: 'Footwork' });

  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('changed while you were editing');
  expect(await owner.api.listUpcomingEvents()).toMatchObject([{ title: 'Footwork' }]);

  await confirmWith(page, 'Overwrite with mine');
  await expect.poll(owner.api.listUpcomingEvents).toMatchObject([{ title: 'Match day' }]);
});
