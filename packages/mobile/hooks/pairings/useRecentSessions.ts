import type { PairedEvent, PairingSession } from '@hanekumi/shared';
import { useQueries } from '@tanstack/react-query';
import { apiQuery } from '../../services/api/queries';
import { RECENT_SESSION_COUNT } from '../../services/pairings/sessionCache';
import { useLocalSessions } from './useLocalSessions';
import { useSessionList } from './useSessionList';

const STALE_TIME_MS = 60_000;

/**
 * The saved sessions of the event's group that precede the event, newest first. Without an event,
 * or for a group's first session, they are the user's sessions that have no group.
 */
export function useRecentSessions(
  event: PairedEvent | null,
  excludedId?: string,
): PairingSession[] {
  const { byId } = useLocalSessions();
  const { data: items = [] } = useSessionList();
  const saved = items.filter(
    ({ id, syncState, isActive }) => id !== excludedId && syncState !== 'unsaved' && isActive,
  );
  const inGroup = saved.filter(
    ({ groupId, heldAt }) => event && groupId === event.groupId && heldAt < event.start,
  );
  const candidates = inGroup.length > 0 ? inGroup : saved.filter(({ groupId }) => !groupId);
  const ids = candidates.slice(0, RECENT_SESSION_COUNT).map(({ id }) => id);

  const queries = useQueries({
    queries: ids.map((sessionId) => ({
      ...apiQuery('getPairingSession', { params: { sessionId } }),
      enabled: !byId.has(sessionId),
      staleTime: STALE_TIME_MS,
    })),
  });
  return ids.flatMap((id, index) => (byId.get(id) ?? queries[index]?.data)?.session ?? []);
}
