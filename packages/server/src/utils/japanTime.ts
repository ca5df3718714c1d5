import { TZDate } from '@date-fns/tz';
import { localDay } from '@hanekumi/shared';

/** Today, `YYYY-MM-DD`, wherever the server runs. */
export function dayInJapan(): string {
  return localDay(TZDate.tz('Asia/Tokyo'));
}
