import { api } from '@hanekumi/mobile/services/api/api';
import { inBackground } from '@hanekumi/mobile/services/background';
import { registerWithFeed } from '@hanekumi/mobile/services/notifications/feed';
import type { PushChannel } from '@hanekumi/mobile/services/notifications/pushChannel';

const LOOK_EVERY_MS = 3000;

/**
 * Raises each new inbox item as a local notification, with no background task. It confirms nothing
 * to the server, so the same notice also shows up in the dev mailbox.
 */
export const localPushChannel: PushChannel = {
  register: registerWithFeed,
  onMessage(listener) {
    let seenUntil = new Date().toISOString();
    async function raiseNew(): Promise<void> {
      const fresh = (await api.listNotifications()).filter(
        ({ createdAt }) => createdAt > seenUntil,
      );
      seenUntil = fresh[0]?.createdAt ?? seenUntil;
      await Promise.all(fresh.map(listener));
    }
    const timer = setInterval(() => inBackground(raiseNew()), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  },
};
