import type { ClubEvent } from '@hanekumi/shared';
import { appUrl } from '../api/serverUrl';
import { shareFile } from '../files/shareFile';

export async function downloadCalendarFile(event: ClubEvent): Promise<void> {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({ prodId: '//Hanekumi//Events//EN' });
  calendar.createEvent({
    id: event.id,
    // With the same id and a higher sequence, a second download replaces the first.
    sequence: Math.floor(Date.parse(event.updatedAt) / 60_000),
    summary: event.title,
    start: new Date(event.start),
    end: new Date(event.end),
    location: event.venueName || null,
    description: event.notes || null,
    url: `${appUrl}/events/${event.id}`,
  });
  await shareFile({
    name: `${event.title}.ics`,
    mimeType: 'text/calendar',
    text: calendar.toString(),
  });
}
