import { placementLabel, tierPlacement, type PointsTable } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { Card, Grid, Notice, Section, Stack, Text } from '../ui';

export function PointsSection({ table }: { table: PointsTable }): ReactElement {
  const { t } = useTranslation('ranking');
  const format = useFormat();
  const columnCount = useIsLargeText() ? 2 : 3;
  return (
    <Section title={t('pointsTable')}>
      <Card>
        <Grid columns={columnCount} gap="lg">
          {table.map(({ top, points }) => (
            <Stack key={top} accessible gap="none" align="center">
              <Text variant="small" tone="secondary">
                {placementLabel(tierPlacement(top), format.language)}
              </Text>
              <Text variant="heading" digits>
                {format.number(points)}
              </Text>
            </Stack>
          ))}
        </Grid>
      </Card>
      <Notice message={t('unofficialNote')} />
    </Section>
  );
}
