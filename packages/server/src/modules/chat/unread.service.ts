import type { ResponseOf } from '@hanekumi/shared';
import { and, count, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { isNotBlocked } from '../friends/relations';
import { memberships } from '../groups/groups.tables';
import { isMembership, requireMember } from '../groups/roles.service';
import { markReadByCollapseKey } from '../notifications/notifications.service';
import { chatMessages, chatReads, chats } from './chat.tables';

/** Badges stop at 99+, so counting need not walk the whole of a chat that was never opened. */
const COUNTED_REVISIONS = 200;

/** Holds for a row of `chatMessages`, given the reader's `memberships`, `chats` and `chatReads`. */
const isUnread = and(
  eq(chatMessages.groupId, memberships.groupId),
  gt(
    chatMessages.position,
    sql`greatest(${chatReads.position}, ${chats.revision} - ${COUNTED_REVISIONS})`,
  ),
  gt(chatMessages.sentAt, memberships.joinedAt),
  sql`${chatMessages.userId} is distinct from ${memberships.userId}`,
  isNotNull(chatMessages.body),
  isNotBlocked(memberships.userId, chatMessages.userId),
);

const unreadByGroup = prepared('unread_chats', (db) => {
  const unread = db
    .select({ count: count().as('count') })
    .from(chatMessages)
    .where(isUnread)
    .as('unread');
  return db
    .select({ groupId: memberships.groupId, count: unread.count })
    .from(memberships)
    .innerJoin(chats, eq(chats.groupId, memberships.groupId))
    .leftJoin(chatReads, isMembership(chatReads.groupId, chatReads.userId))
    .innerJoinLateral(unread, gt(unread.count, 0))
    .where(eq(memberships.userId, sql.placeholder('userId')));
});

export function listUnreadChats(
  db: Database,
  userId: string,
): Promise<ResponseOf<'listUnreadChats'>> {
  return unreadByGroup(db).execute({ userId });
}

export async function listMemberIdsWithUnreadMessages(
  db: Database,
  groupId: string,
  afterPosition: number,
): Promise<string[]> {
  const members = await db
    .selectDistinct({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(chats, eq(chats.groupId, memberships.groupId))
    .leftJoin(chatReads, isMembership(chatReads.groupId, chatReads.userId))
    .innerJoin(chatMessages, isUnread)
    .where(and(eq(memberships.groupId, groupId), gt(chatMessages.position, afterPosition)))
    .orderBy(memberships.userId);
  return members.map(({ userId }) => userId);
}

export function getChatCollapseKey(groupId: string): string {
  return `chat:${groupId}`;
}

const advanceReadPosition = prepared('advance_read_position', (db) =>
  db
    .insert(chatReads)
    .values({
      groupId: sql.placeholder('groupId'),
      userId: sql.placeholder('userId'),
      position: sql.placeholder('position'),
    })
    .onConflictDoUpdate({
      target: [chatReads.groupId, chatReads.userId],
      set: { position: sql`greatest(${chatReads.position}, excluded.position)` },
    }),
);

export async function markChatRead(
  db: Database,
  userId: string,
  groupId: string,
  position: number,
): Promise<void> {
  await requireMember(db, groupId, userId);
  await advanceReadPosition(db).execute({ groupId, userId, position });
  await markReadByCollapseKey(db, userId, getChatCollapseKey(groupId));
}
