import { generatePairings } from '../engine/generate';
import { exchangePlayers, haveSameGames, playersOfGames } from '../games';
import type { NightSetup, PairingGame, PairingNight, PairingOptions } from '../types';
import { makeRounds } from './makeRounds';
import { tidyNightSetup } from './nightSetup';
import { presentInRound } from './presence';

export async function startNight(
  setup: NightSetup,
  options: PairingOptions,
): Promise<PairingNight> {
  const tidy = tidyNightSetup(setup);
  return { ...tidy, absences: [], playedRounds: 0, result: await generatePairings(tidy, options) };
}

/** Marks a round as played, and with it any before it. */
export function markRoundPlayed(night: PairingNight, round: number): PairingNight {
  return isOpen(night, round) ? { ...night, playedRounds: round + 1 } : night;
}

/** Swaps two players of a round, on court or resting. It overrides every wish. */
export function swapInRound(
  night: PairingNight,
  round: number,
  a: string,
  b: string,
): PairingNight {
  const there = presentInRound(night, round).filter(({ id }) => id === a || id === b);
  if (!isOpen(night, round) || there.length < 2) return night;
  return withRound(night, round, exchangePlayers(night.result[round]!, a, b));
}

/** Deals one round again, around all the others. The same players rest, if that is fair. */
export async function regenerateRound(
  night: PairingNight,
  round: number,
  options: PairingOptions,
): Promise<PairingNight> {
  if (!isOpen(night, round)) return night;
  const current = night.result[round]!;
  // The round as it stands is usually the cheapest. Counting it as played steers the search away.
  for (const extraCounts of [0, 2, 2 * night.rounds]) {
    const kept = [...night.result, ...Array.from({ length: extraCounts }, () => current)];
    const [games = []] = await makeRounds(
      night,
      { from: round, count: 1, kept, spared: playersOfGames(current) },
      options,
    );
    if (!haveSameGames(games, current)) return withRound(night, round, games);
  }
  return night;
}

const isOpen = (night: PairingNight, round: number): boolean =>
  round >= night.playedRounds && round < night.rounds;

function withRound(night: PairingNight, round: number, games: PairingGame[]): PairingNight {
  return {
    ...night,
    result: night.result.map((others, index) => (index === round ? games : others)),
  };
}
