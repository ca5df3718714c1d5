import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { RowContent } from './ListRow';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => unknown;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, hint, value, onChange, min, max, step = 1, formatValue = String } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row role="group" aria-label={label} wrap={isLargeText}>
      <Row style={isLargeText ? { width: '100%' } : { flex: 1 }}>
        <RowContent title={label} subtitle={hint} />
      </Row>
      <IconButton
        icon="minus"
        variant="tinted"
        tone="brand"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" digits aria-live="polite" style={{ minWidth: 52 }}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="tinted"
        tone="brand"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

interface MonthStepperProps {
  /** `YYYY-MM`, as are the limits. */
  value: string;
  onChange: (month: string) => unknown;
  min?: string;
  max?: string;
}

export function MonthStepper({ value, onChange, min, max }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { month } = useFormat();
  const move = (months: number): unknown =>
    onChange(format(addMonths(parseISO(value), months), 'yyyy-MM'));
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        disabled={min !== undefined && value <= min}
        onPress={() => move(-1)}
      />
      <Text variant="subheading" align="center" aria-live="polite" grow>
        {month(value)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        disabled={max !== undefined && value >= max}
        onPress={() => move(1)}
      />
    </Row>
  );
}
