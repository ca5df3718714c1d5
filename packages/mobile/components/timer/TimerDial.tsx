import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../constants/palettes';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../hooks/useTheme';
import { Stack, Text } from '../ui';

interface TimerDialProps {
  heading: string;
  time: string;
  caption: string;
  /** From 1 down to 0. */
  remaining: number;
  tone: Tone;
}

/** As large as the room allows, to be read from across a court. */
export function TimerDial({
  heading,
  time,
  caption,
  remaining,
  tone,
}: TimerDialProps): ReactElement {
  const { colors } = useTheme();
  const room = useMeasuredSize();
  const size = Math.min(room.width, room.height);
  const strokeWidth = size / 22;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * ring.r;
  const captionSize = Math.max(14, Math.round(size / 15));

  return (
    <Stack grow onLayout={room.onLayout}>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} aria-hidden>
          <Circle {...ring} fill={colors[`${tone}Tint`]} stroke={colors.line} />
          <Circle
            {...ring}
            fill="none"
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={`${remaining * circumference} ${circumference}`}
            transform={`rotate(-90 ${ring.cx} ${ring.cy})`}
          />
        </Svg>
      </Stack>
      <Stack gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="title" tone={tone} size={Math.round(captionSize * 1.3)} aria-live="polite">
          {heading}
        </Text>
        <Text role="timer" variant="numeralLarge" size={Math.round((1.3 * size) / time.length)}>
          {time}
        </Text>
        <Text variant="strong" tone="secondary" size={captionSize} digits>
          {caption}
        </Text>
      </Stack>
    </Stack>
  );
}
