import { hasErrorCode } from '@hanekumi/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairingSession } from '../../hooks/pairings/usePairingSession';
import type { LoadedSession } from '../../services/pairings/localSessions';
import { QueryView } from '../data/QueryView';
import { EmptyState, Screen, Skeleton } from '../ui';

interface SessionLoaderProps {
  /** Renders a whole `Screen`. */
  children: (loaded: LoadedSession) => ReactElement;
}

/** Loads the route's `sessionId`, and renders the loading, offline, error and not-found states. */
export function SessionLoader({ children }: SessionLoaderProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const query = usePairingSession(sessionId);
  const isNotFound = hasErrorCode(query.error, 'not_found');
  if (query.data && !isNotFound) return children(query.data);

  return (
    <Screen title={t('title')}>
      {isNotFound ? (
        <EmptyState
          icon="shuffle-disabled"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('list.title'), onPress: () => router.dismissTo('/pairings') }}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton height={320} />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
