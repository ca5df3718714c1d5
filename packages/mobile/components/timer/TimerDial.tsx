import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../constants/palettes';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../hooks/useTheme';
import { Row, Stack, Text } from '../ui';

interface TimerDialProps {
  heading: string;
  time: string;
  caption: string;
  /** From 1 down to 0. */
  remaining: number;
  tone: Tone;
}

type DialLayoutProps = TimerDialProps & { width: number; height: number };

/** Above this width-to-height ratio, as on a phone in landscape, a ring would shrink the digits. */
const MAX_RING_ASPECT_RATIO = 2.5;

function WideDial({ heading, time, caption, tone, width, height }: DialLayoutProps): ReactElement {
  const digitSize = Math.round(Math.min(height / 1.25, width / time.length));
  return (
    <Row
      justify="space-evenly"
      background={`${tone}Tint`}
      rounded="card"
      style={StyleSheet.absoluteFill}
    >
      <Stack gap="xs" align="center" style={{ width: width / 4 }}>
        <Text variant="display" tone={tone} align="center" aria-live="polite">
          {heading}
        </Text>
        <Text variant="heading" tone="secondary" align="center" digits>
          {caption}
        </Text>
      </Stack>
      <Text role="timer" variant="numeralLarge" size={digitSize}>
        {time}
      </Text>
    </Row>
  );
}

function RingDial(props: DialLayoutProps): ReactElement {
  const { heading, time, caption, remaining, tone, width, height } = props;
  const { colors } = useTheme();
  const size = Math.min(width, height);
  const strokeWidth = size / 22;
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * ring.r;
  const captionSize = Math.max(14, Math.round(size / 15));

  return (
    <>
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
    </>
  );
}

/** Fills the available space, to be read from across a court. */
export function TimerDial(props: TimerDialProps): ReactElement {
  const { width, height, onLayout } = useMeasuredSize();
  const Dial = width > height * MAX_RING_ASPECT_RATIO ? WideDial : RingDial;
  return (
    <Stack grow onLayout={onLayout}>
      <Dial {...props} width={width} height={height} />
    </Stack>
  );
}
