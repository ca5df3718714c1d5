import type { ReactElement } from 'react';
import type { Tone } from '../../constants/palettes';
import { Stack } from './Layout';
import { Text } from './Text';
import { getSquareStyle } from './tokenStyles';

interface DayTileProps {
  /** The weekday or the month. */
  caption: string;
  dayOfMonth: number;
  tone: Tone;
  size?: number;
}

/** Hidden from screen readers: the text beside it must state the full date. */
export function DayTile({ caption, dayOfMonth, tone, size = 48 }: DayTileProps): ReactElement {
  return (
    <Stack
      aria-hidden
      gap="none"
      align="center"
      justify="center"
      rounded="field"
      background={`${tone}Tint`}
      style={getSquareStyle(size)}
    >
      <Text variant="tag" tone={tone} size={12}>
        {caption}
      </Text>
      <Text variant="numeral" tone={tone} size={Math.round(size * 0.44)}>
        {dayOfMonth}
      </Text>
    </Stack>
  );
}
