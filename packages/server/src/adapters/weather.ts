import { LRUCache } from 'lru-cache';
import { z } from 'zod';

export interface Weather {
  /** The outdoor temperature now. */
  celsiusAt(lat: number, lng: number): Promise<number>;
}

const TIMEOUT_MS = 3000;
const FRESH_MS = 15 * 60_000;
// Japan covers about 5,000 cells of a tenth of a degree.
const CACHED_PLACES = 10_000;

const forecastSchema = z.object({
  current: z.object({ temperature_2m: z.number().min(-90).max(60) }),
});

/** Asks a forecast address that speaks Open-Meteo's protocol. */
export function createHttpWeather(forecastUrl: string, timeoutMs = TIMEOUT_MS): Weather {
  const readings = new LRUCache<string, number>({
    max: CACHED_PLACES,
    ttl: FRESH_MS,
    async fetchMethod(url): Promise<number> {
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`The weather source answered ${response.status}`);
      return forecastSchema.parse(await response.json()).current.temperature_2m;
    },
  });

  return {
    celsiusAt(lat, lng) {
      const url = new URL(forecastUrl);
      url.searchParams.set('latitude', String(lat));
      url.searchParams.set('longitude', String(lng));
      url.searchParams.set('current', 'temperature_2m');
      return readings.forceFetch(url.href);
    },
  };
}
