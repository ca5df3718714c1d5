import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { radius, space, type Space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  /** Marks the card out with a tinted ground and a coloured border. */
  tone?: Tone;
  dashed?: boolean;
  /** Makes the whole card one button, so it must hold no others. */
  onPress?: () => unknown;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  tone,
  dashed,
  onPress,
  style,
  ...rest
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const look: ViewStyle = {
    gap: space[gap],
    padding: space[padding],
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: dashed ? 'dashed' : 'solid',
    borderColor: colors[tone ?? (dashed ? 'outline' : 'line')],
    backgroundColor: tone ? colors[`${tone}Tint`] : colors.card,
  };
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={[look, style]} />
  ) : (
    <View {...rest} style={[look, style]} />
  );
}
