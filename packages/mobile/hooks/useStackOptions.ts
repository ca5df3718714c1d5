import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from './useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return { headerShown: false, animation, contentStyle: { backgroundColor: colors.page } };
}
