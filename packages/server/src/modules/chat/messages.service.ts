import { ApiError, type ChatMessage, type ChatMessageKey } from '@hanekumi/shared';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { getAccount } from '../accounts/accounts.service';
import { getGroup } from '../groups/groups.service';
import { requireAdmin, requireMember } from '../groups/roles.service';
import { notify } from '../notifications/notifications.service';
import { chatMessages, chats } from './chat.tables';
import { scheduleChatNotification } from './chatNotices.service';

const incrementRevision = prepared('increment_chat_revision', (db) =>
  db
    .insert(chats)
    .values({ groupId: sql.placeholder('groupId'), revision: 1 })
    .onConflictDoUpdate({ target: chats.groupId, set: { revision: sql`${chats.revision} + 1` } })
    .returning({ revision: chats.revision }),
);

/**
 * The counter's row stays locked until the transaction ends, so revisions commit in order and a
 * poll cannot pass over one. A sequence would let a slow transaction commit behind the cursor.
 */
async function nextRevision(tx: Database, groupId: string): Promise<number> {
  return firstRow(await incrementRevision(tx).execute({ groupId })).revision;
}

function isMessage({ groupId, messageId }: ChatMessageKey): SQL | undefined {
  return and(eq(chatMessages.id, messageId), eq(chatMessages.groupId, groupId));
}

/** Changes a message so that polls see it, and says whether it met the condition. */
async function revise(
  tx: Database,
  key: ChatMessageKey,
  change: { reported: boolean; body?: null },
  condition?: SQL,
): Promise<boolean> {
  const revision = await nextRevision(tx, key.groupId);
  const revised = await tx
    .update(chatMessages)
    .set({ ...change, revision })
    .where(and(isMessage(key), isNotNull(chatMessages.body), condition))
    .returning();
  return revised.length > 0;
}

const insertMessage = prepared('insert_chat_message', (db) => {
  const groupId = sql.placeholder('groupId');
  const userId = sql.placeholder('userId');
  const revision = sql.placeholder('revision');
  const body = sql.placeholder('body');
  return db
    .insert(chatMessages)
    .values({
      id: sql.placeholder('messageId'),
      groupId,
      userId,
      body,
      position: revision,
      revision,
    })
    .onConflictDoUpdate({
      // A resend changes nothing, and gets the message as it stands.
      target: chatMessages.id,
      set: { userId: chatMessages.userId },
      setWhere: and(eq(chatMessages.groupId, groupId), eq(chatMessages.userId, userId)),
    })
    .returning();
});

export function sendMessage(
  db: Database,
  userId: string,
  key: ChatMessageKey,
  body: string,
): Promise<ChatMessage> {
  const { groupId } = key;
  return runInTransaction(db, async (tx) => {
    await requireMember(tx, groupId, userId);
    const author = await getAccount(tx, userId);
    const revision = await nextRevision(tx, groupId);
    const rows = await insertMessage(tx).execute({ ...key, userId, body, revision });
    await scheduleChatNotification(tx, groupId);
    return { ...firstRow(rows), author, reported: false };
  });
}

export function deleteMessage(db: Database, userId: string, key: ChatMessageKey): Promise<void> {
  return db.transaction(async (tx) => {
    const role = await requireMember(tx, key.groupId, userId);
    const message = firstRow(await tx.select().from(chatMessages).where(isMessage(key)));
    if (role !== 'admin' && message.userId !== userId) throw new ApiError('forbidden');
    await revise(tx, key, { body: null, reported: false });
  });
}

/** Who reported is not stored, since the message's author may be one of the admins. */
export function reportMessage(db: Database, userId: string, key: ChatMessageKey): Promise<void> {
  return db.transaction(async (tx) => {
    const group = await getGroup(tx, userId, key.groupId);
    const isNews = await revise(tx, key, { reported: true }, eq(chatMessages.reported, false));
    if (!isNews) return;
    const adminIds = group.members
      .filter(({ id, role }) => role === 'admin' && id !== userId)
      .map(({ id }) => id);
    await notify(tx, adminIds, {
      kind: 'message_reported',
      groupId: group.id,
      groupName: group.name,
    });
  });
}

export function dismissReport(db: Database, userId: string, key: ChatMessageKey): Promise<void> {
  return db.transaction(async (tx) => {
    await requireAdmin(tx, key.groupId, userId);
    await revise(tx, key, { reported: false });
  });
}
