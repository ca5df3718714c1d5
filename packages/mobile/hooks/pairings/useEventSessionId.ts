import { useApiQuery } from '../useApiQuery';
import { useLocalSessions } from './useLocalSessions';

const POLL_INTERVAL_MS = 10_000;

/** The id of the session that the event's members see, or null. */
export function useServerSessionId(eventId: string): string | null {
  const { deletedIds } = useLocalSessions();
  const { data } = useApiQuery(
    'findEventPairings',
    { params: { eventId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  return data?.sessionId && !deletedIds.has(data.sessionId) ? data.sessionId : null;
}

/** The id of the event's local session if there is one, otherwise of the server's, or null. */
export function useEventSessionId(eventId: string): string | null {
  const { byId } = useLocalSessions();
  const serverSessionId = useServerSessionId(eventId);
  const local = [...byId.values()].find(({ session }) => session.event?.id === eventId);
  return local?.id ?? serverSessionId;
}
