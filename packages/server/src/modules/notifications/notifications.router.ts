import type { notificationEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { getSettings, listNotifications, markRead, saveSettings } from './notifications.service';
import { confirmCollected, listPushMessages, registerDevice } from './push.service';

export const notificationRouter: Router<typeof notificationEndpoints> = {
  listNotifications: ({ db }, { userId }) => listNotifications(db, userId),
  markNotificationsRead: ({ db }, { userId, body }) => markRead(db, userId, body.ids),
  getNotificationSettings: ({ db }, { userId }) => getSettings(db, userId),
  saveNotificationSettings: ({ db }, { userId, body }) => saveSettings(db, userId, body),
  registerForPush: ({ db }, { tokenHash, body }) => registerDevice(db, tokenHash, body.platform),
  listPushMessages: ({ db }, { tokenHash }) => listPushMessages(db, tokenHash),
  confirmPushMessages: ({ db }, { body, ...caller }) => confirmCollected(db, caller, body.ids),
};
