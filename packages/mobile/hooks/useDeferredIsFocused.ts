import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but updates in a transition. `useIsFocused` re-renders the screen that is
 * being covered in the same pass as the new screen, which delays the new screen's first frame.
 */
export function useDeferredIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());

  useEffect(() => {
    const updateFocus = (): void => startTransition(() => setIsFocused(navigation.isFocused()));
    const removeFocusListener = navigation.addListener('focus', updateFocus);
    const removeBlurListener = navigation.addListener('blur', updateFocus);
    // Focus can change between the render and this effect.
    updateFocus();
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}
