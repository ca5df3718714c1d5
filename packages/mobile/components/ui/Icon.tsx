import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'secondary', label }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size }}
    >
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={colors[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
