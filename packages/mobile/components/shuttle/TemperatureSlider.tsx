import { SHUTTLE_SLIDER } from '@hanekumi/shared';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOUCH_TARGET } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Row, Stack, Stepper, Text } from '../ui';

const { minCelsius, maxCelsius } = SHUTTLE_SLIDER;

interface TemperatureSliderProps {
  celsius: number;
  onChange: (celsius: number) => void;
}

export function TemperatureSlider({ celsius, onChange }: TemperatureSliderProps): ReactElement {
  const { t } = useTranslation('shuttle');
  const { colors } = useTheme();
  const degrees = (value: number): string => t('degrees', { celsius: value });
  const onTrack = Math.min(maxCelsius, Math.max(minCelsius, celsius));
  return (
    <Stack gap="none">
      <Stepper
        label={t('temperature')}
        value={celsius}
        onChange={onChange}
        min={minCelsius}
        max={maxCelsius}
        formatValue={degrees}
      />
      <Slider
        aria-label={t('temperature')}
        aria-valuemin={minCelsius}
        aria-valuemax={maxCelsius}
        aria-valuenow={onTrack}
        value={onTrack}
        onValueChange={onChange}
        minimumValue={minCelsius}
        maximumValue={maxCelsius}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brand}
        style={{ height: TOUCH_TARGET }}
      />
      <Row aria-hidden justify="space-between">
        {[minCelsius, maxCelsius].map((end) => (
          <Text key={end} variant="caption" tone="secondary">
            {degrees(end)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
