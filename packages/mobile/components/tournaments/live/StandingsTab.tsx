import {
  allFinished,
  drawPlacings,
  isWithinTop,
  sideLabel,
  type DrawLeague,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';
import { useFormat } from '../../../hooks/useFormat';
import { PlacementTag } from '../../history/PlacementTag';
import { EmptyState, List, ListRow, Section, Stack, VirtualList } from '../../ui';
import { LeagueCard } from './LeagueCard';
import type { LiveDivisionProps } from './liveProps';

const LOWEST_LISTED_RANK = 8;

/** The top placings and the user's own. */
function Placings({ division, ownEntrantIds }: LiveDivisionProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { language } = useFormat();
  const placings = drawPlacings(division.draw).filter(
    ({ entrantId, placement }) =>
      isWithinTop(placement, LOWEST_LISTED_RANK) || ownEntrantIds.includes(entrantId),
  );
  return (
    <Section title={t('live.placings')} testID="placings">
      <List>
        {placings.map(({ entrantId, placement }) => (
          <Stack
            key={entrantId}
            background={ownEntrantIds.includes(entrantId) ? 'brandTint' : undefined}
          >
            <ListRow
              title={sideLabel(division, { entrantId }, language)}
              subtitle={division.entrants[entrantId]?.club}
              trailing={<PlacementTag placement={placement} />}
            />
          </Stack>
        ))}
      </List>
    </Section>
  );
}

export function StandingsTab(props: LiveDivisionProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const isWide = useIsWideWindow();
  const { leagues, matches } = props.division.draw;
  const hasPlacings = allFinished(matches) && matches.some(({ round }) => round === 'final');
  if (leagues.length === 0 && !hasPlacings) {
    return (
      <EmptyState icon="podium" title={t('live.noLeagues')} message={t('live.noLeaguesHint')} />
    );
  }

  const isOwnLeague = ({ entrantIds }: DrawLeague): boolean =>
    entrantIds.some((id) => props.ownEntrantIds.includes(id));
  return (
    <VirtualList
      look="cards"
      twoColumns={isWide}
      items={[...leagues.filter(isOwnLeague), ...leagues.filter((league) => !isOwnLeague(league))]}
      keyOf={({ name }) => name}
      renderItem={(league) => <LeagueCard {...props} league={league} />}
      header={hasPlacings && <Placings {...props} />}
    />
  );
}
