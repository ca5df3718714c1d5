import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Bar {
  label: string;
  value: number;
  highlighted?: boolean;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  formatValue?: (value: number) => string;
  height?: number;
}

const EMPTY_BAR_HEIGHT = 2;

export function BarChart({
  label,
  bars,
  formatValue = String,
  height = 112,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const tallest = Math.max(1, ...bars.map((bar) => bar.value));
  const spoken = bars.map((bar) => `${bar.label} ${formatValue(bar.value)}`).join(', ');
  return (
    <Row accessible role="img" aria-label={`${label}: ${spoken}`} gap="none" align="flex-end">
      {bars.map((bar, index) => {
        const barHeight = Math.max(EMPTY_BAR_HEIGHT, (bar.value / tallest) * height);
        const fill = bar.highlighted ? colors.chartBar : colors.chartBarMuted;
        const caption = {
          variant: bar.highlighted ? 'tag' : 'caption',
          tone: bar.highlighted ? 'text' : 'secondary',
          numberOfLines: 1,
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Stack key={index} gap="xs" align="center" grow>
            <Text {...caption}>{bar.value > 0 ? formatValue(bar.value) : ''}</Text>
            <Svg width="100%" height={barHeight}>
              <Rect
                x="20%"
                width="60%"
                height={barHeight}
                rx={Math.min(radius.tag, barHeight / 2)}
                fill={bar.value > 0 ? fill : colors.line}
              />
            </Svg>
            <Text {...caption}>{bar.label}</Text>
          </Stack>
        );
      })}
    </Row>
  );
}
