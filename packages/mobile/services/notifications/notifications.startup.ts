import { useReturnPath } from '../../store/returnPath';
import { refreshQueries } from '../api/queries';
import { inBackground } from '../background';
import { parts } from '../parts';
import { onSignOut, type Startup } from '../session/startup';
import { announceSyncMoment, onSyncMoment } from '../syncMoments';
import { dismissAlerts, onAlertTapped, showAlert } from './alerts';

export const notificationStartup: Startup = () => {
  const { pushChannel } = parts();
  const stops = [
    onSyncMoment(() => inBackground(pushChannel.register())),
    pushChannel.onMessage(async (message) => {
      // A chat notice is frequent and changes only unread counts. Any other may change any screen.
      if (message.notice.kind === 'chat_message') {
        void refreshQueries('listNotifications', 'listUnreadChats');
      } else {
        announceSyncMoment();
      }
      await showAlert(message);
    }),
    onAlertTapped((path) => useReturnPath.setState({ path })),
    onSignOut(dismissAlerts),
  ];
  return () => stops.forEach((stop) => stop());
};
