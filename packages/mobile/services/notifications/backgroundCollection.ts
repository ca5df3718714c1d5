import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { restoredSession } from '../../store/session';
import { alertsAllowed, showAlert } from './alerts';
import { collectFromFeed } from './feed';

const TASK = 'collect-notifications';

// Defined on import, since the system may start the app only to run it.
defineTask(TASK, async () => {
  // What cannot be shown is left on the server, which mails it.
  if ((await restoredSession()) && (await alertsAllowed())) await collectFromFeed(showAlert);
  return BackgroundTaskResult.Success;
});

export function scheduleBackgroundCollection(): Promise<void> {
  // 15 minutes is the shortest interval that the systems accept.
  return registerTaskAsync(TASK, { minimumInterval: 15 });
}
