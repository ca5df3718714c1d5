import {
  daySchema,
  idSchema,
  MAX_DRAW_ENTRANTS,
  MAX_TOURNAMENT_NAME_LENGTH,
  playKindSchema,
  prefectureSchema,
  requiredTextSchema,
  scoringRuleSchema,
  textSchema,
  webUrlSchema,
} from '@hanekumi/shared';
import { z } from 'zod';
import { ticked, tickedValues, typedNumber } from '../readForm';
import { tournamentTexts } from './tournamentTexts';

const MAX_COURTS = 48;
const MAX_FEE_YEN = 1_000_000;

function complaint(
  field: string,
  text: 'deadlineTooLate' | 'paymentNeeded' | 'capTooLow',
): z.core.$ZodCustomParams {
  return { path: [field], params: { en: tournamentTexts.en[text], ja: tournamentTexts.ja[text] } };
}

export const tournamentFormSchema = z
  .object({
    name: requiredTextSchema(MAX_TOURNAMENT_NAME_LENGTH),
    date: daySchema,
    region: prefectureSchema,
    venueId: idSchema.nullable().default(null),
    kinds: tickedValues(z.array(playKindSchema).min(1).max(playKindSchema.options.length)),
    notes: textSchema(4000).default(''),
    inAppEntry: ticked,
    entryUrl: webUrlSchema.nullable().default(null),
    deadline: daySchema.nullable().default(null),
    feeYen: typedNumber(z.int().min(0).max(MAX_FEE_YEN)).nullable().default(null),
    paymentInstructions: textSchema(1000).default(''),
    courts: typedNumber(z.int().min(1).max(MAX_COURTS)),
    live: ticked,
  })
  .refine(
    ({ deadline, date }) => !deadline || deadline < date,
    complaint('deadline', 'deadlineTooLate'),
  )
  .refine(
    ({ inAppEntry, feeYen, paymentInstructions }) => !inAppEntry || !feeYen || paymentInstructions,
    complaint('paymentInstructions', 'paymentNeeded'),
  );

export const divisionFormSchema = z
  .object({
    name: requiredTextSchema(60),
    kind: playKindSchema,
    capacity: typedNumber(z.int().min(2).max(MAX_DRAW_ENTRANTS)).nullable().default(null),
    bestOf: typedNumber(scoringRuleSchema.shape.bestOf),
    points: typedNumber(scoringRuleSchema.shape.points),
    cap: typedNumber(scoringRuleSchema.shape.cap),
  })
  .transform(({ bestOf, points, cap, ...division }) => ({
    ...division,
    rule: { bestOf, points, cap },
  }))
  .refine(({ rule }) => scoringRuleSchema.safeParse(rule).success, complaint('cap', 'capTooLow'));
