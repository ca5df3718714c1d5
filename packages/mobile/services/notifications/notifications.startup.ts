import { useReturnPath } from '../../store/returnPath';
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
      // Whatever the notice is about has changed on the server, so screens and calendars catch up.
      announceSyncMoment();
      await showAlert(message);
    }),
    onAlertTapped((path) => useReturnPath.setState({ path })),
    onSignOut(dismissAlerts),
  ];
  return () => stops.forEach((stop) => stop());
};
