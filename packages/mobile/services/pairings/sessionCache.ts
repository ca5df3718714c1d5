import {
  pairingHeadline,
  type EventPairings,
  type PairingSummary,
  type SavedPairing,
} from '@hanekumi/shared';
import { isToday } from 'date-fns/isToday';
import { apiQuery, queryClient, refreshQueries, setCached } from '../api/queries';

/** How many of a group's sessions supply guests, adjusted levels and recent partners. */
export const RECENT_SESSION_COUNT = 2;
const MAX_PREFETCHED_SESSIONS = 8;

const PAIRING_QUERIES = ['getPairingSession', 'listPairingSessions', 'findEventPairings'] as const;

/** A response to a request that started before a write would restore the old version. */
async function cancelPendingQueries(): Promise<void> {
  await Promise.all(PAIRING_QUERIES.map((name) => queryClient.cancelQueries({ queryKey: [name] })));
}

export async function cacheSavedSession(saved: SavedPairing): Promise<void> {
  const { id, session, canEdit, isActive, savedAt } = saved;
  await cancelPendingQueries();
  setCached('getPairingSession', { params: { sessionId: id } }, saved);
  setCached('listPairingSessions', undefined, (summaries = []) => [
    { ...pairingHeadline(session), id, canEdit, isActive, savedAt },
    ...summaries.filter((summary) => summary.id !== id),
  ]);
  if (session.event && isActive) {
    setCached('findEventPairings', { params: { eventId: session.event.id } }, (cached) => ({
      sessionId: id,
      pendingIds: cached?.pendingIds.filter((pendingId) => pendingId !== id) ?? [],
    }));
  }
  void refreshQueries('listPairingSessions', 'findEventPairings');
}

export async function cacheActiveSession(eventId: string, sessionId: string): Promise<void> {
  await cancelPendingQueries();
  setCached('findEventPairings', { params: { eventId } }, { sessionId, pendingIds: [] });
  void refreshQueries(...PAIRING_QUERIES);
}

export async function evictDeletedSession(sessionId: string): Promise<void> {
  await cancelPendingQueries();
  queryClient.removeQueries(apiQuery('getPairingSession', { params: { sessionId } }));
  queryClient.setQueriesData<EventPairings>({ queryKey: ['findEventPairings'] }, (found) =>
    found?.sessionId === sessionId ? { ...found, sessionId: null } : undefined,
  );
  setCached('listPairingSessions', undefined, (summaries) =>
    summaries?.filter(({ id }) => id !== sessionId),
  );
  void refreshQueries('listPairingSessions', 'findEventPairings');
}

function isNeededOffline(summary: PairingSummary, summaries: PairingSummary[]): boolean {
  const indexInGroup = summaries
    .filter(({ groupId }) => groupId === summary.groupId)
    .indexOf(summary);
  return isToday(summary.heldAt) || (summary.canEdit && indexInGroup < RECENT_SESSION_COUNT);
}

/** Caches today's sessions, and the recent ones that the next setup reads, for offline use. */
export async function prefetchSessions(): Promise<void> {
  const listQuery = apiQuery('listPairingSessions');
  await queryClient.prefetchQuery(listQuery);
  const summaries = queryClient.getQueryData<PairingSummary[]>(listQuery.queryKey) ?? [];
  const active = summaries.filter(({ isActive }) => isActive);
  const needed = active.filter((summary) => isNeededOffline(summary, active));
  for (const { id, savedAt } of needed.slice(0, MAX_PREFETCHED_SESSIONS)) {
    const query = apiQuery('getPairingSession', { params: { sessionId: id } });
    const cached = queryClient.getQueryData<SavedPairing>(query.queryKey);
    if (cached?.savedAt !== savedAt) void queryClient.prefetchQuery(query);
  }
}
