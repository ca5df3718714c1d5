import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';
import { Stack } from './Layout';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'brand' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      background="line"
      rounded="round"
    >
      <Stack background={tone} rounded="round" style={{ height: 8, width: `${percent}%` }} />
    </Stack>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors.brand} />;
}
