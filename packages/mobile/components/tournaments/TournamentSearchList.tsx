import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTournamentSearch } from '../../hooks/tournaments/useTournamentSearch';
import { useToday } from '../../hooks/useToday';
import { EMPTY_FILTERS, toTournamentSearch } from '../../services/tournaments/searchFilters';
import { QueryView } from '../data/QueryView';
import { Button, EmptyState, VirtualList } from '../ui';
import { TournamentFilters, type TournamentFiltersProps } from './TournamentFilters';
import { TournamentRow } from './TournamentRow';

function NoTournaments({ filters, onChange }: TournamentFiltersProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const isFiltered = Object.values(filters).some(Boolean);
  const clearAction = { label: t('search.clear'), onPress: () => onChange(EMPTY_FILTERS) };
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('search.empty')}
      message={t(isFiltered ? 'search.emptyHint' : 'search.noneListed')}
      action={isFiltered ? clearAction : undefined}
    />
  );
}

export function TournamentSearchList(props: TournamentFiltersProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const query = useTournamentSearch(toTournamentSearch(props.filters, useToday()));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const nextPageButton = (
    <Button
      label={t('search.more')}
      variant="text"
      busy={query.isFetchingNextPage}
      onPress={loadNextPage}
    />
  );
  return (
    <VirtualList
      items={query.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(tournament) => <TournamentRow tournament={tournament} />}
      header={<TournamentFilters {...props} />}
      footer={query.hasNextPage && nextPageButton}
      empty={<QueryView query={query}>{() => <NoTournaments {...props} />}</QueryView>}
      onEndReached={loadNextPage}
    />
  );
}
