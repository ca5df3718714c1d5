import { CHAT_PAGE_SIZE, type ChatMessage, type ChatPage } from '@hanekumi/shared';
import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { aggregateJsonArray } from '../../db/json';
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

type MessageRow = Omit<ChatMessage, 'author'> & { authorId: string | null };
/** Display names by user id. */
type AuthorNames = Record<string, string>;
type PageValues = { groupId: string; userId: string; bound?: number };
type PageReader = (db: Database, values: PageValues) => Promise<ChatPage>;

const isReadersMembership = isMembership(sql.placeholder('groupId'), sql.placeholder('userId'));

const chatRevision = sql<number>`coalesce(
  (select ${chats.revision} from ${chats} where ${eq(chats.groupId, memberships.groupId)}), 0)`;

const currentRevision = prepared('chat_revision', (db) =>
  db.select({ cursor: chatRevision }).from(memberships).where(isReadersMembership),
);

function addAuthor(row: MessageRow, authorNames: AuthorNames): ChatMessage {
  const { authorId: id } = row;
  return { author: id === null ? null : { id, displayName: authorNames[id]! }, ...row };
}

/** Reads a page in one query. It starts from the reader's membership, so an outsider gets no row. */
function pageReader(name: string, { filter, sortBy, direction }: PageShape): PageReader {
  const query = prepared(name, (db) => {
    const page = db
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.groupId, memberships.groupId), filter))
      .orderBy(direction(chatMessages[sortBy]))
      .limit(CHAT_PAGE_SIZE + 1)
      .as('page');
    const { id, position, revision, body, sentAt, userId: authorId } = page;
    const reported = sql<boolean>`${page.reported} and ${memberships.role} = 'admin'`;
    const fields = { id, position, revision, authorId, body, reported, sentAt };
    const rows = aggregateJsonArray(fields, direction(page[sortBy]));
    // One look-up for each author, instead of one for each message.
    const authorNames = sql<AuthorNames>`(
      select json_object_agg(id, display_name) from ${users} where id = any(array_agg(page.user_id)))`;
    const content = db
      .select({ rows: rows.as('messages'), authorNames: authorNames.as('author_names') })
      .from(page)
      .as('content');
    return db
      .select({ cursor: chatRevision, rows: content.rows, authorNames: content.authorNames })
      .from(memberships)
      .crossJoinLateral(content)
      .where(isReadersMembership);
  });

  return async (db, values) => {
    const { cursor, rows, authorNames } = firstRow(await query(db).execute(values));
    const messages = rows.slice(0, CHAT_PAGE_SIZE).map((row) => addAuthor(row, authorNames));
    return { messages, cursor, hasMore: rows.length > CHAT_PAGE_SIZE };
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
  const { cursor } = firstRow(await currentRevision(db).execute({ groupId, userId }));
  if (cursor <= after) return { messages: [], cursor, hasMore: false };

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
