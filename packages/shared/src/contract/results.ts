import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { prefectureSchema } from '../japan';
import { placementSchema } from '../results';
import { playKindSchema } from '../tournament/entries';

const myResultSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  tournamentName: z.string(),
  date: z.string(),
  division: z.string(),
  kind: playKindSchema.nullable(),
  placement: placementSchema,
  /** The name on the result sheet that was taken for the user's. */
  matchedName: z.string(),
  club: z.string(),
  prefecture: prefectureSchema.nullable(),
  partners: z.array(z.string()),
  /** Null while the match waits for an answer. */
  confirmed: z.boolean().nullable(),
});
export type MyResult = z.infer<typeof myResultSchema>;

export const resultEndpoints = {
  listMyResults: endpoint({
    method: 'GET',
    path: '/me/results',
    access: 'user',
    response: z.array(myResultSchema),
  }),
  answerResultMatch: endpoint({
    method: 'PUT',
    path: '/me/results/:resultId',
    access: 'self',
    params: z.strictObject({ resultId: idSchema }),
    body: z.strictObject({ confirmed: z.boolean().nullable() }),
  }),
};
