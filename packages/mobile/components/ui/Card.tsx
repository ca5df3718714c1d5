import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { radius, type Space } from '../../constants/tokens';
import { gapStyles, paddingStyles, useColorStyles } from './tokenStyles';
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

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, borderStyle: 'solid' },
  dashed: { borderStyle: 'dashed' },
});

export function Card({
  gap = 'md',
  padding = 'lg',
  tone,
  dashed,
  onPress,
  style,
  ...rest
}: CardProps): ReactElement {
  const colorStyles = useColorStyles();
  const look = [
    styles.card,
    dashed && styles.dashed,
    gapStyles[gap],
    paddingStyles[padding],
    colorStyles.border[tone ?? (dashed ? 'outline' : 'line')],
    colorStyles.background[tone ? (`${tone}Tint` as const) : 'card'],
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={[look, style]} />
  ) : (
    <View {...rest} style={[look, style]} />
  );
}
