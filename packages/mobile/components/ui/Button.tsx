import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColorStyles } from './tokenStyles';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  'aria-label'?: string;
}

type Variant = 'filled' | 'tinted' | 'outline' | 'text' | 'danger' | 'dangerText';

interface ButtonProps extends Action {
  variant?: Variant;
  compact?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

const looks: Record<Variant, { ink: ColorName; fill?: ColorName; border?: ColorName }> = {
  filled: { ink: 'onSolid', fill: 'brand' },
  tinted: { ink: 'brand', fill: 'brandTint' },
  outline: { ink: 'brand', border: 'brand' },
  text: { ink: 'brand' },
  danger: { ink: 'onSolid', fill: 'danger' },
  dangerText: { ink: 'danger' },
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 50, paddingHorizontal: space.lg },
  compact: { paddingHorizontal: space.md, gap: space.xs },
  grow: { flex: 1, paddingHorizontal: space.sm },
  outlined: { borderWidth: 1.5 },
});

export function Button({
  label,
  icon,
  variant = 'filled',
  compact,
  grow,
  busy,
  disabled,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const colorStyles = useColorStyles();
  const { ink, fill, border } = looks[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        grow && styles.grow,
        fill && colorStyles.background[fill],
        border && [styles.outlined, colorStyles.border[border]],
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={ink} />}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
