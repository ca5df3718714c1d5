import { COST_CATEGORIES, type CostTotals } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Grid, ProgressBar, Row, Stack, Text } from '../ui';

export function CategoryTotals({ totals }: { totals: CostTotals }): ReactElement {
  const { t } = useTranslation('costs');
  const { yen } = useFormat();
  return (
    <Card role="group" aria-label={t('byCategory')}>
      <Grid columns={2} gap="lg">
        {COST_CATEGORIES.map((category) => (
          <Stack key={category} gap="xs">
            <Row gap="none" justify="space-between" wrap>
              <Text variant="small" tone="secondary">
                {t(`categories.${category}`)}
              </Text>
              <Text variant="label" digits>
                {yen(totals[category])}
              </Text>
            </Row>
            <ProgressBar
              label={t(`categories.${category}`)}
              value={totals[category] / totals.total}
            />
          </Stack>
        ))}
      </Grid>
    </Card>
  );
}
