import { useTestServer } from '@hanekumi/test/api/testServer';
import { openSession } from '../accounts/sessions.service';
import { notify } from './notifications.service';

const server = useTestServer();
const requestFrom = (name) => ({ kind: 'friend_request', name });
const idsOf = (items) => ({ body: { ids: items.map(({ id }) => id) } });

async function registeredDevice(user) {
  const api = server.apiAs((await openSession(server.db, user)).token);
  await api.registerForPush({ body: { platform: 'android' } });
  return api;
}

test('a notice is rolled back with its cause', async () => {
  const user = await server.addUser();
  const failing = server.db.transaction(async (tx) => {
    await notify(tx, [user.id], requestFrom('Ben'));
    throw new Error('The cause failed');
  });
  await expect(failing).rejects.toThrow('The cause failed');
  expect(await user.api.listNotifications()).toEqual([]);
  expect(await server.query('select from graphile_worker.jobs')).toEqual([]);
});

test('each device collects a notice once, and then no mail goes', async () => {
  const user = await server.addUser();
  const [phone, tablet] = [await registeredDevice(user), await registeredDevice(user)];
  await notify(server.db, [user.id], requestFrom('Ben'));

  await phone.confirmPushMessages(idsOf(await phone.listPushMessages()));
  expect(await phone.listPushMessages()).toEqual([]);
  expect(await tablet.listPushMessages()).toMatchObject([{ notice: { name: 'Ben' }, read: false }]);
  await server.runJobs({ minutes: 10 });
  expect(server.mailsTo(user.email)).toEqual([]);
});

test('uncollected notices share one mail, which nobody else can call off', async () => {
  const [user, other] = [await server.addUser(), await server.addUser()];
  await notify(server.db, [user.id], requestFrom('Ben'));
  await notify(server.db, [user.id], requestFrom('Chie'));
  const ids = idsOf(await user.api.listNotifications());
  await other.api.confirmPushMessages(ids);
  await other.api.markNotificationsRead(ids);

  await server.runJobs({ minutes: 1 });
  expect(server.mailsTo(user.email)).toEqual([]);
  await server.runJobs({ minutes: 10 });
  expect(server.mailsTo(user.email)).toMatchObject([
    { subject: '[Hanekumi] Friend request and 1 more', text: expect.stringMatching(/Ben.*Chie/s) },
  ]);
});

test.each([
  ['a muted kind raises nothing', { mutedKinds: ['friend_request'], mail: true }, 0],
  ['with mail off, only devices are told', { mutedKinds: [], mail: false }, 1],
])('%s, and the inbox still has it', async (_, body, pushed) => {
  const user = await server.addUser();
  const phone = await registeredDevice(user);
  await user.api.saveNotificationSettings({ body });
  await notify(server.db, [user.id], requestFrom('Ben'));
  await server.runJobs({ minutes: 10 });

  expect(await phone.listPushMessages()).toHaveLength(pushed);
  expect(server.mailsTo(user.email)).toEqual([]);
  expect(await user.api.listNotifications()).toHaveLength(1);
});

test('turning mail off cancels the mail that is already queued', async () => {
  const user = await server.addUser();
  await notify(server.db, [user.id], { kind: 'friend_request', name: 'Ken' });
  await user.api.saveNotificationSettings({ body: { mutedKinds: [], mail: false } });
  await server.runJobs({ minutes: 6 });

  expect(server.mailsTo(user.email)).toEqual([]);
});
