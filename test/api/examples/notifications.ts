import { notify } from '@hanekumi/server/src/modules/notifications/notifications.service';

async function ownNotification({ server, member }) {
  await notify(server.db, [member.id], { kind: 'friend_request', name: 'Ben' });
  const [{ id }] = await member.api.listNotifications();
  return { body: { ids: [id] } };
}

export const notificationExamples = {
  listNotifications: () => ({}),
  markNotificationsRead: ownNotification,
  getNotificationSettings: () => ({}),
  saveNotificationSettings: () => ({ body: { mutedKinds: ['event_created'], mail: false } }),
  registerForPush: () => ({ body: { platform: 'ios' } }),
  listPushMessages: () => ({}),
  confirmPushMessages: ownNotification,
};
