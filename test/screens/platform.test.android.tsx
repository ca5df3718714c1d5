import { showAlert } from '@hanekumi/mobile/services/notifications/alerts';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { renderApp, wait } from '../app/renderApp';

test('the back button leads to Home from a screen that a link opened', async () => {
  await renderApp('/timer');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen).toHavePathname('/');
});

test('only the first alert requests the permission, which starts as denied', async () => {
  await renderApp('/timer');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  const message = { id: 'alert', read: false, notice: { kind: 'friend_request', name: 'Ken' } };
  await act(() => showAlert(message));
  await act(() => showAlert(message));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a build without a map key lists the venues and mounts no map', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  await renderApp('/map');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

test("a field's error is announced to the screen reader", async () => {
  await renderApp('/rackets/new');
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await wait(100);
  const error = screen.getByRole('alert').props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error);
});
