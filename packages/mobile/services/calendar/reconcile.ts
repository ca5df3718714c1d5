import { attendanceStatus, type ClubEvent } from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import type { CalendarEntry, DeviceCalendar } from './deviceCalendar';

const DAYS_AHEAD = 400;
const EVENT_LINK = /\/events\/([0-9a-f-]{36})\?for=([0-9a-f]{8})/;

export interface Reconciliation {
  events: ClubEvent[];
  /** True when `events` is everything ahead, so that an entry with no event can be removed. */
  complete: boolean;
  userId: string;
  appUrl: string;
  now: Date;
}

/**
 * Makes the calendar hold one entry for each event that I attend, and leaves the past alone.
 *
 * An entry is known by the link in its notes, which names the event and the person. No list of ids
 * is kept: it would be lost in a reinstall, and unknown to a second phone on the same calendar.
 */
export async function reconcileCalendar(
  calendar: DeviceCalendar,
  { events, complete, userId, appUrl, now }: Reconciliation,
): Promise<void> {
  const me = userId.slice(0, 8);
  const horizon = addDays(now, DAYS_AHEAD);
  const isAhead = (start: string, end: string): boolean =>
    new Date(end) > now && new Date(start) < horizon;

  const concerned = new Set(events.map(({ id }) => id));
  const missing = new Map<string, CalendarEntry>();
  for (const { id, title, groupName, start, end, venueName, notes, ...state } of events) {
    const attending = !state.cancelled && attendanceStatus(state.myAnswer) === 'attending';
    if (!attending || !isAhead(start, end)) continue;
    missing.set(id, {
      title: `${title} (${groupName})`,
      startDate: start,
      endDate: end,
      location: venueName,
      notes: `${appUrl}/events/${id}?for=${me}\n\n${notes}`.trim(),
    });
  }

  for (const written of await calendar.list(now, horizon)) {
    const [, eventId = '', person] = EVENT_LINK.exec(written.notes) ?? [];
    if (person !== me || !isAhead(written.startDate, written.endDate)) continue;
    if (!complete && !concerned.has(eventId)) continue;

    const wanted = missing.get(eventId);
    missing.delete(eventId);
    if (!wanted) await written.remove();
    else if (differs(written, wanted)) await written.update(wanted);
  }
  for (const entry of missing.values()) await calendar.add(entry);
}

function differs(written: CalendarEntry, wanted: CalendarEntry): boolean {
  const fields = Object.keys(wanted) as (keyof CalendarEntry)[];
  return fields.some((field) => written[field] !== wanted[field]);
}
