import { localDay, monthOfDay, type CostSummary } from '@hanekumi/shared';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { BarChart, Card, Text } from '../ui';

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

/** The six months that end with `month`. */
export function CostChart({
  summary,
  month,
}: {
  summary: CostSummary;
  month: string;
}): ReactElement {
  const { t } = useTranslation('costs');
  const { shortMonth, yen } = useFormat();
  const bars = MONTH_OFFSETS.map((offset) => {
    const each = monthOfDay(localDay(addMonths(parseISO(month), offset)));
    return {
      label: shortMonth(each),
      value: summary.inMonth(each).total,
      highlighted: each === month,
    };
  });
  return (
    <Card padding="md">
      <Text variant="small" tone="secondary">
        {t('sixMonths')}
      </Text>
      <BarChart label={t('sixMonths')} bars={bars} formatValue={yen} height={80} />
    </Card>
  );
}
