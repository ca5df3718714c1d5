import { useMemo } from 'react';
import type { LoadedSession } from '../../services/pairings/localSessions';
import { withData, type DerivedQuery } from '../derivedQuery';
import { useApiQuery } from '../useApiQuery';
import { useLocalSessions } from './useLocalSessions';

const POLL_INTERVAL_MS = 5000;

/** The local version of a session if there is one, otherwise the server's, refreshed by polling. */
export function usePairingSession(sessionId: string): DerivedQuery<LoadedSession> {
  const { byId, deletedIds } = useLocalSessions();
  const local = byId.get(sessionId);
  const query = useApiQuery(
    'getPairingSession',
    { params: { sessionId } },
    { enabled: !local && !deletedIds.has(sessionId), refetchInterval: POLL_INTERVAL_MS },
  );
  const synced = useMemo(
    (): LoadedSession | undefined => query.data && { ...query.data, syncState: 'synced' },
    [query.data],
  );
  return local ? { ...withData(query, local), error: null } : withData(query, synced);
}
