import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { daySchema, idSchema, requiredTextSchema, textSchema, webUrlSchema } from '../api/fields';
import { prefectureSchema } from '../japan';
import { scoringRuleSchema } from '../scoring/scoringRule';
import { drawSchema } from '../tournament/draw';
import {
  entryStatusSchema,
  playKindSchema,
  tournamentPhaseSchema,
  type PlayKind,
} from '../tournament/entries';
import { venueSchema } from './venues';

export const TOURNAMENT_PAGE_SIZE = 30;
export const MAX_TOURNAMENT_NAME_LENGTH = 100;

const tournamentSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  region: prefectureSchema.nullable(),
  kinds: z.array(playKindSchema),
  date: z.string(),
  venueName: z.string().nullable(),
  deadline: z.string().nullable(),
  feeYen: z.int().nullable(),
  phase: tournamentPhaseSchema,
  live: z.boolean(),
});
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;

export const entryNamesSchema = z.strictObject({
  playerName: requiredTextSchema(40),
  partnerName: textSchema(40).default(''),
  club: textSchema(60).default(''),
});
export type EntryNames = z.infer<typeof entryNamesSchema>;

const pairNamesSchema = entryNamesSchema.extend({ partnerName: entryNamesSchema.shape.playerName });

/** Requires `partnerName` unless `kind` is singles. */
export function getEntryNamesSchema(
  kind: PlayKind,
): z.ZodType<EntryNames, z.input<typeof entryNamesSchema>> {
  return kind === 'singles' ? entryNamesSchema : pairNamesSchema;
}

const entrySchema = z.object({
  id: z.string(),
  playerName: z.string(),
  partnerName: z.string(),
  club: z.string(),
  status: entryStatusSchema,
});
export type TournamentEntry = z.infer<typeof entrySchema>;

const myEntrySchema = entrySchema.extend({
  kind: playKindSchema,
  divisionName: z.string(),
  tournament: tournamentSummarySchema.pick({ id: true, name: true, date: true, feeYen: true }),
});
export type MyEntry = z.infer<typeof myEntrySchema>;

const divisionSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: playKindSchema,
  rule: scoringRuleSchema,
  capacity: z.int().nullable(),
  entered: z.int(),
  drawn: z.boolean(),
  myEntry: entrySchema.nullable(),
});
export type TournamentDivision = z.infer<typeof divisionSchema>;

const tournamentSchema = tournamentSummarySchema.extend({
  venue: venueSchema.nullable(),
  notes: z.string(),
  entryUrl: webUrlSchema.nullable(),
  inAppEntry: z.boolean(),
  paymentInstructions: z.string(),
  /** Whether the server has a payment gateway. */
  payableInApp: z.boolean(),
  divisions: z.array(divisionSchema),
});
export type Tournament = z.infer<typeof tournamentSchema>;

const liveDivisionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** By entry id. */
  entrants: z.record(z.string(), z.object({ players: z.array(z.string()), club: z.string() })),
  draw: drawSchema,
});
export type LiveDivision = z.infer<typeof liveDivisionSchema>;

const liveUpdateSchema = z.object({
  revision: z.int(),
  /** Null when nothing has changed. `divisionIds` lists every drawn division, changed or not. */
  news: z
    .object({ divisionIds: z.array(z.string()), changed: z.array(liveDivisionSchema) })
    .nullable(),
});
export type LiveUpdate = z.infer<typeof liveUpdateSchema>;

const paymentOutcomeSchema = z.enum(['paid', 'cancelled', 'failed']);
export type PaymentOutcome = z.infer<typeof paymentOutcomeSchema>;

const tournamentSearchSchema = z.strictObject({
  from: daySchema,
  to: daySchema.optional(),
  region: prefectureSchema.optional(),
  kind: playKindSchema.optional(),
  name: textSchema(MAX_TOURNAMENT_NAME_LENGTH).optional(),
  /** For the next page: the last tournament's id, with its date as `from`. */
  after: idSchema.optional(),
});
export type TournamentSearch = z.infer<typeof tournamentSearchSchema>;

const tournamentParams = z.strictObject({ tournamentId: idSchema });
const entryParams = z.strictObject({ entryId: idSchema });

export const tournamentEndpoints = {
  searchTournaments: endpoint({
    method: 'GET',
    path: '/tournaments',
    access: 'user',
    query: tournamentSearchSchema,
    response: z.array(tournamentSummarySchema),
  }),
  getTournament: endpoint({
    method: 'GET',
    path: '/tournaments/:tournamentId',
    access: 'user',
    params: tournamentParams,
    response: tournamentSchema,
  }),
  pollLiveDraws: endpoint({
    method: 'GET',
    path: '/tournaments/:tournamentId/live',
    access: 'user',
    params: tournamentParams,
    query: z.strictObject({ since: z.coerce.number<number>().pipe(z.int32().min(0)).optional() }),
    response: liveUpdateSchema,
  }),
  listMyEntries: endpoint({
    method: 'GET',
    path: '/entries',
    access: 'user',
    response: z.array(myEntrySchema),
  }),
  enterTournament: endpoint({
    method: 'PUT',
    path: '/entries/:entryId',
    access: 'user',
    params: entryParams,
    body: entryNamesSchema.extend({ divisionId: idSchema }),
    response: entrySchema,
    limit: { calls: 60, seconds: 3600 },
  }),
  cancelEntry: endpoint({
    method: 'DELETE',
    path: '/entries/:entryId',
    access: 'self',
    params: entryParams,
  }),
  payEntry: endpoint({
    method: 'POST',
    path: '/entries/:entryId/payment',
    access: 'self',
    params: entryParams,
    response: z.object({ outcome: paymentOutcomeSchema }),
    limit: { calls: 60, seconds: 3600 },
  }),
};

export const tournamentErrors = {
  entries_closed: { status: 409, message: 'Entries are closed' },
  division_full: { status: 409, message: 'This division is full' },
  already_entered: { status: 409, message: 'You are already entered in this division' },
  partner_required: { status: 400, message: "Enter your partner's name" },
  entry_final: { status: 409, message: 'It is too late to cancel here; tell the organiser' },
  nothing_to_pay: { status: 409, message: 'This entry has nothing to pay' },
  payment_unavailable: { status: 409, message: "Pay as the organiser's instructions say" },
};
