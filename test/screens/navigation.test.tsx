import { parts } from '@hanekumi/mobile/services/parts';
import { useReturnPath } from '@hanekumi/mobile/store/returnPath';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { renderApp, wait } from '../app/renderApp';
import { pressButton } from './support/pairings';

test('going back after joining from the scanner returns to the groups', async () => {
  const { fake } = await renderApp('/groups');
  const group = fake.world.addGroup({});
  fake.handlers.acceptInvite = () => ({
    groupId: group.id,
    groupName: group.name,
    wasMember: false,
  });
  await pressButton('Join with a QR code');
  const inviteUrl = `http://localhost/invite/${'a'.repeat(32)}`;
  fireEvent.changeText(screen.getByLabelText('Or paste a link'), inviteUrl);
  await pressButton('Open the link');
  expect(screen).toHavePathname(`/groups/${group.id}`);

  await pressButton('Back');
  expect(screen).toHavePathname('/groups');
});

test('a notification opens one screen while a court tool has opened a signed-in one', async () => {
  await renderApp('/more');
  await pressButton('Timer');
  act(() => router.push('/settings'));
  await act(async () => useReturnPath.setState({ path: '/unsent' }));
  await wait(100);
  await pressButton('Back');
  expect(screen).toHavePathname('/settings');
});

test('the splash screen hides only once the stored session has been read', async () => {
  let resolveToken;
  const storedToken = new Promise((resolve) => (resolveToken = resolve));
  SplashScreen.hide.mockClear();
  await renderApp('/timer', {
    signedIn: false,
    arrange: () => void (parts().tokenStore.read = () => storedToken),
  });
  await wait(100);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await act(async () => resolveToken(null));
  await wait(100);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'fade'],
  [false, 'default'],
])(
  'with reduced motion %s, screens use the %s transition',
  async (isReduced, expectedAnimation) => {
    const reanimated = jest.requireMock('react-native-reanimated/mock');
    const reducedMotion = jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(isReduced);
    await renderApp('/timer');
    const nativeScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    reducedMotion.mockRestore();
    expect(nativeScreen.props.stackAnimation).toBe(expectedAnimation);
  },
);
