import { useApiQuery } from '../useApiQuery';
import { useLocalSessions } from './useLocalSessions';

const POLL_INTERVAL_MS = 10_000;

/** The id of the event's current pairing session, or null. A local session takes precedence. */
export function useEventSessionId(eventId: string): string | null {
  const { byId, deletedIds } = useLocalSessions();
  const { data } = useApiQuery(
    'findEventPairings',
    { params: { eventId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const local = [...byId.values()].find(({ session }) => session.event?.id === eventId);
  if (local) return local.id;
  return data?.sessionId && !deletedIds.has(data.sessionId) ? data.sessionId : null;
}
