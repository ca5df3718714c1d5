import { z } from 'zod';
import { daySchema, idSchema, requiredTextSchema, textSchema } from '../api/fields';
import { playKindSchema } from '../tournament/entries';

export const MAX_RECORDED_GAMES = 5;
export const COST_CATEGORIES = ['shuttle', 'string', 'equipment', 'other'] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];
export const TENSION_KG = { min: 7, max: 15 };

const yenSchema = z.int().min(0).max(9_999_999);

/** Club games end at 11, 15 or 21, or on time, so any two-digit score stands. */
export const recordedPointsSchema = z.int().min(0).max(99);

export const recordedNameSchema = textSchema(40);

export const racketFields = { name: requiredTextSchema(60) };

export const restringFields = {
  racketId: idSchema,
  stringName: requiredTextSchema(60),
  tensionKg: z.number().min(TENSION_KG.min).max(TENSION_KG.max),
  date: daySchema,
  /** The amount of its cost, which has the restring's id and date. One write changes both. */
  costYen: yenSchema.nullable().default(null),
};

export const matchFields = {
  date: daySchema,
  kind: playKindSchema,
  partner: recordedNameSchema.min(1).nullable().default(null),
  /** One name, or two with a slash between them. */
  opponents: textSchema(100),
  /** Each game as my points, then theirs. */
  scores: z.array(z.tuple([recordedPointsSchema, recordedPointsSchema])).max(MAX_RECORDED_GAMES),
  notes: textSchema(1000).default(''),
  tournamentId: idSchema.nullable().default(null),
  source: z.enum(['manual', 'import']).default('manual'),
};

export const costFields = {
  category: z.enum(COST_CATEGORIES),
  amountYen: yenSchema,
  date: daySchema,
  memo: textSchema(200).default(''),
};
