import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, instantSchema, languageSchema, monthSchema, textSchema } from '../api/fields';
import { personSchema } from './accounts';
import { groupParamsSchema } from './groups';

export const ANSWER_NOTE_LENGTH = 100;

const answerSchema = z.enum(['yes', 'no', 'undecided']);
export type AttendanceAnswer = z.infer<typeof answerSchema>;

const givenAnswerSchema = z.strictObject({
  answer: answerSchema,
  note: textSchema(ANSWER_NOTE_LENGTH).default(''),
});
export type GivenAnswer = z.infer<typeof givenAnswerSchema>;

const ownAnswerSchema = givenAnswerSchema.extend({
  /** When the member answered, by their device's clock. The default is the time of arrival. */
  queuedAt: instantSchema.optional(),
});
export type OwnAnswer = z.infer<typeof ownAnswerSchema>;

export const storedAnswerSchema = z.object({
  answer: answerSchema,
  note: z.string(),
  /** A "yes" that found the event full. */
  waiting: z.boolean(),
});
export type StoredAnswer = z.infer<typeof storedAnswerSchema>;

export const personAnswerSchema = storedAnswerSchema.extend({ personId: z.string() });
export type PersonAnswer = z.infer<typeof personAnswerSchema>;

/** A member of a group, or someone on its roster. */
export const groupPersonSchema = personSchema.extend({ hasAccount: z.boolean() });
export type GroupPerson = z.infer<typeof groupPersonSchema>;

const eventAnswersSchema = z.object({ id: z.string(), answers: z.array(personAnswerSchema) });

const upcomingAnswersSchema = z.object({
  groups: z.array(z.object({ id: z.string(), people: z.array(groupPersonSchema) })),
  events: z.array(eventAnswersSchema),
});
export type UpcomingAnswers = z.infer<typeof upcomingAnswersSchema>;

const monthAttendanceSchema = z.object({
  people: z.array(groupPersonSchema),
  events: z.array(eventAnswersSchema.extend({ title: z.string(), start: z.string() })),
});
export type MonthAttendance = z.infer<typeof monthAttendanceSchema>;

const localMonthSchema = z.strictObject({
  month: monthSchema,
  /** Minutes east of UTC on the device, whose month it is. */
  utcOffset: z.coerce.number<number>().int().min(-720).max(840),
});
export type LocalMonth = z.infer<typeof localMonthSchema>;

export const attendanceEndpoints = {
  answerEvent: endpoint({
    method: 'PUT',
    path: '/events/:eventId/attendance',
    access: 'member',
    params: z.strictObject({ eventId: idSchema }),
    body: ownAnswerSchema,
    response: personAnswerSchema,
    queued: true,
  }),
  answerEventFor: endpoint({
    method: 'PUT',
    path: '/events/:eventId/attendance/:personId',
    access: 'admin',
    params: z.strictObject({ eventId: idSchema, personId: idSchema }),
    body: givenAnswerSchema,
    response: personAnswerSchema,
    queued: true,
  }),
  /** Who answered what for the next events, so that they open in a gym with no signal. */
  getUpcomingAnswers: endpoint({
    method: 'GET',
    path: '/upcoming/answers',
    access: 'user',
    response: upcomingAnswersSchema,
    keptOffline: true,
  }),
  getMonthAttendance: endpoint({
    method: 'GET',
    path: '/groups/:groupId/attendance',
    access: 'admin',
    params: groupParamsSchema,
    query: localMonthSchema,
    response: monthAttendanceSchema,
  }),
  exportMonthAttendance: endpoint({
    method: 'GET',
    path: '/groups/:groupId/attendance/csv',
    access: 'admin',
    params: groupParamsSchema,
    query: localMonthSchema.extend({ language: languageSchema }),
    response: z.object({ csv: z.string() }),
  }),
};

export const attendanceErrors = {
  event_cancelled: { status: 409, message: 'The event is cancelled' },
  event_ended: { status: 409, message: 'The event has ended; only an admin can change answers' },
  answers_closed: { status: 409, message: 'The deadline for answers has passed' },
};
