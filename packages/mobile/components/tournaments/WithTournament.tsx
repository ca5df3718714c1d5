import { hasErrorCode, type Tournament } from '@hanekumi/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { OnlineOnly } from '../data/OnlineOnly';
import { QueryView } from '../data/QueryView';
import { Screen } from '../ui';

interface WithTournamentProps {
  /** The screen title while there is no tournament to show. */
  title: string;
  /** Renders the whole screen, including its offline state. */
  children: (tournament: Tournament) => ReactElement;
}

/** Loads the tournament that the route's `tournamentId` parameter names. */
export function WithTournament({ title, children }: WithTournamentProps): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useApiQuery('getTournament', { params: { tournamentId } });
  if (query.data && !hasErrorCode(query.error, 'not_found')) return children(query.data);
  return (
    <Screen title={title}>
      <OnlineOnly>
        <QueryView query={query}>{() => null}</QueryView>
      </OnlineOnly>
    </Screen>
  );
}
