import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, instantSchema } from '../api/fields';
import { drillFields, practiceMenuFields } from '../drills/drillFields';
import { costFields, matchFields, racketFields, restringFields } from '../records/recordFields';

export const MAX_RECORDS_PER_USER = 50_000;
export const RECORD_CHANGES_PAGE = 1000;

/** Goes up by one each time that a deletion is undone. See `supersedes`. */
const generationSchema = z.int().min(0).max(1_000_000);

const identity = { id: idSchema, createdAt: instantSchema, generation: generationSchema };

/** Every kind of record that belongs to one user and is kept on all of their devices. */
const personalRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('racket'), ...identity, ...racketFields }),
  z.object({ type: z.literal('restring'), ...identity, ...restringFields }),
  z.object({ type: z.literal('match'), ...identity, ...matchFields }),
  z.object({ type: z.literal('cost'), ...identity, ...costFields }),
  z.object({ type: z.literal('drill'), ...identity, ...drillFields }),
  z.object({ type: z.literal('practiceMenu'), ...identity, ...practiceMenuFields }),
]);
export type PersonalRecord = z.infer<typeof personalRecordSchema>;
export type RecordType = PersonalRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<PersonalRecord, { type: Type }>;

/** The same, but refusing unknown fields. */
export const sentRecordSchema = z.discriminatedUnion(
  'type',
  personalRecordSchema.options.map((option) =>
    option.strict(),
  ) as typeof personalRecordSchema.options,
);

export const RECORD_TYPES = personalRecordSchema.options.map(({ shape }) => shape.type.value);

/** The state of one record on the server. */
const recordChangeSchema = z.object({
  id: idSchema,
  /** Its place in the order of the user's changes. */
  version: z.int(),
  /** `null` once it is deleted. */
  record: personalRecordSchema.nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

const writeLimit = { calls: 30_000, seconds: 3600 };

export const recordEndpoints = {
  listRecordChanges: endpoint({
    method: 'GET',
    path: '/records',
    access: 'user',
    query: z.strictObject({ after: z.coerce.number<number>().int().min(0).default(0) }),
    response: z.object({ changes: z.array(recordChangeSchema), hasMore: z.boolean() }),
  }),
  saveRecord: endpoint({
    method: 'PUT',
    path: '/records/:recordId',
    access: 'user',
    params: z.strictObject({ recordId: idSchema }),
    body: sentRecordSchema,
    response: recordChangeSchema,
    limit: writeLimit,
    queued: true,
  }),
  deleteRecord: endpoint({
    method: 'DELETE',
    path: '/records/:recordId',
    access: 'user',
    params: z.strictObject({ recordId: idSchema }),
    query: z.strictObject({
      generation: z.coerce.number<number>().pipe(generationSchema).default(0),
    }),
    response: recordChangeSchema,
    limit: writeLimit,
    queued: true,
  }),
};

export const recordErrors = {
  too_many_records: { status: 409, message: 'An account holds at most 50,000 records' },
};
