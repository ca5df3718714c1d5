import type { AttendanceSheet } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { Card, Row, Text } from '../ui';
import { statusLooks } from './statusLooks';

const TABS = ['attending', 'undecided', 'absent', 'unanswered'] as const;
export type AnswerTab = (typeof TABS)[number];

interface AnswerCountsProps {
  sheet: AttendanceSheet;
  value: AnswerTab;
  onChange: (tab: AnswerTab) => void;
}

/** The four counts, each of which is also the tab for its list. */
export function AnswerCounts({ sheet, value, onChange }: AnswerCountsProps): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <Row role="tablist" aria-label={t('answers')} align="stretch">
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
            style={{ flex: 1, alignItems: 'center', paddingVertical: space.sm }}
          >
            <Text variant="numeral" tone={tone}>
              {sheet[tab].length}
            </Text>
            <Text
              variant="tag"
              tone={tone ?? 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.25}
            >
              {label}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}
