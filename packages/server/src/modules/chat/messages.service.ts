import { ApiError, type ChatMessage, type ChatMessageKey } from '@hanekumi/shared';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { getAccount } from '../accounts/accounts.service';
import { getGroup } from '../groups/groups.service';
import { requireAdmin, requireMember } from '../groups/roles.service';
import { notify } from '../notifications/notifications.service';
import { chatMessages, chats } from './chat.tables';
import { scheduleChatNotification } from './chatNotices.service';

/**
 * The counter's row stays locked until the transaction ends, so revisions commit in order and a
 * poll cannot pass over one. A sequence would let a slow transaction commit behind the cursor.
 */
async function nextRevision(tx: Database, groupId: string): Promise<number> {
  const rows = await tx
    .insert(chats)
    .values({ groupId, revision: 1 })
    .onConflictDoUpdate({ target: chats.groupId, set: { revision: sql`${chats.revision} + 1` } })
    .returning();
  return firstRow(rows).revision;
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

export function sendMessage(
  db: Database,
  userId: string,
  key: ChatMessageKey,
  body: string,
): Promise<ChatMessage> {
  const { groupId, messageId: id } = key;
  return db.transaction(async (tx) => {
    await requireMember(tx, groupId, userId);
    const author = await getAccount(tx, userId);
    const revision = await nextRevision(tx, groupId);
    const rows = await tx
      .insert(chatMessages)
      .values({ id, groupId, userId, body, position: revision, revision })
      // A resend changes nothing, and gets the message as it stands.
      .onConflictDoUpdate({
        target: chatMessages.id,
        set: { userId },
        setWhere: and(isMessage(key), eq(chatMessages.userId, userId)),
      })
      .returning();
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
