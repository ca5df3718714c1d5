import { monthOfDay, summariseCosts } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTotals } from '../../../components/costs/CategoryTotals';
import { CostChart } from '../../../components/costs/CostChart';
import { CostRow } from '../../../components/costs/CostRow';
import { NoRecords } from '../../../components/records/NoRecords';
import { PeriodPicker } from '../../../components/records/PeriodPicker';
import { PullFailure } from '../../../components/records/PullFailure';
import {
  Button,
  ResponsiveRow,
  Screen,
  Stack,
  StatTile,
  VirtualList,
} from '../../../components/ui';
import { useCosts } from '../../../hooks/records/useCosts';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';

export default function CostsScreen(): ReactElement {
  const { t } = useTranslation('costs');
  const { yen } = useFormat();
  const thisMonth = monthOfDay(useToday());
  const [month, setMonth] = useState<string | null>(thisMonth);

  const costs = useCosts();
  const summary = useMemo(() => summariseCosts(costs), [costs]);
  const shown = month ? costs.filter(({ date }) => date.startsWith(month)) : costs;
  const totals = month ? summary.inMonth(month) : summary.allTime;

  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () => router.push('/costs/new'),
  } as const;

  if (costs.length === 0) {
    return (
      <Screen refreshable title={t('title')}>
        <NoRecords
          icon="currency-jpy"
          title={t('empty')}
          message={t('emptyHint')}
          action={addAction}
        />
      </Screen>
    );
  }

  const overview = (
    <Stack>
      {shown.length > 0 && <PullFailure />}
      <ResponsiveRow gap="md">
        <StatTile
          testID="month-total"
          label={t('thisMonth')}
          value={yen(summary.inMonth(thisMonth).total)}
          tone="brand"
        />
        <StatTile testID="all-time-total" label={t('allTime')} value={yen(summary.allTime.total)} />
      </ResponsiveRow>
      <CostChart summary={summary} month={month ?? thisMonth} />
      <PeriodPicker month={month} onChange={setMonth} />
      {totals.total > 0 && <CategoryTotals totals={totals} />}
    </Stack>
  );

  return (
    <Screen fill title={t('title')} footer={<Button {...addAction} />}>
      <VirtualList
        items={shown}
        keyOf={({ id }) => id}
        renderItem={(cost) => <CostRow cost={cost} />}
        header={overview}
        empty={
          <NoRecords compact icon="currency-jpy" title={t('emptyMonth')} message={t('emptyHint')} />
        }
      />
    </Screen>
  );
}
