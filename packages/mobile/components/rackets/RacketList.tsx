import { daysSinceRestring, type StrungRacket } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { NoRecords } from '../records/NoRecords';
import { List, ListRow } from '../ui';

interface RacketListProps {
  rackets: StrungRacket[];
  /** As a section of Home. */
  compact?: boolean;
}

export function RacketList({ rackets, compact }: RacketListProps): ReactElement {
  const { t } = useTranslation('rackets');
  const today = useToday();
  if (rackets.length === 0) {
    return (
      <NoRecords
        compact={compact}
        icon="tennis"
        title={t('empty')}
        message={t('emptyHint')}
        action={{ label: t('add'), icon: 'plus', onPress: () => router.push('/rackets/new') }}
      />
    );
  }
  return (
    <List>
      {rackets.map(({ racket, restrings }) => {
        const days = daysSinceRestring(restrings, today);
        return (
          <ListRow
            key={racket.id}
            icon="tennis"
            tone={days === null ? 'neutral' : 'brand'}
            title={racket.name}
            subtitle={days === null ? t('noRecord') : t('daysSince', { count: days })}
            onPress={() => router.push(`/rackets/${racket.id}`)}
          />
        );
      })}
    </List>
  );
}
