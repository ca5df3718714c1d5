import {
  daySchema,
  daysBetween,
  EVENT_LIMITS,
  eventDetailsSchema,
  eventTimesSchema,
  localDay,
  type ClubEvent,
  type EventDetails,
  type EventTimes,
  type NewEvents,
} from '@hanekumi/shared';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { dayAfter } from './schedule';

const timeSchema = z.iso.time({ precision: -1 });

/** Times are wall-clock and relative to the day, so that they carry over to other dates. */
const whenSchema = z.object({
  day: daySchema,
  startTime: timeSchema,
  endTime: timeSchema,
  lengthInDays: z.int(),
  deadlineDaysBefore: z.int().nullable(),
  deadlineTime: timeSchema,
});
type When = z.infer<typeof whenSchema>;

const momentAt = (day: string, time: string): Date => parseISO(`${day}T${time}`);
const timeOf = (moment: Date | number): string => lightFormat(moment, 'HH:mm');

export function timesOf(when: When): EventTimes {
  const at = (days: number, time: string): string =>
    momentAt(dayAfter(when.day, days), time).toISOString();
  return {
    start: at(0, when.startTime),
    end: at(when.lengthInDays - 1, when.endTime),
    answerBy:
      when.deadlineDaysBefore === null ? null : at(-when.deadlineDaysBefore, when.deadlineTime),
  };
}

const fieldShowing = { start: 'day', end: 'endTime', answerBy: 'deadlineTime' };

export const eventFormSchema = z
  .object({
    ...eventDetailsSchema.shape,
    ...whenSchema.shape,
    repeat: z.enum(['once', 'weekly', 'dates']),
    weeks: z.int(),
    otherDays: z.array(daySchema),
    seriesId: z.string(),
    /** The event's `updatedAt` when the edit began. It is a field so that the draft stores it. */
    expectedUpdatedAt: z.string().optional(),
  })
  .superRefine((values, context) => {
    if (!whenSchema.safeParse(values).success) return;
    for (const { path, message } of eventTimesSchema.safeParse(timesOf(values)).error?.issues ??
      []) {
      const field = fieldShowing[path[0] as keyof EventTimes];
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
export type EventFormInput = z.input<typeof eventFormSchema>;
export type EventFormValues = z.output<typeof eventFormSchema>;

export function detailsOf(source: EventDetails): EventDetails {
  const { title, venueName, venueId, courts, notes, capacity } = source;
  return { title, venueName, venueId, courts, notes, capacity };
}

type Series = Pick<EventFormValues, 'day' | 'repeat' | 'weeks' | 'otherDays'>;

export function seriesDays({ day, repeat, weeks, otherDays }: Series): string[] {
  if (!daySchema.safeParse(day).success) return [];
  if (repeat === 'once') return [day];
  if (repeat === 'dates')
    return [...new Set([day, ...otherDays])].slice(0, EVENT_LIMITS.series).sort();
  return Array.from({ length: weeks }, (_, week) => dayAfter(day, week * 7));
}

/** Each id comes from the form's own and the date, so saving again after a timeout doubles none. */
export function seriesDates(values: EventFormValues): NewEvents['dates'] {
  return seriesDays(values).map((day) => ({
    id: values.seriesId.slice(0, -8) + day.replace(/-/g, ''),
    ...timesOf({ ...values, day }),
  }));
}

const DEFAULT_START_TIME = '19:00';

/** Returns today, or tomorrow once `DEFAULT_START_TIME` has passed. */
export function getDefaultEventDay(now: Date): string {
  const today = localDay(now);
  return timeOf(now) < DEFAULT_START_TIME ? today : dayAfter(today, 1);
}

export function blankEventForm(day: string, seriesId: string): EventFormValues {
  return {
    title: '',
    venueName: '',
    venueId: null,
    courts: 2,
    notes: '',
    capacity: null,
    day,
    startTime: DEFAULT_START_TIME,
    endTime: '21:00',
    lengthInDays: 1,
    deadlineDaysBefore: null,
    deadlineTime: '12:00',
    repeat: 'once',
    weeks: 4,
    otherDays: [],
    seriesId,
  };
}

export function formOfEvent(event: ClubEvent, seriesId: string): EventFormValues {
  const [start, end] = [new Date(event.start), new Date(event.end)];
  const deadline = event.answerBy === null ? null : new Date(event.answerBy);
  const day = localDay(start);
  return {
    ...blankEventForm(day, seriesId),
    ...detailsOf(event),
    startTime: timeOf(start),
    endTime: timeOf(end),
    lengthInDays: daysBetween(day, localDay(end)) + 1,
    ...(deadline && {
      deadlineDaysBefore: daysBetween(localDay(deadline), day),
      deadlineTime: timeOf(deadline),
    }),
  };
}

/** The same event a week later, or on its next weekday if that too has passed. */
export function formRepeating(event: ClubEvent, today: string, seriesId: string): EventFormValues {
  const values = formOfEvent(event, seriesId);
  const weeksOn = Math.max(1, Math.ceil(daysBetween(values.day, today) / 7));
  return { ...values, day: dayAfter(values.day, weeksOn * 7) };
}

/** Where the end goes when the start moves: the event keeps its length, within the day. */
export function movedEndTime(startTime: string, endTime: string, newStartTime: string): string {
  const at = (time: string): number => Date.parse(`1970-01-01T${time}Z`);
  const moved = Math.min(at(newStartTime) + at(endTime) - at(startTime), at('23:59'));
  return moved > at(newStartTime) ? new Date(moved).toISOString().slice(11, 16) : endTime;
}
