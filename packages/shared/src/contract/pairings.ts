import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, instantSchema, textSchema } from '../api/fields';
import { revisionsSchema } from '../pairing/revisions';
import { checkPairingNight, pairingNightFields } from '../pairing/schemas';
import { eventDetailsSchema } from './events';

export const MAX_PAIRING_SESSIONS_PER_USER = 5000;

/** The event as the organiser last saw it. */
const pairedEventSchema = z.strictObject({
  ...eventDetailsSchema.pick({
    title: true,
    venueName: true,
    courts: true,
    notes: true,
    capacity: true,
  }).shape,
  id: idSchema,
  groupId: idSchema.nullable(),
  groupName: textSchema(200).nullable(),
  start: instantSchema,
  end: instantSchema,
  answerBy: instantSchema.nullable(),
  cancelled: z.boolean(),
  updatedAt: instantSchema,
});
export type PairedEvent = z.infer<typeof pairedEventSchema>;

/** Takes from an event the fields that a pairing session keeps. */
export const toPairedEvent = (event: PairedEvent): PairedEvent =>
  pairedEventSchema.strip().parse(event);

const sessionBodySchema = z
  .strictObject({
    ...pairingNightFields,
    event: pairedEventSchema.nullable(),
    createdAt: instantSchema,
    revisions: revisionsSchema,
  })
  .superRefine(checkPairingNight);
export type PairingSession = z.infer<typeof sessionBodySchema>;

const savedPairingSchema = z.object({
  id: z.string(),
  // It was checked on its way in, and checking it again would be most of the cost of a poll.
  session: z.custom<PairingSession>(),
  canEdit: z.boolean(),
  /** False while the members of its event see another session. */
  isActive: z.boolean(),
  savedAt: z.string(),
  savedBy: z.string().nullable(),
});
export type SavedPairing = z.infer<typeof savedPairingSchema>;

/** The `details` of a `conflict`: the event as it is now, and the server's version if it has one. */
export interface PairingConflict {
  event: PairedEvent | null;
  saved: SavedPairing | null;
}

const pairingSummarySchema = z.object({
  id: z.string(),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  title: z.string().nullable(),
  /** The event's start, or without one, when the pairings were made. */
  heldAt: z.string(),
  players: z.int(),
  courts: z.int(),
  ...savedPairingSchema.pick({ canEdit: true, isActive: true, savedAt: true }).shape,
});
export type PairingSummary = z.infer<typeof pairingSummarySchema>;

const eventPairingsSchema = z.object({
  /** The active session: the first one saved, until an admin activates another. */
  sessionId: z.string().nullable(),
  /** The sessions that await an admin's choice. Empty for a member. */
  pendingIds: z.array(z.string()),
});
export type EventPairings = z.infer<typeof eventPairingsSchema>;

const params = z.strictObject({ sessionId: idSchema });
const writeLimit = { calls: 6000, seconds: 3600 };

export const pairingEndpoints = {
  /** The latest 100 of the caller's own and their groups'. Only admins get inactive ones. */
  listPairingSessions: endpoint({
    method: 'GET',
    path: '/pairing-sessions',
    access: 'user',
    response: z.array(pairingSummarySchema),
    keptOffline: true,
  }),
  getPairingSession: endpoint({
    method: 'GET',
    path: '/pairing-sessions/:sessionId',
    access: 'member',
    params,
    response: savedPairingSchema,
    keptOffline: true,
  }),
  findEventPairings: endpoint({
    method: 'GET',
    path: '/events/:eventId/pairing-session',
    access: 'member',
    params: z.strictObject({ eventId: idSchema }),
    response: eventPairingsSchema,
    keptOffline: true,
  }),
  savePairingSession: endpoint({
    method: 'PUT',
    path: '/pairing-sessions/:sessionId',
    access: 'admin',
    params,
    body: sessionBodySchema,
    response: savedPairingSchema,
    limit: writeLimit,
    queued: true,
  }),
  /** Shows the session to its event's members. The event's other sessions become inactive. */
  activatePairingSession: endpoint({
    method: 'PUT',
    path: '/pairing-sessions/:sessionId/active',
    access: 'admin',
    params,
    limit: writeLimit,
  }),
  deletePairingSession: endpoint({
    method: 'DELETE',
    path: '/pairing-sessions/:sessionId',
    access: 'admin',
    params,
    limit: writeLimit,
    queued: true,
  }),
};

export const pairingErrors = {
  conflict: { status: 409, message: 'The event or its pairings changed in the meantime' },
  too_many_pairings: { status: 409, message: 'An account holds at most 5,000 pairing sessions' },
};
