import {
  countFinished,
  matchesOnCourt,
  waitingMatches,
  type DivisionMatch,
  type LiveDivision,
} from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, Deferred, Grid, ProgressBar, Row, Section, Stack, Text } from '../../ui';
import type { LiveDivisionsProps } from './liveProps';
import { MatchCard } from './MatchCard';

const MAX_UPCOMING_MATCHES = 12;
/** Fills a phone's viewport. */
const INITIAL_CARD_COUNT = 4;

function DivisionProgress({ division }: { division: LiveDivision }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { matches } = division.draw;
  const finishedCount = countFinished(matches);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="strong">{division.name}</Text>
        <Text variant="small" tone="secondary">
          {t('live.finished', { done: finishedCount, all: matches.length })}
        </Text>
      </Row>
      <ProgressBar label={division.name} value={finishedCount / matches.length} />
    </Stack>
  );
}

export function ProgressTab({ divisions, ownEntrantIds }: LiveDivisionsProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const currentMatches = matchesOnCourt(divisions);

  function renderMatches(title: string, matches: DivisionMatch<LiveDivision>[]): ReactNode {
    if (matches.length === 0) return null;
    return (
      <Section title={title}>
        <Grid columns={3} minItemWidth={300} initialItemCount={INITIAL_CARD_COUNT}>
          {matches.map(({ division, match }) => (
            <MatchCard
              key={`${division.id}:${match.number}`}
              division={division}
              match={match}
              ownEntrantIds={ownEntrantIds}
              showDivision={divisions.length > 1}
            />
          ))}
        </Grid>
      </Section>
    );
  }

  return (
    <ScrollView tabIndex={0}>
      <Stack gap="xl" padding="lg">
        <Card gap="lg">
          {divisions.map((division) => (
            <DivisionProgress key={division.id} division={division} />
          ))}
        </Card>
        {renderMatches(t('live.onCourt'), currentMatches)}
        <Deferred when={currentMatches.length >= INITIAL_CARD_COUNT}>
          {renderMatches(
            t('live.upNext'),
            waitingMatches(divisions).slice(0, MAX_UPCOMING_MATCHES),
          )}
        </Deferred>
      </Stack>
    </ScrollView>
  );
}
