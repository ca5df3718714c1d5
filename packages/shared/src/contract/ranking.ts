import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { daySchema, requiredTextSchema, textSchema, webUrlSchema } from '../api/fields';
import { ageBrackets, disciplineSchema, pointsTableSchema, seniorRankSchema } from '../ranking';
import { venuePinSchema } from './venues';

export const finalsDetailsSchema = z.object({
  name: requiredTextSchema(100),
  date: daySchema,
  guidelines: textSchema(10_000).default(''),
  url: webUrlSchema.nullable().default(null),
});

const seniorFinalsSchema = finalsDetailsSchema.extend({ venue: venuePinSchema.nullable() });
export type SeniorFinals = z.infer<typeof seniorFinalsSchema>;

const seniorOverviewSchema = z.object({
  /** From the last season with results back to the first. */
  seasons: z.array(z.int()),
  points: pointsTableSchema,
  finals: seniorFinalsSchema.nullable(),
});
export type SeniorOverview = z.infer<typeof seniorOverviewSchema>;

export const rankingChoiceSchema = z.strictObject({
  season: z.coerce.number<number>().int().min(1900).max(2200),
  ageBracket: z.coerce.number<number>().pipe(z.literal(ageBrackets)),
  discipline: disciplineSchema,
});
export type RankingChoice = z.infer<typeof rankingChoiceSchema>;

export const rankingEndpoints = {
  getSeniorOverview: endpoint({
    method: 'GET',
    path: '/senior-ranking',
    access: 'user',
    response: seniorOverviewSchema,
  }),
  listSeniorRanks: endpoint({
    method: 'GET',
    path: '/senior-ranking/ranks',
    access: 'user',
    query: rankingChoiceSchema,
    response: z.array(seniorRankSchema),
  }),
};
