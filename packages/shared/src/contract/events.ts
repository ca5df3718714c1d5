import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, instantSchema, requiredTextSchema, textSchema } from '../api/fields';
import { groupPersonSchema, personAnswerSchema, storedAnswerSchema } from './attendance';
import { groupParamsSchema } from './groups';
import type { ChangedField } from './notifications';

export const EVENT_LIMITS = {
  courts: 20,
  capacity: 999,
  lengthInDays: 14,
  /** Dates in one save: a year of weekly practices. */
  series: 53,
  /** Of one group, or of one person's own calendar. */
  upcoming: 400,
  listed: 500,
  rangeInDays: 45,
};

const spansAtMost = (days: number, from: string, to: string): boolean =>
  !(Date.parse(to) - Date.parse(from) > days * 86_400_000);

/** What the events of a series have in common. */
export const eventDetailsSchema = z.strictObject({
  title: requiredTextSchema(80),
  venueName: textSchema(120).default(''),
  venueId: idSchema.nullable().default(null),
  courts: z.int().min(1).max(EVENT_LIMITS.courts).default(1),
  notes: textSchema(2000).default(''),
  capacity: z.int().min(1).max(EVENT_LIMITS.capacity).nullable().default(null),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const eventTimesSchema = z
  .strictObject({
    start: instantSchema,
    end: instantSchema,
    answerBy: instantSchema.nullable().default(null),
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'event_ends_before_start' })
  .refine(({ start, end }) => spansAtMost(EVENT_LIMITS.lengthInDays, start, end), {
    path: ['end'],
    error: 'event_too_long',
  })
  .refine(({ start, answerBy }) => answerBy === null || answerBy <= start, {
    path: ['answerBy'],
    error: 'answer_deadline_after_start',
  });
export type EventTimes = z.infer<typeof eventTimesSchema>;

const newEventsSchema = eventDetailsSchema.extend({
  /** Null makes personal events, which anyone may do. */
  groupId: idSchema.nullable(),
  dates: z
    .array(eventTimesSchema.safeExtend({ id: idSchema }))
    .min(1)
    .max(EVENT_LIMITS.series),
  /** From an `event_edit_conflict`. Without it, an event that already exists is never changed. */
  expectedUpdatedAt: instantSchema.optional(),
});
export type NewEvents = z.infer<typeof newEventsSchema>;

/** An event as one person sees it. Without a group, it is their personal event. */
const clubEventSchema = z.object({
  id: z.string(),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  answerBy: z.string().nullable(),
  venueName: z.string(),
  venueId: z.string().nullable(),
  courts: z.int(),
  notes: z.string(),
  capacity: z.int().nullable(),
  cancelled: z.boolean(),
  /** Moves when the event is edited or cancelled, and not when someone answers. */
  updatedAt: z.string(),
  canEdit: z.boolean(),
  attendingCount: z.int(),
  myAnswer: storedAnswerSchema.nullable(),
});
export type ClubEvent = z.infer<typeof clubEventSchema>;

const eventWithAnswersSchema = z.object({
  event: clubEventSchema,
  people: z.array(groupPersonSchema),
  /** In the order given, which is the waiting list's order. */
  answers: z.array(personAnswerSchema),
});
export type EventWithAnswers = z.infer<typeof eventWithAnswersSchema>;

/** The `details` of an `event_edit_conflict`. */
export interface EventEditConflict {
  updatedAt: string;
  /** The fields in which the refused edit differs from the stored event. */
  changedFields: ChangedField[];
}

const params = z.strictObject({ eventId: idSchema });
const notifyingLimit = { calls: 200, seconds: 3600 };

export const eventEndpoints = {
  listEvents: endpoint({
    method: 'GET',
    path: '/events',
    access: 'user',
    query: z
      .strictObject({ from: instantSchema, to: instantSchema })
      .refine(({ from, to }) => spansAtMost(EVENT_LIMITS.rangeInDays, from, to), { path: ['to'] }),
    response: z.array(clubEventSchema),
    keptOffline: true,
  }),
  /** Soonest first, beginning with those that ended in the last 24 hours. */
  listUpcomingEvents: endpoint({
    method: 'GET',
    path: '/upcoming/events',
    access: 'user',
    response: z.array(clubEventSchema),
    keptOffline: true,
  }),
  listRecentEvents: endpoint({
    method: 'GET',
    path: '/groups/:groupId/recent-events',
    access: 'member',
    params: groupParamsSchema,
    response: z.array(clubEventSchema),
    keptOffline: true,
  }),
  getEvent: endpoint({
    method: 'GET',
    path: '/events/:eventId',
    access: 'member',
    params,
    response: eventWithAnswersSchema,
    keptOffline: true,
  }),
  createEvents: endpoint({
    method: 'POST',
    path: '/events',
    access: 'admin',
    body: newEventsSchema,
    limit: notifyingLimit,
  }),
  updateEvent: endpoint({
    method: 'PUT',
    path: '/events/:eventId',
    access: 'admin',
    params,
    body: eventTimesSchema.safeExtend({
      ...eventDetailsSchema.shape,
      /** The `updatedAt` of the version that this edit is based on. */
      expectedUpdatedAt: instantSchema,
    }),
    limit: notifyingLimit,
  }),
  setEventCancelled: endpoint({
    method: 'PUT',
    path: '/events/:eventId/cancelled',
    access: 'admin',
    params,
    body: z.strictObject({ cancelled: z.boolean() }),
    limit: notifyingLimit,
  }),
  deleteEvent: endpoint({ method: 'DELETE', path: '/events/:eventId', access: 'admin', params }),
};

export const eventErrors = {
  event_ends_before_start: { status: 400, message: 'An event must end after it starts' },
  event_too_long: { status: 400, message: 'An event lasts 14 days at most' },
  answer_deadline_after_start: { status: 400, message: 'The deadline is after the start' },
  event_edit_conflict: { status: 409, message: 'The event changed after `expectedUpdatedAt`' },
  too_many_events: { status: 409, message: 'There can be 400 upcoming events at most' },
};
