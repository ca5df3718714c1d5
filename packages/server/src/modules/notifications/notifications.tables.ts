import type { Notice, NoticeKind } from '@hanekumi/shared';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, now } from '../../db/columns';
import { sessions, users } from '../accounts/accounts.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    notice: jsonb().$type<Notice>().notNull(),
    /** The user whose name `notice` contains. Deleting that account deletes the notification. */
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().default(now),
    read: boolean().notNull().default(false),
    /** Until a device collects it, the user reads it, or it is mailed. */
    awaitsMail: boolean().notNull(),
    /** A user has at most one notification per key, which later ones replace. */
    collapseKey: text(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.senderId).where(isNotNull(table.senderId)),
    uniqueIndex().on(table.userId, table.collapseKey).where(isNotNull(table.collapseKey)),
  ],
);

export const inboxColumns = {
  id: notifications.id,
  notice: notifications.notice,
  createdAt: notifications.createdAt,
  read: notifications.read,
};

export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  mutedKinds: jsonb().$type<NoticeKind[]>().notNull(),
  mail: boolean().notNull(),
});

/** A device is its session, so signing out ends its registration. */
export const pushRegistrations = pgTable('push_registrations', {
  tokenHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  platform: text().notNull(),
  createdAt: instant().notNull().default(now),
});

/** What each device has yet to collect. Unlike a cursor, a queue cannot skip a late commit. */
export const pushMessages = pgTable(
  'push_messages',
  {
    tokenHash: text()
      .notNull()
      .references(() => pushRegistrations.tokenHash, { onDelete: 'cascade' }),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.tokenHash, table.notificationId] }),
    index().on(table.notificationId),
  ],
);
