import { tallyByPerson, tallyMatches, type MatchRole } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchFilters, type MatchFilter } from '../../../components/matches/MatchFilters';
import { MatchRow } from '../../../components/matches/MatchRow';
import { PersonTallyRow, TallyTiles } from '../../../components/matches/Tallies';
import { NoRecords } from '../../../components/records/NoRecords';
import { PullFailure } from '../../../components/records/PullFailure';
import { Button, Screen, SectionTabs, Stack, VirtualList } from '../../../components/ui';
import { useRecords } from '../../../hooks/records/useRecords';

const VIEWS = ['matches', 'partner', 'opponent'] as const;

export default function MatchesScreen(): ReactElement {
  const { t } = useTranslation('matches');
  const [view, setView] = useState<'matches' | MatchRole>('matches');
  const [filter, setFilter] = useState<MatchFilter>({ month: null, kind: null });
  const all = useRecords('match');
  const add = {
    label: t('add'),
    icon: 'plus',
    onPress: () => router.push('/matches/new'),
  } as const;

  if (all.length === 0) {
    return (
      <Screen refreshable title={t('title')}>
        <NoRecords
          icon="clipboard-text-outline"
          title={t('empty')}
          message={t('emptyHint')}
          action={add}
        />
      </Screen>
    );
  }

  const matches = all.filter(
    ({ date, kind }) => date.startsWith(filter.month ?? '') && kind === (filter.kind ?? kind),
  );
  const frame = {
    header: (
      <Stack>
        {matches.length > 0 && <PullFailure />}
        <MatchFilters filter={filter} onChange={setFilter} />
        <TallyTiles tally={tallyMatches(matches)} />
      </Stack>
    ),
    empty: (
      <NoRecords
        compact
        icon="filter-outline"
        title={t('noneFound')}
        message={t('noneFoundHint')}
      />
    ),
  };
  const tabs = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));

  return (
    <Screen
      fill
      title={t('title')}
      subtitle={t('count', { count: matches.length })}
      top={<SectionTabs label={t('title')} options={tabs} value={view} onChange={setView} />}
      footer={<Button {...add} />}
    >
      {view === 'matches' ? (
        <VirtualList
          {...frame}
          items={matches}
          keyOf={({ id }) => id}
          renderItem={(match) => <MatchRow match={match} />}
        />
      ) : (
        <VirtualList
          key={view}
          {...frame}
          items={tallyByPerson(matches, view)}
          keyOf={({ name }) => name}
          renderItem={(person) => <PersonTallyRow person={person} />}
        />
      )}
    </Screen>
  );
}
