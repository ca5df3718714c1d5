import { useEffect, useState } from 'react';
import { watchClock } from './useToday';

/** The time, renewed each minute and when the app comes back to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => watchClock(() => setNow(new Date())), []);
  return now;
}
