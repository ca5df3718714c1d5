import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { daySchema, requiredTextSchema, textSchema, webUrlSchema } from '../api/fields';
import { pointsTableSchema, rankingChoiceSchema, seniorRankSchema } from '../ranking';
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
  /** The rankings of the last season that have results. */
  latestRankings: z.array(rankingChoiceSchema),
  points: pointsTableSchema,
  finals: seniorFinalsSchema.nullable(),
});
export type SeniorOverview = z.infer<typeof seniorOverviewSchema>;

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
