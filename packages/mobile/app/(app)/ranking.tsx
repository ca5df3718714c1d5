import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnly } from '../../components/data/OnlineOnly';
import { QueryView } from '../../components/data/QueryView';
import { SeniorRanking } from '../../components/ranking/SeniorRanking';
import { Screen, Skeleton } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export default function RankingScreen(): ReactElement {
  const { t } = useTranslation('ranking');
  const query = useApiQuery('getSeniorOverview');
  return (
    <Screen title={t('title')} fill>
      <OnlineOnly>
        <QueryView query={query} skeleton={<Skeleton rows={6} padded />}>
          {(overview) => <SeniorRanking {...overview} />}
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
