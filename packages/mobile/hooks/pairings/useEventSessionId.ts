import type { EventPairings } from '@hanekumi/shared';
import { useApiQuery } from '../useApiQuery';
import { useLocalSessions } from './useLocalSessions';

const POLL_INTERVAL_MS = 10_000;

/** The event's sessions on the server, without those that this device has deleted. */
export function useEventPairings(eventId: string): EventPairings {
  const { deletedIds } = useLocalSessions();
  const { data } = useApiQuery(
    'findEventPairings',
    { params: { eventId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  return {
    sessionId: data?.sessionId && !deletedIds.has(data.sessionId) ? data.sessionId : null,
    pendingIds: data?.pendingIds.filter((id) => !deletedIds.has(id)) ?? [],
  };
}

/** The id of the event's local session if there is one, otherwise of its active one, or null. */
export function useEventSessionId(eventId: string): string | null {
  const { byId } = useLocalSessions();
  const { sessionId } = useEventPairings(eventId);
  const local = [...byId.values()].find(({ session }) => session.event?.id === eventId);
  return local?.id ?? sessionId;
}
