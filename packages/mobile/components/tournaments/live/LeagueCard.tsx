import {
  allFinished,
  countFinished,
  hasAnyEntrant,
  leagueStandings,
  matchesOfLeague,
  sideLabel,
  signedDifference,
  type DrawLeague,
  type LeagueStanding,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../constants/tokens';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../../hooks/useFormat';
import { List, Row, Stack, Tag, Text } from '../../ui';
import type { LiveDivisionProps } from './liveProps';

interface StandingRowProps extends LiveDivisionProps {
  standing: LeagueStanding;
  /** Null until the league has a result. */
  rank: number | null;
  isLeagueFinished: boolean;
}

function StandingRow(props: StandingRowProps): ReactElement {
  const { division, ownEntrantIds, standing, rank, isLeagueFinished } = props;
  const { entrantId, matches, games, points, decidedBy } = standing;
  const { t } = useTranslation('tournaments');
  const { language } = useFormat();
  const words = useDrawWords();
  const hasQualified = division.draw.matches.some(
    (match) => match.league === null && hasAnyEntrant(match, [entrantId]),
  );
  // During play only a tie-break needs explaining.
  const showsReason = isLeagueFinished || (decidedBy !== 'wins' && decidedBy !== 'tied');

  return (
    <Row
      accessible
      gap="md"
      padding="md"
      background={ownEntrantIds.includes(entrantId) ? 'brandTint' : undefined}
    >
      <Text variant="heading" tone="secondary" align="center" digits style={{ minWidth: 24 }}>
        {rank ?? '–'}
      </Text>
      <Stack gap="none" grow>
        <Text variant="strong">{sideLabel(division, standing, language)}</Text>
        <Text variant="small" tone="secondary">
          {t('live.differences', {
            games: signedDifference(games),
            points: signedDifference(points),
          })}
        </Text>
        {showsReason && (
          <Row wrap gap="xs" style={{ marginTop: space.xs }}>
            {hasQualified && <Tag label={t('live.through')} tone="good" solid />}
            <Tag label={words.reasons[decidedBy]} />
          </Row>
        )}
      </Stack>
      <Text variant="strong" digits>
        {t('live.record', { won: matches.won, lost: matches.lost })}
      </Text>
    </Row>
  );
}

export function LeagueCard({
  league,
  ...props
}: LiveDivisionProps & { league: DrawLeague }): ReactElement {
  const { t } = useTranslation('tournaments');
  const words = useDrawWords();
  const { draw } = props.division;
  const matches = matchesOfLeague(draw, league);
  const finishedCount = countFinished(matches);
  return (
    <List testID={`league-${league.name}`}>
      <Row padding="md" justify="space-between">
        <Text variant="subheading" role="heading" aria-level={2}>
          {words.league(league.name)}
        </Text>
        <Text variant="small" tone="secondary">
          {t('live.finished', { done: finishedCount, all: matches.length })}
        </Text>
      </Row>
      {leagueStandings(draw, league).map((standing) => (
        <StandingRow
          key={standing.entrantId}
          {...props}
          standing={standing}
          rank={finishedCount > 0 ? standing.rank : null}
          isLeagueFinished={allFinished(matches)}
        />
      ))}
    </List>
  );
}
