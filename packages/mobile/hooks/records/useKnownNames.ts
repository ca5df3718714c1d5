import { nameKey, splitOpponents } from '@hanekumi/shared';
import { useQueries } from '@tanstack/react-query';
import { apiQuery } from '../../services/api/queries';
import { useAccount } from '../../store/session';
import { useApiQuery } from '../useApiQuery';
import { useRecords } from './useRecords';

const RECENT_MATCHES = 300;

/** People I may have played: those of my latest matches first, then the members of my groups. */
export function useKnownNames(): string[] {
  const me = useAccount();
  const { data: groups = [] } = useApiQuery('listGroups');
  const members = useQueries({
    queries: groups.map(({ id }) => apiQuery('getGroup', { params: { groupId: id } })),
  }).flatMap(({ data }) => data?.members ?? []);
  const played = useRecords('match')
    .slice(0, RECENT_MATCHES)
    .flatMap(({ partner, opponents }) => [
      ...(partner ? [partner] : []),
      ...splitOpponents(opponents),
    ]);
  const clubmates = members.filter(({ id }) => id !== me.id).map(({ displayName }) => displayName);

  const spellings = [...new Set([...played, ...clubmates])];
  return [...new Map(spellings.map((name) => [nameKey(name), name])).values()];
}
