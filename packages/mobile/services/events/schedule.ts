import { localDay, type ClubEvent } from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';

export function dayAfter(day: string, days: number): string {
  return localDay(addDays(parseISO(day), days));
}

export function hasEnded({ end }: ClubEvent, now: Date): boolean {
  return Date.parse(end) <= now.getTime();
}

/** An event that ends at midnight does not touch the next day. */
export function daysOfEvent({ start, end }: ClubEvent): string[] {
  return eachDayOfInterval({ start, end: Date.parse(end) - 1 }).map((day) => localDay(day));
}

/** The next group event that will take place; a personal one only when there is none. */
export function nextEvent(upcoming: ClubEvent[], now: Date): ClubEvent | undefined {
  const ahead = upcoming.filter((event) => !event.cancelled && !hasEnded(event, now));
  return ahead.find(({ groupId }) => groupId) ?? ahead[0];
}

/** The group's regular practice: the latest event with the commonest title. */
export function usualEvent(events: ClubEvent[]): ClubEvent | undefined {
  const unique = [...new Map(events.map((event) => [event.id, event])).values()];
  const counts = new Map<string, number>();
  const timesHeld = ({ title }: ClubEvent): number => counts.get(title) ?? 0;
  for (const event of unique) counts.set(event.title, timesHeld(event) + 1);
  return unique.sort((a, b) => timesHeld(b) - timesHeld(a) || b.start.localeCompare(a.start))[0];
}
