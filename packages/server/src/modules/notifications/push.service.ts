import { INBOX_SIZE, type InboxItem } from '@hanekumi/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import type { Caller } from '../../http/router';
import { sessions } from '../accounts/accounts.tables';
import {
  inboxColumns,
  notifications,
  pushMessages,
  pushRegistrations,
} from './notifications.tables';

export async function registerDevice(
  db: Database,
  tokenHash: string,
  platform: string,
): Promise<void> {
  await db.insert(pushRegistrations).values({ tokenHash, platform }).onConflictDoNothing();
}

const insertPushMessages = prepared('insert_push_messages', (db) =>
  db.insert(pushMessages).select(
    db
      .select({ tokenHash: pushRegistrations.tokenHash, notificationId: notifications.id })
      .from(notifications)
      .innerJoin(sessions, eq(sessions.userId, notifications.userId))
      .innerJoin(pushRegistrations, eq(pushRegistrations.tokenHash, sessions.tokenHash))
      // The subquery hides the array's length, for which PostgreSQL would replan on every call.
      .where(
        sql`${notifications.id} = any(array(select unnest(${sql.placeholder('notificationIds')}::uuid[])))`,
      )
      // A device that signs out at this moment is skipped, instead of failing the transaction.
      .for('key share', { of: pushRegistrations }),
  ),
);

export async function queuePushMessages(tx: Database, notificationIds: string[]): Promise<void> {
  await insertPushMessages(tx).execute({ notificationIds });
}

const waitingForDevice = prepared('push_messages_waiting', (db) =>
  db
    .select(inboxColumns)
    .from(pushMessages)
    .innerJoin(notifications, eq(notifications.id, pushMessages.notificationId))
    .where(eq(pushMessages.tokenHash, sql.placeholder('tokenHash')))
    .orderBy(notifications.createdAt)
    .limit(INBOX_SIZE),
);

export function listPushMessages(db: Database, tokenHash: string): Promise<InboxItem[]> {
  return waitingForDevice(db).execute({ tokenHash });
}

export async function confirmCollected(
  db: Database,
  { userId, tokenHash }: Caller,
  ids: string[],
): Promise<void> {
  await db
    .update(notifications)
    .set({ awaitsMail: false })
    .where(and(eq(notifications.userId, userId), inArray(notifications.id, ids)));
  await db
    .delete(pushMessages)
    .where(and(eq(pushMessages.tokenHash, tokenHash), inArray(pushMessages.notificationId, ids)));
}
