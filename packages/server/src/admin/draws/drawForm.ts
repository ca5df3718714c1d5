import { MAX_DRAW_ENTRANTS, MAX_LEAGUE_SIZE, parseTypedNumber } from '@hanekumi/shared';
import { z } from 'zod';
import { ticked, typedNumber, type FormValues } from '../readForm';

const leagues = typedNumber(z.int().min(1).max(MAX_DRAW_ENTRANTS));
const qualifiers = typedNumber(z.int().min(1).max(MAX_LEAGUE_SIZE));

export const drawFormatSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('knockout'), hasThirdPlaceMatch: ticked }),
  z.object({ type: z.literal('leagues'), leagues }),
  z.object({
    type: z.literal('leaguesThenKnockout'),
    leagues,
    qualifiers,
    hasThirdPlaceMatch: ticked,
  }),
]);

/** Each entry's seed is posted under its id. Gives the seeds best first, or null if any is unsound. */
export function readSeeds(body: FormValues, entries: { id: string }[]): string[] | null {
  const seeds = entries.flatMap(({ id }) => {
    const typed = body[id];
    return typeof typed === 'string' && typed.trim() ? { id, seed: parseTypedNumber(typed) } : [];
  });
  const sound = new Set(
    seeds.map(({ seed }) => seed).filter((seed) => Number.isInteger(seed) && seed > 0),
  );
  if (sound.size < seeds.length) return null;
  return seeds.sort((a, b) => a.seed - b.seed).map(({ id }) => id);
}
