import type { holidayEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { listHolidays } from './holidays.service';

export const holidayRouter: Router<typeof holidayEndpoints> = {
  listHolidays: (_dependencies, { query }) => listHolidays(query.year),
};
