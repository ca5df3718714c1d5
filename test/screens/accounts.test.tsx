import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderApp, wait } from '../app/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signInAs(app, email) {
  await type('E-mail address', email);
  await press('Send me a code');
  await screen.findByLabelText('Code');
  await type('Code', app.fake.world.mailedCode);
  await press('Sign in');
  await wait(100);
}

async function renameOffline(app, name) {
  await app.setOffline(true);
  await type('Display name', name);
  await press('Save');
  await wait(100);
}

test('a profile saved offline survives a restart, and is sent once on reconnecting', async () => {
  const app = await renderApp('/profile');
  await renameOffline(app, 'Ai-chan');
  await app.restart('/unsent');
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();

  await app.setOffline(false);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(app.fake.world.me.displayName).toBe('Ai-chan');
  expect(app.fake.calls.filter(({ name }) => name === 'saveProfile')).toHaveLength(1);
});

test('writes outlive an expired token, and another account never sends them', async () => {
  const app = await renderApp('/profile');
  const { world } = app.fake;
  const other = world.addUser({ displayName: 'Ben' });
  await renameOffline(app, 'Ai-chan');
  world.sessions.clear();
  await app.setOffline(false);

  await signInAs(app, other.email);
  expect([world.me.displayName, other.displayName]).toEqual(['Aiko', 'Ben']);

  world.sessions.clear();
  await app.restart('/settings');
  await signInAs(app, world.me.email);
  expect([world.me.displayName, other.displayName]).toEqual(['Ai-chan', 'Ben']);
});

test.each([
  ['forbidden', /do not have permission/],
  ['internal', /server had a problem/],
])('a write answered with %s is kept with its reason, to try again', async (code, reason) => {
  const app = await renderApp('/profile');
  await renameOffline(app, 'Ai-chan');
  app.fake.refusals.saveProfile = code;
  await app.restart('/unsent');
  await app.setOffline(false);
  await wait(20_000);
  expect(screen.getByText(reason)).toBeOnTheScreen();

  app.fake.refusals = {};
  await press('Try again');
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(app.fake.world.me.displayName).toBe('Ai-chan');
});

test('a full device says that nothing was saved, and keeps what was typed', async () => {
  const app = await renderApp('/profile');
  await type('Display name', 'Ai-chan');
  const store = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await press('Save');
  await wait(100);
  AsyncStorage.setItem.mockImplementation(store);

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ai-chan');
  expect(app.fake.world.me.displayName).toBe('Aiko');
});

test('the background task shows what it may, and a tap on the alert opens its screen', async () => {
  const { world } = (await renderApp('/settings')).fake;
  const [, runTask] = defineTask.mock.calls.find(([name]) => name === 'collect-notifications');
  const notice = { kind: 'friend_request', name: 'Ben' };
  world.pushMessages = [
    { id: world.me.id, notice, createdAt: new Date().toISOString(), read: false },
  ];

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  await act(runTask);
  expect(world.pushMessages).toHaveLength(1);

  await act(runTask);
  expect(world.pushMessages).toEqual([]);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Friend request', body: 'Ben' });

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tap({ notification: { request } }));
  expect(screen).toHavePathname('/friends');
});

test('the first profile is not saved without a level', async () => {
  const { fake } = await renderApp('/welcome', {
    arrange: ({ world }) => (world.me.displayName = ''),
  });
  await type('Display name', 'Aiko');
  fireEvent.press(screen.getByRole('radio', { name: 'Woman' }));
  await press('Get started');
  await wait(100);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one.');
  expect(fake.world.me.displayName).toBe('');
});
