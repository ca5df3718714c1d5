import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { restoredSession } from '../../store/session';
import { refreshCalendar } from '../calendar/calendarSync';
import { alertsAllowed, showAlert } from './alerts';
import { collectFromFeed } from './feed';

const TASK = 'collect-notifications';

/** Without the permission for alerts, messages stay on the server, which mails them. */
async function collectAlerts(): Promise<void> {
  if (await alertsAllowed()) await collectFromFeed(showAlert);
}

// Defined on import, since the system may start the app only to run it.
defineTask(TASK, async () => {
  const session = await restoredSession();
  if (!session) return BackgroundTaskResult.Success;
  // NetInfo misses changes while the app is suspended, and a stale "offline" blocks every call.
  await NetInfo.refresh();
  const results = await Promise.allSettled([collectAlerts(), refreshCalendar(session.account.id)]);
  const hasFailed = results.some(({ status }) => status === 'rejected');
  return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
});

export function scheduleBackgroundCollection(): Promise<void> {
  // 15 minutes is the shortest interval that the systems accept.
  return registerTaskAsync(TASK, { minimumInterval: 15 });
}
