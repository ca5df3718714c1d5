import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnly } from '../../components/data/OnlineOnly';
import { QueryView } from '../../components/data/QueryView';
import { ResultHistory } from '../../components/history/ResultHistory';
import { Screen, Skeleton } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const query = useApiQuery('listMyResults');
  return (
    <Screen title={t('title')} fill>
      <OnlineOnly>
        <QueryView query={query} skeleton={<Skeleton rows={6} padded />}>
          {(results) => <ResultHistory results={results} />}
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
