import { monthOfDay } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useToday } from '../../hooks/useToday';
import { Chip, MonthStepper, Row, Stack, Text } from '../ui';

interface PeriodPickerProps {
  /** `null` is all time. */
  month: string | null;
  onChange: (month: string | null) => void;
}

export function PeriodPicker({ month, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('records');
  const thisMonth = monthOfDay(useToday());
  const isLargeText = useIsLargeText();
  return month === null ? (
    <Row>
      <Text variant="subheading" grow>
        {t('allMonths')}
      </Text>
      <Chip
        label={t('byMonth')}
        icon="calendar-month-outline"
        onPress={() => onChange(thisMonth)}
      />
    </Row>
  ) : (
    <Row wrap={isLargeText}>
      <Stack style={isLargeText ? { width: '100%' } : { flex: 1 }}>
        <MonthStepper value={month} onChange={onChange} />
      </Stack>
      <Chip label={t('allMonths')} onPress={() => onChange(null)} />
    </Row>
  );
}
