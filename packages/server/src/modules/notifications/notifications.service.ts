import {
  INBOX_SIZE,
  type InboxItem,
  type Notice,
  type NotificationSettings,
} from '@hanekumi/shared';
import { and, desc, eq, inArray, isNotNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { mailLaterIfUncollected } from './noticeMail.service';
import { inboxColumns, notifications, notificationSettings } from './notifications.tables';
import { queuePushMessages } from './push.service';

const DEFAULT_SETTINGS: NotificationSettings = { mutedKinds: [], mail: true };

const insertNotifications = prepared('insert_notifications', (db) => {
  const mutesKind = sql`s.muted_kinds ? ${sql.placeholder('kind')}`;
  const awaitsMail = sql`not exists (
    select from notification_settings s where s.user_id = recipient_id and (${mutesKind} or not s.mail))`;
  const isMuted = sql<boolean>`exists (
    select from notification_settings s where s.user_id = notifications.user_id and ${mutesKind})`;
  return db
    .insert(notifications)
    .select(
      sql`select gen_random_uuid() as id, recipient_id as user_id, ${sql.placeholder('notice')} as notice,
        ${sql.placeholder('senderId')} as sender_id, now() as created_at, false as read, ${awaitsMail},
        ${sql.placeholder('collapseKey')} as collapse_key
        from unnest(${sql.placeholder('userIds')}::uuid[]) recipient_id`,
    )
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.collapseKey],
      targetWhere: isNotNull(notifications.collapseKey),
      set: {
        notice: sql`excluded.notice`,
        createdAt: sql`excluded.created_at`,
        read: false,
        // Once it has been collected or mailed, it is not mailed again until it has been read.
        awaitsMail: sql`excluded.awaits_mail and (${notifications.awaitsMail} or ${notifications.read})`,
      },
    })
    .returning({ id: notifications.id, isMuted });
});

interface NotifyOptions {
  /** Required if `notice` contains this user's name. */
  senderId?: string;
  /** Replaces each recipient's earlier notification with the same key, and keeps its id. */
  collapseKey?: string;
}

/** Stores `notice` for each of `userIds`. Call it in the transaction of its cause. */
export async function notify(
  tx: Database,
  userIds: string[],
  notice: Notice,
  { senderId, collapseKey }: NotifyOptions = {},
): Promise<void> {
  if (userIds.length === 0) return;
  const stored = await insertNotifications(tx).execute({
    userIds,
    notice,
    kind: notice.kind,
    senderId: senderId ?? null,
    collapseKey: collapseKey ?? null,
  });
  const alertIds = stored.filter(({ isMuted }) => !isMuted).map(({ id }) => id);
  await queuePushMessages(tx, alertIds);
  await mailLaterIfUncollected(tx, alertIds);
}

const inbox = prepared('inbox', (db) =>
  db
    .select(inboxColumns)
    .from(notifications)
    .where(eq(notifications.userId, sql.placeholder('userId')))
    .orderBy(desc(notifications.createdAt))
    .limit(INBOX_SIZE),
);

export function listNotifications(db: Database, userId: string): Promise<InboxItem[]> {
  return inbox(db).execute({ userId });
}

export async function markRead(db: Database, userId: string, ids: string[]): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true, awaitsMail: false })
    .where(and(eq(notifications.userId, userId), inArray(notifications.id, ids)));
}

const updateReadByCollapseKey = prepared('mark_read_by_collapse_key', (db) =>
  db
    .update(notifications)
    .set({ read: true, awaitsMail: false })
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        eq(notifications.collapseKey, sql.placeholder('collapseKey')),
        not(notifications.read),
      ),
    ),
);

export async function markReadByCollapseKey(
  db: Database,
  userId: string,
  collapseKey: string,
): Promise<void> {
  await updateReadByCollapseKey(db).execute({ userId, collapseKey });
}

const settingsOfUser = prepared('notification_settings', (db) =>
  db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, sql.placeholder('userId'))),
);

export async function getSettings(db: Database, userId: string): Promise<NotificationSettings> {
  const [saved] = await settingsOfUser(db).execute({ userId });
  return saved ?? DEFAULT_SETTINGS;
}

export async function saveSettings(
  db: Database,
  userId: string,
  settings: NotificationSettings,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: settings });
  if (settings.mail) return;
  await db
    .update(notifications)
    .set({ awaitsMail: false })
    .where(and(eq(notifications.userId, userId), notifications.awaitsMail));
}

export async function deleteOldNotifications(db: Database): Promise<void> {
  await db
    .delete(notifications)
    .where(lt(notifications.createdAt, sql`now() - interval '90 days'`));
}
