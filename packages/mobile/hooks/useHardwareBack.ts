import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button while the screen is focused. `null` keeps the default. */
export function useHardwareBack(onBack: (() => unknown) | null): void {
  const navigation = useNavigation();
  const isEnabled = onBack !== null && Platform.OS === 'android';
  // Focus is read at the press, so that a change of focus does not re-render the screen.
  const handleBack = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
