import { localDay } from '@hanekumi/shared';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_MS = 60_000;

export function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The device's day, `YYYY-MM-DD`. It rolls over at midnight and follows a change of time zone. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, localDay);
}
