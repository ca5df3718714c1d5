import { CHAT_PAGE_SIZE, type ChatMessage, type ChatPage } from '@hanekumi/shared';
import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { users } from '../accounts/accounts.tables';
import { isNotBlocked } from '../friends/relations';
import { memberships } from '../groups/groups.tables';
import { isMembership, requireAdmin } from '../groups/roles.service';
import { chatMessages, chats } from './chat.tables';

interface PageShape {
  filter: SQL | undefined;
  sortBy: 'position' | 'revision';
  direction: typeof asc;
}

type PageValues = { groupId: string; userId: string; bound?: number };
type PageReader = (db: Database, values: PageValues) => Promise<ChatPage>;

/**
 * Reads a page in one query. It starts from the reader's membership, so an outsider gets no row,
 * and a member with nothing to read gets one row without a message.
 */
function pageReader(name: string, { filter, sortBy, direction }: PageShape): PageReader {
  const query = prepared(name, (db) => {
    const page = db
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.groupId, memberships.groupId), filter))
      .orderBy(direction(chatMessages[sortBy]))
      .limit(CHAT_PAGE_SIZE + 1)
      .as('page');
    const { id, position, revision, body, reported, sentAt } = page;
    return db
      .select({
        role: memberships.role,
        chatRevision: chats.revision,
        message: { id, position, revision, body, reported, sentAt },
        author: { id: users.id, displayName: users.displayName },
      })
      .from(memberships)
      .leftJoin(chats, eq(chats.groupId, memberships.groupId))
      .leftJoinLateral(page, sql`true`)
      .leftJoin(users, eq(users.id, page.userId))
      .where(isMembership(sql.placeholder('groupId'), sql.placeholder('userId')))
      .orderBy(direction(page[sortBy]));
  });

  return async (db, values) => {
    const rows = await query(db).execute(values);
    const { role, chatRevision } = firstRow(rows);
    const messages = rows
      .slice(0, CHAT_PAGE_SIZE)
      .flatMap(({ message, author }) =>
        message ? { ...message, author, reported: message.reported && role === 'admin' } : [],
      );
    return { messages, cursor: chatRevision ?? 0, hasMore: rows.length > CHAT_PAGE_SIZE };
  };
}

const isVisible = isNotBlocked(memberships.userId, chatMessages.userId);

const readHistory = pageReader('chat_history', {
  filter: and(lt(chatMessages.position, sql.placeholder('bound')), isVisible),
  sortBy: 'position',
  direction: desc,
});

const readChanges = pageReader('chat_changes', {
  filter: and(gt(chatMessages.revision, sql.placeholder('bound')), isVisible),
  sortBy: 'revision',
  direction: asc,
});

const readReported = pageReader('chat_reported', {
  filter: sql`${chatMessages.reported}`,
  sortBy: 'position',
  direction: desc,
});

/** Newest first. */
export function listMessages(
  db: Database,
  userId: string,
  groupId: string,
  before: number,
): Promise<ChatPage> {
  return readHistory(db, { groupId, userId, bound: before });
}

/** Messages sent, deleted or reported since a revision, oldest change first. */
export async function pollChat(
  db: Database,
  userId: string,
  groupId: string,
  after: number,
): Promise<ChatPage> {
  const page = await readChanges(db, { groupId, userId, bound: after });
  const last = page.messages.at(-1);
  return page.hasMore && last ? { ...page, cursor: last.revision } : page;
}

export async function listReportedMessages(
  db: Database,
  userId: string,
  groupId: string,
): Promise<ChatMessage[]> {
  await requireAdmin(db, groupId, userId);
  return (await readReported(db, { groupId, userId })).messages;
}
