import { useApiQuery } from '../useApiQuery';

const POLL_MS = 15_000;

/** The number of unread messages, by group. */
export function useUnreadChats(): Map<string, number> {
  const { data = [] } = useApiQuery('listUnreadChats', undefined, { refetchInterval: POLL_MS });
  return new Map(data.map(({ groupId, count }) => [groupId, count]));
}
