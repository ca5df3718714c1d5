import {
  allFinished,
  hasAnyEntrant,
  listKnockoutRounds,
  matchesOfLeague,
  searchEntrantIds,
  type LiveMatch,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';
import { ChipGroup, SearchField, Stack, Text, VirtualList, type Option } from '../../ui';
import type { LiveDivisionProps } from './liveProps';
import { MatchCard } from './MatchCard';

interface MatchGroup extends Option<string> {
  matches: LiveMatch[];
}

/** Returns the user's matches (if any), then each league's, then each knockout round's. */
function useMatchGroups({ division: { draw }, ownEntrantIds }: LiveDivisionProps): MatchGroup[] {
  const { t } = useTranslation('tournaments');
  const words = useDrawWords();
  const ownMatches = draw.matches.filter((match) => hasAnyEntrant(match, ownEntrantIds));
  const own =
    ownMatches.length > 0 ? [{ value: 'own', label: t('live.mine'), matches: ownMatches }] : [];
  const leagues = draw.leagues.map((league) => ({
    value: `league:${league.name}`,
    label: words.league(league.name),
    matches: matchesOfLeague(draw, league),
  }));
  const rounds = listKnockoutRounds(draw).map((round) => ({
    value: round,
    label: words.rounds[round],
    matches: draw.matches.filter((match) => match.round === round),
  }));
  // After the leagues the knockout moves to the front, where it is visible without scrolling.
  const areLeaguesFinished = leagues.every(({ matches }) => allFinished(matches));
  return areLeaguesFinished ? [...own, ...rounds, ...leagues] : [...own, ...leagues, ...rounds];
}

export function DrawTab(props: LiveDivisionProps): ReactElement {
  const { division } = props;
  const { t } = useTranslation(['tournaments', 'common']);
  const isWide = useIsWideWindow();
  const groups = useMatchGroups(props);
  const [groupValue, setGroupValue] = useState(groups[0]?.value);
  const [searchText, setSearchText] = useState('');
  const group = groups.find(({ value }) => value === groupValue) ?? groups[0];
  const isSearching = searchText.trim() !== '';

  function searchMatches(): LiveMatch[] {
    const entrantIds = searchEntrantIds(division, searchText);
    return division.draw.matches.filter((match) => hasAnyEntrant(match, entrantIds));
  }

  const header = (
    <Stack gap="sm">
      <SearchField label={t('live.search')} value={searchText} onChange={setSearchText} />
      {!isSearching && (
        <ChipGroup
          label={t('live.stage')}
          options={groups}
          value={group?.value}
          onChange={setGroupValue}
          scroll={!isWide}
        />
      )}
    </Stack>
  );
  return (
    <VirtualList
      look="cards"
      twoColumns={isWide}
      items={isSearching ? searchMatches() : (group?.matches ?? [])}
      keyOf={({ number }) => String(number)}
      renderItem={(match) => <MatchCard {...props} match={match} />}
      header={header}
      empty={<Text tone="secondary">{t('common:noResults')}</Text>}
    />
  );
}
