import { noticePath, type InboxItem } from '@hanekumi/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { describeNotice, toastNotice } from './describeNotice';

const CHANNEL = 'club';
const PERMISSION_REQUESTED_KEY = 'v1/alert-permission-requested';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export async function alertsAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Android shows neither an alert nor its permission dialog until there is a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askForAlerts(): Promise<void> {
  await createChannel();
  const { canAskAgain } = await Notifications.getPermissionsAsync();
  await (canAskAgain ? Notifications.requestPermissionsAsync() : Linking.openSettings());
}

/** Android 13 and later report `denied` before the first request, so the app records that itself. */
async function requestPermissionOnce(): Promise<void> {
  if (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) return;
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await Notifications.requestPermissionsAsync();
}

/** The first alert asks for permission. After a refusal, alerts show inside the app. */
export async function showAlert({ id, notice, read }: InboxItem): Promise<void> {
  if (read) return;
  await createChannel();
  await requestPermissionOnce();
  if (!(await alertsAllowed())) return toastNotice(notice);

  await Notifications.scheduleNotificationAsync({
    // A repeated `id`, such as that of a group's chat notice, replaces the earlier alert.
    identifier: id,
    content: { ...describeNotice(notice), sound: true, data: { path: noticePath(notice) } },
    trigger: { channelId: CHANNEL },
  });
}

export function dismissAlert(notificationId: string): Promise<void> {
  return Notifications.dismissNotificationAsync(notificationId);
}

export function dismissAlerts(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that launched the app. */
export function onAlertTapped(open: (path: string) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
