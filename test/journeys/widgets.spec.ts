import { addEvent } from '../api/addEvent';
import { expect, test } from './support/fixtures';

test('the next-event widget follows my answer', async ({ openApp, server }) => {
  const user = await server.addUser();
  const event = await addEvent(user, await server.addGroup(user));
  const page = await openApp(user);
  const getContent = () =>
    page.evaluate(() => window.recorders.widgets.timelines.NextEvent[0].content);

  await page.getByRole('radio', { name: 'Absent', exact: true }).click();
  await expect
    .poll(getContent)
    .toMatchObject({ detail: 'Practice', badge: 'Absent', url: `hanekumi://events/${event.id}` });
});
