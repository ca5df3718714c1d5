import type { PairingContext, PairingSetup } from '../types';
import type { Player } from './players';

/** `benched` is made to rest, `excused` asked to, and `arriving` has just come and must play. */
export type Duty = 'playing' | 'benched' | 'excused' | 'arriving';

/** A single player, or a fixed pair, which plays and rests as one. */
export interface RestUnit {
  players: Player[];
  duties: Duty[];
  /** The players' total of rests before each round, and after the last. */
  restsBefore: number[];
  spared: boolean;
  mayRestTwice: boolean;
}

export const isRest = (duty: Duty | undefined): boolean => duty === 'benched' || duty === 'excused';

export const needsGame = (unit: RestUnit, round: number): boolean =>
  round === 0 ? unit.spared : !unit.mayRestTwice && isRest(unit.duties[round - 1]);

export const hasWishes = (unit: RestUnit): boolean =>
  unit.players.length > 1 || unit.duties.includes('excused');

export const playersOnCourt = (units: RestUnit[], round: number): Player[] =>
  units.flatMap((unit) => (isRest(unit.duties[round]) ? [] : unit.players));

export function createRestUnits(
  players: Player[],
  { rounds, rests = [], mayRestTwice = false }: PairingSetup,
  { restCounts, spared, arriving }: PairingContext,
): RestUnit[] {
  return players
    .filter(({ mate, index }) => !mate || index < mate.index)
    .map((first) => {
      const members = first.mate ? [first, first.mate] : [first];
      const ids = members.map((player) => player.id);
      const duties = Array.from({ length: rounds }, (): Duty => 'playing');
      if (ids.some((id) => arriving.has(id))) duties[0] = 'arriving';
      for (const { participantId, round } of rests) {
        if (round < rounds && ids.includes(participantId)) duties[round] = 'excused';
      }
      return {
        players: members,
        duties,
        restsBefore: [ids.reduce((total, id) => total + (restCounts.get(id) ?? 0), 0)],
        spared: ids.some((id) => spared.has(id)),
        mayRestTwice,
      };
    });
}

/** Being made to rest after a rest is far worse than resting just before one that was asked for. */
export const STREAK_COST = { imposed: 1_000_000, beforeRequest: 10 };

/** Counts the unrequested rests that directly follow a rest. */
export function countConsecutiveRests(units: RestUnit[]): number {
  return units.flatMap((unit) =>
    unit.duties
      .filter((duty, round) => duty === 'benched' && needsGame(unit, round))
      .flatMap(() => unit.players),
  ).length;
}

/** The `STREAK_COST` of the unit's unrequested rests from `firstRound` to `lastRound`. */
export function getStreakCost(unit: RestUnit, firstRound: number, lastRound: number): number {
  const { duties } = unit;
  let cost = 0;
  for (let round = firstRound; round <= lastRound && round < duties.length; round++) {
    if (duties[round] !== 'benched') continue;
    if (needsGame(unit, round)) cost += STREAK_COST.imposed;
    if (duties[round + 1] === 'excused') cost += STREAK_COST.beforeRequest;
  }
  return cost * unit.players.length;
}

/** The part of two units' streak cost that `tradeRests` with the same arguments can change. */
export function getTradeStreakCost(
  first: RestUnit,
  second: RestUnit,
  firstRound: number,
  lastRound: number,
): number {
  return (
    getStreakCost(first, firstRound, lastRound + 1) +
    getStreakCost(second, firstRound, lastRound + 1)
  );
}

/**
 * Two units with equal rests can trade turns without harming fairness: `playing` takes the rest of
 * `benched` in `round`, and `benched` takes the next rest of `playing`. Returns the round of that
 * next rest, the number of rounds if there is none, or -1 if they cannot trade.
 */
export function findTrade(benched: RestUnit, playing: RestUnit, round: number): number {
  if (
    playing.restsBefore[round] !== benched.restsBefore[round] ||
    playing.duties[round] !== 'playing' ||
    playing.players.length !== benched.players.length
  ) {
    return -1;
  }
  const rounds = benched.duties.length;
  for (let later = round + 1; later < rounds; later++) {
    const duty = playing.duties[later];
    if (benched.duties[later] !== 'playing' || duty === 'excused') return -1;
    if (duty === 'benched') return later;
  }
  return rounds;
}

/** Exchanges the units' duties from `firstRound` to `lastRound`. A second call reverts it. */
export function tradeRests(
  first: RestUnit,
  second: RestUnit,
  firstRound: number,
  lastRound: number,
): void {
  for (let round = firstRound; round <= lastRound && round < first.duties.length; round++) {
    const duty = first.duties[round]!;
    first.duties[round] = second.duties[round]!;
    second.duties[round] = duty;
    const restCount = first.restsBefore[round + 1]!;
    first.restsBefore[round + 1] = second.restsBefore[round + 1]!;
    second.restsBefore[round + 1] = restCount;
  }
}
