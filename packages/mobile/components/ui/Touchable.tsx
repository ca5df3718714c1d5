import { selectionAsync } from 'expo-haptics';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, type ReactElement, type ReactNode } from 'react';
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
  const navigation = useContext(NavigationContext);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => {
        // The second tap of a double tap can reach a screen that the first one navigated away from.
        if (navigation?.isFocused() === false) return;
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
