import {
  TOURNAMENT_PAGE_SIZE,
  type TournamentSearch,
  type TournamentSummary,
} from '@hanekumi/shared';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/api';
import { useDebouncedValue } from '../useDebouncedValue';
import { useDeferredIsFocused } from '../useDeferredIsFocused';

type PageCursor = Partial<Pick<TournamentSearch, 'from' | 'after'>>;

const FIRST_PAGE: PageCursor = {};

function getNextCursor(page: TournamentSummary[]): PageCursor | undefined {
  const lastOfFullPage = page[TOURNAMENT_PAGE_SIZE - 1];
  return lastOfFullPage && { from: lastOfFullPage.date, after: lastOfFullPage.id };
}

/** `data` is the concatenation of the pages loaded so far. */
export function useTournamentSearch(
  search: TournamentSearch,
): UseInfiniteQueryResult<TournamentSummary[]> {
  const query = { ...search, name: useDebouncedValue(search.name) };
  return useInfiniteQuery({
    queryKey: ['searchTournaments', query],
    queryFn: ({ pageParam }) => api.searchTournaments({ query: { ...query, ...pageParam } }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: getNextCursor,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    subscribed: useDeferredIsFocused(),
  });
}
