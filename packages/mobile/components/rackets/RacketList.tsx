import type { StrungRacket } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRecords } from '../records/NoRecords';
import { List } from '../ui';
import { RacketRow } from './RacketRow';

interface RacketListProps {
  rackets: StrungRacket[];
  /** As a section of Home. */
  compact?: boolean;
}

/** Fills a phone's viewport. */
const INITIAL_ROW_COUNT = 8;

export function RacketList({ rackets, compact }: RacketListProps): ReactElement {
  const { t } = useTranslation('rackets');
  if (rackets.length === 0) {
    return (
      <NoRecords
        compact={compact}
        icon="badminton-racket"
        title={t('empty')}
        message={t('emptyHint')}
        action={{ label: t('add'), icon: 'plus', onPress: () => router.push('/rackets/new') }}
      />
    );
  }
  return (
    <List initialRowCount={INITIAL_ROW_COUNT}>
      {rackets.map(({ racket, restrings }) => (
        <RacketRow key={racket.id} racket={racket} restrings={restrings} />
      ))}
    </List>
  );
}
