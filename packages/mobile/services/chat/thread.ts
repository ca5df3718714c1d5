import type { ChatMessage, ChatPage, RequestOf } from '@hanekumi/shared';
import { api } from '../api/api';
import { apiQuery, queryClient, setCached } from '../api/queries';

// A thread is a chat's newest page, grown in the cache by older pages, polls and sent messages.

/** Newest first. Answers can overtake each other, so the later revision of a message wins. */
function mergeMessages(held: ChatMessage[], arrived: ChatMessage[]): ChatMessage[] {
  if (arrived.length === 0) return held;
  const byId = new Map(held.map((message) => [message.id, message]));
  for (const message of arrived) {
    if (message.revision > (byId.get(message.id)?.revision ?? 0)) byId.set(message.id, message);
  }
  return [...byId.values()].sort((a, b) => b.position - a.position);
}

function cachedThread(groupId: string): ChatPage | undefined {
  return queryClient.getQueryData(apiQuery('listMessages', threadRequest(groupId)).queryKey);
}

export function threadRequest(groupId: string): RequestOf<'listMessages'> {
  return { params: { groupId }, query: {} };
}

export function addToThread(
  groupId: string,
  { messages, hasMore }: Pick<ChatPage, 'messages'> & { hasMore?: boolean },
): void {
  setCached(
    'listMessages',
    threadRequest(groupId),
    (thread) =>
      thread && {
        cursor: thread.cursor,
        hasMore: hasMore ?? thread.hasMore,
        messages: mergeMessages(thread.messages, messages),
      },
  );
}

/** The thread with what has changed. One that is more than a page behind starts afresh. */
export async function advanceThread(groupId: string): Promise<ChatPage> {
  const after = cachedThread(groupId)?.cursor;
  const changes =
    after === undefined ? null : await api.pollChat({ params: { groupId }, query: { after } });
  const thread = cachedThread(groupId);
  if (!thread || !changes || changes.hasMore) return api.listMessages(threadRequest(groupId));
  if (changes.cursor === thread.cursor) return thread;

  // A change from before the loaded pages would open a gap that paging then skips.
  const oldest = thread.hasMore ? (thread.messages.at(-1)?.position ?? 0) : 0;
  const inView = changes.messages.filter(({ position }) => position >= oldest);
  return { ...thread, cursor: changes.cursor, messages: mergeMessages(thread.messages, inView) };
}

export async function loadOlderMessages(groupId: string): Promise<void> {
  const oldest = (): number | undefined => cachedThread(groupId)?.messages.at(-1)?.position;
  const before = oldest();
  const page = await api.listMessages({ params: { groupId }, query: { before } });
  if (oldest() === before) addToThread(groupId, page);
}

/** Blocking or unblocking someone changes the whole history, which no poll reports. */
export function restartThreads(): Promise<void> {
  return queryClient.resetQueries({ queryKey: ['listMessages'] });
}
