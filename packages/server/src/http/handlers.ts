import type { Contract } from '@hanekumi/shared';
import { accountRouter } from '../modules/accounts/accounts.router';
import { groupRouter } from '../modules/groups/groups.router';
import { systemRouter } from '../modules/system/system.router';
import { weatherRouter } from '../modules/weather/weather.router';
import type { Router } from './router';

export const handlers: Router<Contract> = {
  ...accountRouter,
  ...groupRouter,
  ...systemRouter,
  ...weatherRouter,
};
