import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';

/** The fields of an event as a notice names them, in display order. */
export const changedFieldSchema = z.enum([
  'cancellation',
  'time',
  'venue',
  'title',
  'deadline',
  'capacity',
  'courts',
  'notes',
]);
export type ChangedField = z.infer<typeof changedFieldSchema>;

const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      'event_created',
      'event_changed',
      'event_cancelled',
      'waitlist_promoted',
      'roster_promoted',
      'answer_reminder',
    ]),
    eventId: idSchema,
    groupName: z.string(),
    title: z.string(),
    start: z.string(),
    /** How many events a series has. The other fields describe its first. */
    count: z.int().optional(),
    /** Set for `event_changed` only. */
    changedFields: z.array(changedFieldSchema).optional(),
    /** Set for `roster_promoted` only. */
    promotedNames: z.array(z.string()).optional(),
  }),
  z.object({ kind: z.enum(['video_done', 'video_failed']), videoJobId: idSchema }),
  z.object({ kind: z.enum(['friend_request']), name: z.string() }),
  z.object({
    kind: z.enum(['added_to_group', 'chat_message', 'message_reported']),
    groupId: idSchema,
    groupName: z.string(),
  }),
]);
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeKind = Notice['kind'];

export const noticeKinds = noticeSchema.options.flatMap(
  ({ shape }): NoticeKind[] => shape.kind.options,
);

const inboxItemSchema = z.object({
  id: idSchema,
  notice: noticeSchema,
  createdAt: z.string(),
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const INBOX_SIZE = 50;

const notificationSettingsSchema = z.strictObject({
  /** These still reach the inbox, but raise no alert and send no mail. */
  mutedKinds: z.array(z.enum(noticeKinds)).max(noticeKinds.length),
  mail: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationEndpoints = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    access: 'user',
    response: z.array(inboxItemSchema),
    keptOffline: true,
  }),
  markNotificationsRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    body: z.strictObject({ ids: z.array(idSchema).max(INBOX_SIZE) }),
  }),
  getNotificationSettings: endpoint({
    method: 'GET',
    path: '/notification-settings',
    access: 'user',
    response: z.object(notificationSettingsSchema.shape),
    keptOffline: true,
  }),
  saveNotificationSettings: endpoint({
    method: 'PUT',
    path: '/notification-settings',
    access: 'user',
    body: notificationSettingsSchema,
  }),
  registerForPush: endpoint({
    method: 'PUT',
    path: '/push/registration',
    access: 'user',
    body: z.strictObject({ platform: z.enum(['ios', 'android', 'web']) }),
  }),
  listPushMessages: endpoint({
    method: 'GET',
    path: '/push/messages',
    access: 'user',
    response: z.array(inboxItemSchema),
  }),
  confirmPushMessages: endpoint({
    method: 'POST',
    path: '/push/messages/collected',
    access: 'user',
    body: z.strictObject({ ids: z.array(idSchema).max(INBOX_SIZE) }),
  }),
};
