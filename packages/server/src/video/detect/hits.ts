import { mean } from './statistics';

export const SOUND_RATE = 16_000;
/** Seconds of sound in each measured level. */
export const SOUND_STEP = 0.005;
/** Strings ring above this; voices, footfall and ventilation lie mostly below it. */
export const HIT_BAND_HZ = 2000;

export interface Hit {
  time: number;
  decibels: number;
}

const SILENCE = 1e-7;
/** A hit leaps out of the sound before it. Unlike a squeak or a shout, it fades at once. */
const RISE_DB = 9;
const FADE_DB = 4;
const ATTACK_STEPS = 2;
const SURROUNDING_STEPS = 16;
/** Of the onsets within this interval, only the loudest counts. */
const ECHO_SECONDS = 0.16;

/** The level of a block of 32-bit samples, in decibels. */
export function loudness(samples: Buffer): number {
  let energy = 0;
  for (let at = 0; at < samples.length; at += 4) energy += samples.readFloatLE(at) ** 2;
  return 10 * Math.log10(SILENCE + (4 * energy) / samples.length);
}

export function findHits(levels: number[]): Hit[] {
  const hits: Hit[] = [];
  for (let i = SURROUNDING_STEPS; i < levels.length - SURROUNDING_STEPS; i++) {
    const decibels = levels[i]!;
    if (decibels < levels[i - 1]! || decibels < levels[i + 1]!) continue;
    const before = mean(levels.slice(i - SURROUNDING_STEPS / 2, i - ATTACK_STEPS));
    if (decibels - before < RISE_DB) continue;
    const after = mean(levels.slice(i + SURROUNDING_STEPS / 2, i + SURROUNDING_STEPS));
    if (decibels - after < FADE_DB) continue;
    const hit = { time: i * SOUND_STEP, decibels };
    const previousHit = hits.at(-1);
    if (!previousHit || hit.time - previousHit.time > ECHO_SECONDS) hits.push(hit);
    else if (decibels > previousHit.decibels) hits[hits.length - 1] = hit;
  }
  return hits;
}
