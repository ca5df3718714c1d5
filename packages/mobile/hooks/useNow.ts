import { useEffect, useState } from 'react';
import { onSyncMoment } from '../services/syncMoments';

/** The time, renewed each minute and when the app comes back to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setInterval(renew, 60_000);
    const stopListening = onSyncMoment(renew);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return now;
}
