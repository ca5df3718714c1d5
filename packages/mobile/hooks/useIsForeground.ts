import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);
const getIsFocused = (): boolean => focusManager.isFocused();

/** False while the app is in the background, where its screens stay mounted and can still sync. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, getIsFocused);
}
