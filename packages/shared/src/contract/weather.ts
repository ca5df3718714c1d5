import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { positionQuerySchema } from './venues';

export const weatherEndpoints = {
  getWeather: endpoint({
    method: 'GET',
    path: '/weather',
    access: 'public',
    query: positionQuerySchema,
    /** Null when the server has no weather source, or the source failed. */
    response: z.object({ celsius: z.number().nullable() }),
    limit: { calls: 600, seconds: 3600 },
  }),
};
