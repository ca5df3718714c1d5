import { stopwatchElapsed, type Stopwatch } from '@hanekumi/shared';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A stopwatch's reading, refreshed on each of its whole seconds up to `limitMs`. */
export function useElapsed(stopwatch: Stopwatch, limitMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (stopwatch.runningSince === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const read = (): void => {
      const time = Date.now();
      const elapsedMs = stopwatchElapsed(stopwatch, time);
      setNow(time);
      clearTimeout(timer);
      if (elapsedMs < limitMs) timer = setTimeout(read, 1000 - (elapsedMs % 1000));
    };
    read();
    const foreground = AppState.addEventListener('change', read);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [stopwatch, limitMs]);

  return stopwatchElapsed(stopwatch, now);
}
