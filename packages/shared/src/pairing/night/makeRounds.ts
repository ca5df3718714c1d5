import { generatePairings } from '../engine/generate';
import type { PairingNight, PairingOptions, PairingSchedule } from '../types';
import { setupOfNight } from './nightSetup';
import { arrivingForRound, presentInRound, restingInRound } from './presence';

interface RoundsToMake {
  from: number;
  count: number;
  kept: PairingSchedule;
  spared: string[];
}

/** Runs the engine on some of a night's rounds, in the light of the others. */
export function makeRounds(
  night: PairingNight,
  { from, count, kept, spared }: RoundsToMake,
  options: PairingOptions,
): Promise<PairingSchedule> {
  const setup = setupOfNight(night, from);
  const rests = setup.rests.flatMap((rest) =>
    rest.round < from ? [] : { ...rest, round: rest.round - from },
  );
  return generatePairings({ ...setup, rounds: count, rests }, options, {
    games: kept.flat(),
    restCounts: restCountsBefore(night, from),
    spared: new Set(spared),
    arriving: arrivingForRound(night, from),
  });
}

/**
 * Everyone's rests before a round. A late arrival is credited with the median of those already
 * there, so that they neither catch up on rests nor are owed games.
 */
function restCountsBefore(night: PairingNight, round: number): Map<string, number> {
  const counts = new Map(night.participants.map((player) => [player.id, 0]));
  for (let earlier = 0; earlier < round; earlier++) {
    for (const { id } of restingInRound(night, earlier)) counts.set(id, counts.get(id)! + 1);
    const arriving = arrivingForRound(night, earlier + 1);
    if (arriving.size === 0) continue;
    const credit = medianRests(night, earlier, counts);
    for (const id of arriving) counts.set(id, credit);
  }
  return counts;
}

function medianRests(night: PairingNight, round: number, counts: Map<string, number>): number {
  // A fixed pair never rests on a bench of one, so it is no guide to the others.
  const paired = new Set(night.fixedPairs.flat());
  const present = presentInRound(night, round);
  const singles = present.filter((player) => !paired.has(player.id));
  const rests = (singles.length > 0 ? singles : present).map((player) => counts.get(player.id)!);
  return rests.sort((a, b) => a - b)[Math.floor(rests.length / 2)] ?? 0;
}
