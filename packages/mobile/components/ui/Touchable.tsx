import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_TARGET } from '../../constants/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});

/** What every tappable thing is built on. State goes in `aria-*` props, which all platforms read. */
export function Touchable({ onPress, disabled, style, ...rest }: TouchableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => {
        void selectionAsync();
        onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}
