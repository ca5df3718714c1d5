import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';

/** A tenth of a degree is about 10 km: close enough for weather, too coarse to place a person. */
const coarse = (degrees: number): number => Math.round(degrees * 10) / 10;

export async function outdoorTemperature(
  { weather, logger }: Pick<Dependencies, 'weather' | 'logger'>,
  { lat, lng }: { lat: number; lng: number },
): Promise<{ celsius: number | null }> {
  try {
    return { celsius: (await weather?.celsiusAt(coarse(lat), coarse(lng))) ?? null };
  } catch (error) {
    logger.warn('The weather source failed', loggable(error));
    return { celsius: null };
  }
}
