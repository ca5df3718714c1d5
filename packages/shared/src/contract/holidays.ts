import { z } from 'zod';
import { endpoint } from '../api/endpoint';

const holidaySchema = z.object({ day: z.string(), ja: z.string(), en: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayEndpoints = {
  /** Served rather than bundled, so that a change in the law needs no new release of the app. */
  listHolidays: endpoint({
    method: 'GET',
    path: '/holidays',
    access: 'user',
    query: z.strictObject({ year: z.coerce.number<number>().int().min(1900).max(2199) }),
    response: z.array(holidaySchema),
    keptOffline: true,
  }),
};
