import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { radius, TOUCH_TARGET } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { CountBadge } from './Tag';
import { getSquareStyle, useColorStyles } from './tokenStyles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tinted' | 'filled';
  tone?: Tone;
  size?: number;
  count?: number;
  disabled?: boolean;
  testID?: string;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  count: { position: 'absolute', top: 0, right: 0 },
});

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'neutral',
  size = TOUCH_TARGET,
  count = 0,
  ...rest
}: IconButtonProps): ReactElement {
  const { background } = useColorStyles();
  const fills = { plain: null, tinted: background[`${tone}Tint`], filled: background[tone] };
  return (
    <Touchable
      {...rest}
      aria-label={count > 0 ? `${label} (${count})` : label}
      style={[styles.button, getSquareStyle(size), fills[variant]]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        tone={variant === 'filled' ? 'onSolid' : tone}
      />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}
