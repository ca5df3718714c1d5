import type { Lineup } from './board';

const ADJACENT_REPEAT_COST = 1000;
const MAX_PASS_COUNT = 3;

interface OrderedRound {
  lineup: Lineup;
  initialIndex: number;
  /** Equal for rounds that have the same players on court. */
  playersKey: string;
  /** By `initialIndex`, how many teams this round has in common with each round. */
  sharedTeamCounts: number[];
}

/**
 * Reorders rounds so that repeated teams are far apart. Only rounds with the same players on court
 * are exchanged, so the rests and the cost do not change.
 */
export function spreadRepeats(lineups: Lineup[]): Lineup[] {
  const rounds = lineups.map((lineup, initialIndex): OrderedRound => ({
    lineup,
    initialIndex,
    playersKey: lineup
      .map(({ index }) => index)
      .sort()
      .join(),
    sharedTeamCounts: countSharedTeams(lineup, lineups),
  }));
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    for (let first = 0; first < rounds.length; first++) {
      for (let second = first + 1; second < rounds.length; second++) {
        if (rounds[first]!.playersKey !== rounds[second]!.playersKey) continue;
        if (getExchangeDelta(rounds, first, second) >= 0) continue;
        [rounds[first], rounds[second]] = [rounds[second]!, rounds[first]!];
      }
    }
  }
  return rounds.map(({ lineup }) => lineup);
}

function countSharedTeams(lineup: Lineup, lineups: Lineup[]): number[] {
  const partnerOf = new Map(lineup.map((player, seatIndex) => [player, lineup[seatIndex ^ 1]]));
  return lineups.map((other) => {
    let count = 0;
    for (let seatIndex = 0; seatIndex < other.length; seatIndex += 2) {
      if (partnerOf.get(other[seatIndex]!) === other[seatIndex + 1]) count++;
    }
    return count;
  });
}

const getRepeatCost = (distance: number): number =>
  Math.floor(ADJACENT_REPEAT_COST / (distance * distance));

function getExchangeDelta(rounds: OrderedRound[], first: number, second: number): number {
  const firstCounts = rounds[first]!.sharedTeamCounts;
  const secondCounts = rounds[second]!.sharedTeamCounts;
  let delta = 0;
  for (let index = 0; index < rounds.length; index++) {
    if (index === first || index === second) continue;
    const { initialIndex } = rounds[index]!;
    const countDelta = secondCounts[initialIndex]! - firstCounts[initialIndex]!;
    delta += countDelta * (getRepeatCost(index - first) - getRepeatCost(index - second));
  }
  return delta;
}
