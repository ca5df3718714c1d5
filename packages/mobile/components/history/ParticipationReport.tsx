import { monthOfDay, participationReport, type MyResult } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { BarChart, Card, IconButton, ResponsiveRow, Row, Section, StatTile, Text } from '../ui';

export function ParticipationReport({ results }: { results: MyResult[] }): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();
  const [yearsBack, setYearsBack] = useState(0);
  const report = participationReport(results, monthOfDay(useToday()), yearsBack);
  const bars = report.months.map(({ month, tournaments }) => ({
    label: format.shortMonth(month).replace('月', ''),
    value: tournaments,
    highlighted: tournaments > 0,
  }));
  return (
    <Section title={t('report')}>
      <Card padding="sm" gap="xs">
        <Row gap="none">
          <IconButton
            icon="chevron-left"
            label={t('earlier')}
            disabled={!results.some(({ date }) => date < report.firstMonth)}
            onPress={() => setYearsBack(yearsBack + 1)}
          />
          <Text variant="label" align="center" aria-live="polite" grow>
            {format.month(report.firstMonth)} – {format.month(report.lastMonth)}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('later')}
            disabled={yearsBack === 0}
            onPress={() => setYearsBack(yearsBack - 1)}
          />
        </Row>
        <BarChart label={t('report')} bars={bars} height={88} />
      </Card>
      <ResponsiveRow>
        <StatTile label={t('tournaments')} value={report.tournaments} />
        <StatTile label={t('podiums')} value={report.topFours} />
        <StatTile label={t('titles')} value={report.titles} />
      </ResponsiveRow>
    </Section>
  );
}
