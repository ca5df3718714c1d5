import {
  ageBracketName,
  closestRanking,
  disciplineName,
  looseNameKey,
  resultNameKeys,
  type RankingChoice,
  type SeniorOverview,
  type SeniorRank,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useAccount } from '../../store/session';
import { QueryView } from '../data/QueryView';
import { Card, EmptyState, Row, Skeleton, Stack, Tag, Text, VirtualList } from '../ui';
import { FinalsCard } from './FinalsCard';
import { PointsSection } from './PointsSection';
import { RankingFilters } from './RankingFilters';
import { RankRow } from './RankRow';

/** A name further down than this is also pinned above the list. */
const ROWS_IN_SIGHT = 3;

export function SeniorRanking({
  seasons,
  latestRankings,
  points,
  finals,
}: SeniorOverview): ReactElement {
  const { t } = useTranslation('ranking');
  const { language } = useFormat();
  const account = useAccount();
  const today = useToday();
  const [chosen, setChosen] = useState<RankingChoice>();
  const choice = chosen ?? closestRanking(latestRankings, account, today);
  const query = useApiQuery('listSeniorRanks', { query: choice });

  const ranks = query.data ?? [];
  const myKeys = resultNameKeys(account);
  const isMyName = ({ playerName }: SeniorRank): boolean =>
    myKeys.includes(looseNameKey(playerName));
  const pinned = ranks.slice(ROWS_IN_SIGHT).find(isMyName);
  const hasSeasons = seasons.length > 0;

  const header = (
    <>
      {finals && <FinalsCard {...finals} />}
      <RankingFilters
        seasons={hasSeasons ? seasons : [choice.season]}
        choice={choice}
        onChange={setChosen}
      />
      <Stack>
        <Row justify="space-between" wrap>
          <Text variant="subheading" role="heading" aria-level={2}>
            {ageBracketName(choice.ageBracket, language)}{' '}
            {disciplineName(choice.discipline, language)}
          </Text>
          <Tag label={t('unofficial')} />
        </Row>
        <QueryView query={query} compact skeleton={<Skeleton rows={6} />}>
          {({ length }) =>
            length === 0 && (
              <EmptyState
                compact
                icon="podium"
                title={t('empty')}
                message={t(hasSeasons ? 'emptyHint' : 'noSeasonsHint')}
              />
            )
          }
        </QueryView>
        {pinned && (
          <Card tone="brand" padding="none">
            <RankRow player={pinned} isMyName />
          </Card>
        )}
      </Stack>
    </>
  );

  return (
    <VirtualList
      items={[...ranks.entries()]}
      keyOf={([position]) => String(position)}
      renderItem={([, player]) => <RankRow player={player} isMyName={isMyName(player)} />}
      header={header}
      footer={<PointsSection table={points} />}
    />
  );
}
