import type { Weather } from '@hanekumi/server/src/adapters/weather';

const AUGUST = 7;

/** Roughly Tokyo's afternoons, everywhere: 9 °C in February and 31 °C in August. */
export const seasonalWeather: Weather = {
  celsiusAt: () =>
    Promise.resolve(20 + 11 * Math.cos(((new Date().getMonth() - AUGUST) * Math.PI) / 6)),
};
