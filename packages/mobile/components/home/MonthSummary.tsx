import { monthOfDay, summariseCosts, tallyMatches } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useCosts } from '../../hooks/records/useCosts';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/records/useRecords';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useReplica } from '../../store/records';
import { Row, Section, Stack, Text, Touchable } from '../ui';

const styles = StyleSheet.create({
  half: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  lines: { position: 'absolute', borderWidth: 1, opacity: 0.45 },
  sideLines: { top: space.sm, bottom: space.sm, left: 0, right: 0 },
  serviceLines: { top: 0, bottom: 0, left: space.md, right: space.md },
  net: { width: 2, marginVertical: -space.xs },
});

interface SummaryLinkProps {
  label: string;
  value: string;
  href: '/matches' | '/costs';
}

function SummaryLink({ label, value, href }: SummaryLinkProps): ReactElement {
  return (
    <Touchable onPress={() => router.push(href)} style={styles.half}>
      <Text variant="small" tone="courtLine" align="center">
        {label}
      </Text>
      <Text
        variant="title"
        tone="courtLine"
        align="center"
        digits
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Touchable>
  );
}

/** This month's results and spending, one in each half of a court. */
export function MonthSummary(): ReactElement | null {
  const { t } = useTranslation('home');
  const { yen } = useFormat();
  const { colors } = useTheme();
  const month = monthOfDay(useToday());
  const matches = useRecords('match');
  const costs = useCosts();
  const isComplete = useReplica(({ complete }) => complete);
  if (!isComplete || matches.length + costs.length === 0) return null;

  const isInMonth = ({ date }: { date: string }): boolean => date.startsWith(month);
  const { won, lost } = tallyMatches(matches.filter(isInMonth));
  const { total } = summariseCosts(costs.filter(isInMonth)).inMonth(month);

  return (
    <Section title={t('month.title')} testID="month-summary">
      <Stack padding="sm" background="courtSurround" rounded="card">
        <Row gap="none" align="stretch" background="court">
          {[StyleSheet.absoluteFill, styles.sideLines, styles.serviceLines].map((bounds, index) => (
            <View key={index} style={[styles.lines, bounds, { borderColor: colors.courtLine }]} />
          ))}
          <SummaryLink
            label={t('month.results')}
            value={t('month.tally', { won, lost })}
            href="/matches"
          />
          <Stack background="courtLine" style={styles.net} />
          <SummaryLink label={t('month.spending')} value={yen(total)} href="/costs" />
        </Row>
      </Stack>
    </Section>
  );
}
