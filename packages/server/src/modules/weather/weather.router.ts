import type { weatherEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { outdoorTemperature } from './weather.service';

export const weatherRouter: Router<typeof weatherEndpoints> = {
  getWeather: (dependencies, { query }) => outdoorTemperature(dependencies, query),
};
