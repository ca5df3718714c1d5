import { useMemo } from 'react';
import { collectLocalSessions, type LocalSessions } from '../../services/pairings/localSessions';
import { useOutbox } from '../../store/outbox';
import { usePairingStore } from '../../store/pairings';

export function useLocalSessions(): LocalSessions {
  const drafts = usePairingStore((state) => state.drafts);
  const writes = useOutbox((state) => state.writes);
  return useMemo(() => collectLocalSessions(drafts, writes), [drafts, writes]);
}
