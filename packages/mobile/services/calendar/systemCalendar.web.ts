import type { DeviceCalendar } from './deviceCalendar';

/** A page cannot reach the calendar, so each event offers an `.ics` file instead. */
export const systemCalendar: DeviceCalendar | null = null;
