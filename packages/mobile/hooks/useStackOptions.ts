import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from './useTheme';

/** For a screen with its own horizontal drags. From iOS 26, a swipe anywhere goes back by default. */
export const EDGE_ONLY_BACK_GESTURE: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return { headerShown: false, animation, contentStyle: { backgroundColor: colors.page } };
}
