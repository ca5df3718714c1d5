import { z } from 'zod';
import { endpoint } from '../api/endpoint';

const degrees = (limit: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().min(-limit).max(limit);

export const weatherEndpoints = {
  getWeather: endpoint({
    method: 'GET',
    path: '/weather',
    access: 'public',
    query: z.strictObject({ lat: degrees(90), lng: degrees(180) }),
    /** Null when the server has no weather source, or the source failed. */
    response: z.object({ celsius: z.number().nullable() }),
    limit: { calls: 600, seconds: 3600 },
  }),
};
