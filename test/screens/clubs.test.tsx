import { announceSyncMoment } from '@hanekumi/mobile/services/syncMoments';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCameraPermissions } from 'expo-camera';
import { dismissNotificationAsync } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, RefreshControl, Share } from 'react-native';
import { renderApp, wait } from '../app/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const GROUP_ID = '7d3f1c1e-5b7a-4c55-9a57-0d6c1f6f2a11';
const GROUP = `/groups/${GROUP_ID}`;

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function arrange({ world }) {
  world.ben = world.addUser({ displayName: 'Ben' });
  world.addGroup({ id: GROUP_ID, members: [world.ben] });
}

function arrangeInvite({ world }) {
  world.addGroup({ id: GROUP_ID, owner: world.addUser() });
  world.invites.push({ token: 'ab12', groupId: GROUP_ID });
}

test('members show offline without having been opened, until the user is out of the group', async () => {
  const app = await renderApp('/groups', { arrange });
  await wait(100);
  await app.setOffline(true);
  await app.restart(`${GROUP}?tab=members`);
  expect(await screen.findByText('Ben')).toBeOnTheScreen();

  app.fake.world.groups = [];
  await app.setOffline(false);
  expect(await screen.findByText('This group is not available')).toBeOnTheScreen();
  await app.restart('/groups');
  await wait(100);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(GROUP_ID);
});

describe('pull-to-refresh', () => {
  const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

  test('spins until the list has been reloaded', async () => {
    const { fake } = await renderApp('/groups');
    await wait(100);
    fake.world.addGroup({ name: 'Tuesday Club' });
    fake.delayMs = 1000;
    fireEvent(getRefreshControl(), 'refresh');
    await wait(500);
    expect(getRefreshControl().props.refreshing).toBe(true);

    await wait(5000);
    expect(screen.getByText('Tuesday Club')).toBeOnTheScreen();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  test('shows a toast while offline', async () => {
    const app = await renderApp('/groups');
    await wait(100);
    await app.setOffline(true);
    fireEvent(getRefreshControl(), 'refresh');
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

test('a group cannot be created offline, and its name waits as a draft', async () => {
  const app = await renderApp('/groups/new');
  await app.setOffline(true);
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Tuesday Club');
  await press('Create group');
  expect(await screen.findAllByText('You are offline')).not.toEqual([]);

  await app.restart();
  await app.setOffline(false);
  await press('Create group');
  await wait(100);
  expect(app.fake.world.groups).toMatchObject([{ name: 'Tuesday Club' }]);
});

test('the chat polls only while it is open, and keeps unsent text', async () => {
  const { fake } = await renderApp(`${GROUP}?tab=chat`, { arrange });
  await screen.findByText('No messages yet');
  fake.world.say(GROUP_ID, fake.world.ben, 'Running late');
  await wait(3100);
  expect(screen.getByText('Running late')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(1001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  fireEvent.press(screen.getByRole('tab', { name: 'Members' }));
  fake.calls = [];
  await wait(7000);
  expect(fake.calls.map(({ name }) => name)).not.toContain('pollChat');

  fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));
  expect(await screen.findByText('Too long to send: 1001 / 1000')).toBeOnTheScreen();
  await wait(100);
});

describe("a chat's notification", () => {
  const NOTIFICATION_ID = '2b9e6f0a-3c1d-4e7f-8a52-6d4c0b1e9f33';

  async function openGroupWithNotification() {
    const notice = { kind: 'chat_message', groupId: GROUP_ID, groupName: 'Sakura Club' };
    const item = { id: NOTIFICATION_ID, notice, createdAt: '2027-01-01T00:00:00Z', read: false };
    await renderApp(GROUP, {
      arrange(fake) {
        arrange(fake);
        fake.world.inbox = [item];
      },
    });
    await wait(100);
    return item;
  }

  async function openChatTab() {
    fireEvent.press(await screen.findByRole('tab', { name: 'Chat' }));
    await wait(100);
  }

  test('is read once the Chat tab is open, and not before', async () => {
    const item = await openGroupWithNotification();
    expect(item.read).toBe(false);
    await openChatTab();
    expect(item.read).toBe(true);
  });

  test("leaves the phone's notification tray once it is read", async () => {
    await openGroupWithNotification();
    dismissNotificationAsync.mockClear();
    await openChatTab();
    expect(dismissNotificationAsync).toHaveBeenCalledWith(NOTIFICATION_ID);
  });
});

describe('with the app in the background', () => {
  async function setAppState(state) {
    AppState.currentState = state;
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener(state)));
    await wait(100);
  }

  async function openChatThenBackgroundApp() {
    AppState.addEventListener.mockClear();
    const { fake } = await renderApp(`${GROUP}?tab=chat`, { arrange });
    await screen.findByText('No messages yet');
    await setAppState('background');
    fake.calls = [];
    return fake;
  }

  const listCallNames = (fake) => fake.calls.map(({ name }) => name);

  afterEach(() => setAppState('active'));

  test('polling pauses until the app returns', async () => {
    const fake = await openChatThenBackgroundApp();
    await wait(31_000);
    expect(listCallNames(fake)).toEqual([]);

    await setAppState('active');
    fake.calls = [];
    await wait(15_000);
    expect(listCallNames(fake)).toEqual(expect.arrayContaining(['pollChat', 'listPushMessages']));
  });

  test('a message that a sync loads stays unread until the app returns', async () => {
    const fake = await openChatThenBackgroundApp();
    fake.world.say(GROUP_ID, fake.world.ben, 'Practice is off');
    await act(async () => announceSyncMoment());
    await screen.findByText('Practice is off');
    expect(listCallNames(fake)).not.toContain('markChatRead');

    await setAppState('active');
    expect(listCallNames(fake)).toContain('markChatRead');
  });
});

test('an invite for one person is shown again until it has been sent to someone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await renderApp(`${GROUP}/invite`, { arrange });
  const shownLink = async () => (await screen.findByText(/\/invite\//)).props.children;
  const first = await shownLink();
  await app.restart();
  expect(await shownLink()).toBe(first);

  await press('Share');
  await wait(0);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`${first}?openExternalBrowser=1`),
  });
  await app.restart();
  expect(await shownLink()).not.toBe(first);
});

test('an invite opened offline is accepted when the network returns', async () => {
  const app = await renderApp('/groups', { arrange: arrangeInvite });
  await app.setOffline(true);
  await app.restart('/invite/ab12');
  await wait(100);
  await app.setOffline(false);
  expect(await screen.findByText('You joined Sakura Club')).toBeOnTheScreen();
});

test('a refused camera leads to Settings, and a granted one follows only our own codes', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }]);
  const app = await renderApp('/scan', { arrange: arrangeInvite });
  await press('Allow the camera');
  expect(Linking.openSettings).toHaveBeenCalled();

  useCameraPermissions.mockReturnValue([{ granted: true }]);
  await app.restart();
  const scan = (data) =>
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  scan('https://shop.example/coupon');
  expect(screen.getByText(/not a Hanekumi invite/)).toBeOnTheScreen();
  scan('https://club.example/invite/ab12');
  await wait(100);
  expect(screen).toHavePathname(GROUP);
});
