import { useMemo } from 'react';
import { mergeSessionList, type SessionListItem } from '../../services/pairings/localSessions';
import { withData, type DerivedQuery } from '../derivedQuery';
import { useApiQuery } from '../useApiQuery';
import { useLocalSessions } from './useLocalSessions';

/** Local sessions are listed even when the server's list has never loaded. */
export function useSessionList(): DerivedQuery<SessionListItem[]> {
  const query = useApiQuery('listPairingSessions');
  const local = useLocalSessions();
  const items = useMemo(() => mergeSessionList(query.data ?? [], local), [query.data, local]);
  return withData(query, query.data || items.length > 0 ? items : undefined);
}
