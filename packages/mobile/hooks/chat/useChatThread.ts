import type { ChatPage } from '@hanekumi/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../services/api/api';
import { apiQuery, refreshQueries } from '../../services/api/queries';
import { inBackground } from '../../services/background';
import { advanceThread, threadRequest } from '../../services/chat/thread';
import { useIsForeground } from '../useIsForeground';
import { useDeferredIsFocused } from '../useDeferredIsFocused';

const POLL_MS = 3000;

async function markRead(groupId: string, position: number): Promise<void> {
  await api.markChatRead({ params: { groupId }, body: { position } });
  await refreshQueries('listUnreadChats');
}

/** A group's chat, polled and marked as read for as long as it is on screen. */
export function useChatThread(groupId: string): UseQueryResult<ChatPage> {
  const focused = useDeferredIsFocused();
  const isVisible = useIsForeground() && focused;
  const thread = useQuery({
    queryKey: apiQuery('listMessages', threadRequest(groupId)).queryKey,
    queryFn: () => advanceThread(groupId),
    refetchInterval: POLL_MS,
    subscribed: focused,
    // Merging keeps unchanged messages as they are, which comparing them by index would undo.
    structuralSharing: false,
  });

  const newest = thread.data?.messages[0]?.position;
  useEffect(() => {
    if (isVisible && newest) inBackground(markRead(groupId, newest));
  }, [isVisible, groupId, newest]);

  return thread;
}
