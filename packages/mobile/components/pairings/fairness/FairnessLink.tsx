import { nightFairness } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { List, ListRow } from '../../ui';
import { formatRange } from './formatRange';

export function FairnessLink({ loaded: { id, session } }: { loaded: LoadedSession }): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'fairness' });
  const { tallies, repeatedPairs } = useMemo(() => nightFairness(session), [session]);
  const games = formatRange(tallies.map((tally) => tally.games));
  return (
    <List>
      <ListRow
        icon="scale-balance"
        title={t('title')}
        subtitle={t('summary', { games, repeats: repeatedPairs.length })}
        onPress={() => router.push(`/pairings/${id}/fairness`)}
      />
    </List>
  );
}
