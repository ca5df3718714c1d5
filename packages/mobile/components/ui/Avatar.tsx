import type { ReactElement } from 'react';
import type { Tone } from '../../constants/palettes';
import { Icon, type IconName } from './Icon';
import { Stack, type StackProps } from './Layout';
import { Text } from './Text';
import { getSquareStyle } from './tokenStyles';

interface TileProps {
  tone?: Tone;
  size?: number;
  round?: boolean;
}

const tile = (tone: Tone, size: number, round?: boolean): StackProps => ({
  'aria-hidden': true,
  align: 'center',
  justify: 'center',
  background: `${tone}Tint`,
  rounded: round ? 'round' : 'field',
  style: getSquareStyle(size),
});

export function Avatar({
  name,
  tone = 'brand',
  size = 36,
  round,
}: TileProps & { name: string }): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <Stack {...tile(tone, size, round)}>
      <Text variant="subheading" tone={tone} size={Math.max(12, Math.round(size * 0.44))}>
        {initial.toUpperCase()}
      </Text>
    </Stack>
  );
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 36,
  round,
}: TileProps & { icon: IconName }): ReactElement {
  return (
    <Stack {...tile(tone, size, round)}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </Stack>
  );
}
