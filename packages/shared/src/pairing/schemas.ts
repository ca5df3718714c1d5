import { z } from 'zod';
import { genderSchema, levelSchema, requiredTextSchema } from '../api/fields';
import { playersOfGames } from './games';
import { presentInRound } from './night/presence';
import type { PairingNight, PairingSetup } from './types';

export const PAIRING_LIMITS = {
  fewestPlayers: 4,
  players: 200,
  nameLength: 40,
  courts: 20,
  rounds: 30,
  rests: 600,
  absences: 400,
};

export const PAIRING_MODES = ['any', 'same-gender', 'mixed'] as const;

const playerIdSchema = z.string().min(1).max(64);
const roundSchema = z.int().min(0).max(PAIRING_LIMITS.rounds);
const teamSchema = z.tuple([playerIdSchema, playerIdSchema]);

const playerFields = { id: playerIdSchema, gender: genderSchema, level: levelSchema };

const participantSchema = z.strictObject({
  ...playerFields,
  name: requiredTextSchema(PAIRING_LIMITS.nameLength),
  guest: z.boolean(),
  profileLevel: levelSchema.optional(),
});

export const guestSchema = participantSchema.pick({ name: true, gender: true, level: true });

export const courtCountSchema = z.int().min(1).max(PAIRING_LIMITS.courts);

const wishFields = {
  courts: courtCountSchema,
  rounds: roundSchema.min(1),
  mode: z.enum(PAIRING_MODES),
  mayRestTwice: z.boolean().default(false),
  fixedPairs: z
    .array(teamSchema)
    .max(PAIRING_LIMITS.players / 2)
    .default([]),
  rests: z
    .array(z.strictObject({ participantId: playerIdSchema, round: roundSchema }))
    .max(PAIRING_LIMITS.rests)
    .default([]),
};

const playersSchema = <T extends z.ZodType>(player: T): z.ZodArray<T> =>
  z
    .array(player)
    .min(PAIRING_LIMITS.fewestPlayers, 'Need at least 4 players')
    .max(PAIRING_LIMITS.players);

export const pairingSetupSchema = z
  .object({ participants: playersSchema(z.object(playerFields)), ...wishFields })
  .superRefine(checkSetup);

const gameSchema = z.strictObject({
  teamA: teamSchema,
  teamB: teamSchema,
});

export const pairingNightFields = {
  participants: playersSchema(participantSchema),
  ...wishFields,
  absences: z
    .array(
      z.strictObject({
        participantId: playerIdSchema,
        from: roundSchema,
        until: roundSchema.nullable(),
      }),
    )
    .max(PAIRING_LIMITS.absences)
    .default([]),
  playedRounds: roundSchema.default(0),
  result: z.array(z.array(gameSchema).max(PAIRING_LIMITS.courts)).max(PAIRING_LIMITS.rounds),
};

const hasRepeats = (ids: string[]): boolean => new Set(ids).size < ids.length;

function refuse(context: z.RefinementCtx, field: keyof PairingNight, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

function checkSetup(
  { participants, fixedPairs = [], rests = [] }: PairingSetup,
  context: z.RefinementCtx,
): void {
  const ids = new Set(participants.map((player) => player.id));
  const paired = fixedPairs.flat();
  if (ids.size < participants.length) refuse(context, 'participants', 'A player is listed twice');
  if (hasRepeats(paired) || !paired.every((id) => ids.has(id))) {
    refuse(context, 'fixedPairs', 'A fixed pair is two participants who are in no other');
  }
  if (!rests.every((rest) => ids.has(rest.participantId))) {
    refuse(context, 'rests', 'Only a participant can rest');
  }
}

export function checkPairingNight(night: PairingNight, context: z.RefinementCtx): void {
  if (context.issues.length > 0) return;
  checkSetup(night, context);
  if (night.playedRounds > night.rounds) refuse(context, 'playedRounds', 'There are fewer rounds');
  if (night.result.length !== night.rounds)
    refuse(context, 'result', 'A round is missing or extra');
  night.result.forEach((games, round) => {
    const present = new Set(presentInRound(night, round).map((player) => player.id));
    const playing = playersOfGames(games);
    if (hasRepeats(playing) || !playing.every((id) => present.has(id))) {
      refuse(context, 'result', `Someone in round ${round + 1} plays twice or is not there`);
    }
  });
}
