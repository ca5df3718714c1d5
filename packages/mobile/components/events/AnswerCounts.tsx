import type { AttendanceSheet } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useFontScale } from '../../hooks/useFontScale';
import { Card, Row, Text } from '../ui';
import { statusLooks } from './statusLooks';

const TABS = ['attending', 'undecided', 'absent', 'unanswered'] as const;
export type AnswerTab = (typeof TABS)[number];

interface AnswerCountsProps {
  sheet: AttendanceSheet;
  value: AnswerTab;
  onChange: (tab: AnswerTab) => void;
}

/** Above this, "Undecided" is wider than a quarter of a narrow phone. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexBasis: 0, alignItems: 'center', paddingVertical: space.sm },
  twoPerRow: { flexBasis: '40%' },
});

/** The four counts, each of which is also the tab for its list. */
export function AnswerCounts({ sheet, value, onChange }: AnswerCountsProps): ReactElement {
  const { t } = useTranslation('attendance');
  const hasTwoRows = useFontScale() > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <Row role="tablist" aria-label={t('answers')} align="stretch" wrap={hasTwoRows}>
      {TABS.map((tab) => {
        const tone = tab === value ? statusLooks[tab].tone : undefined;
        const label = t(`status.${tab}`);
        return (
          <Card
            key={tab}
            role="tab"
            aria-selected={tab === value}
            aria-label={`${label} ${sheet[tab].length}`}
            tone={tone}
            gap="none"
            padding="none"
            onPress={() => onChange(tab)}
            style={[styles.tab, hasTwoRows && styles.twoPerRow]}
          >
            <Text variant="numeral" tone={tone}>
              {sheet[tab].length}
            </Text>
            <Text variant="tag" tone={tone ?? 'secondary'} align="center">
              {label}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}
