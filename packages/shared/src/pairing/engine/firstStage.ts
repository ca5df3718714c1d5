import type { PairingSetup } from '../types';
import { createBoard, type Board, type Lineup } from './board';
import { countGenders, getMinBreachCount } from './genderCounts';
import { BOTH_GENDERS, type Player } from './players';
import { priceGame } from './pricing';
import { shuffled, type Random } from './random';
import { playersOnCourt, type RestUnit } from './restUnits';
import { seatLineup } from './seating';

export const FIRST_STAGE_STEPS_PER_ROUND = 4500;
const SWAP_COUNT = 200;
const MAX_LINEUP_ATTEMPTS = 16;

type Team = [Player, Player];

/** Builds each round of `plan` by greedy search and 200 random swaps, given the rounds before it. */
export function buildGreedyBoard(
  players: Player[],
  plan: RestUnit[],
  { rounds, mode }: PairingSetup,
  random: Random,
): Board {
  const board = createBoard(players, mode);
  for (let round = 0; round < rounds; round++) {
    const minBreachCount = getMinBreachCount(countGenders(plan, round, mode), mode);
    const lineup = chooseLineup(board, playersOnCourt(plan, round), minBreachCount, random);
    if (lineup.length > 0) improveBySwaps(board, lineup, random);
    board.rounds.push(seatLineup(board, lineup));
  }
  return board;
}

function improveBySwaps(board: Board, lineup: Lineup, random: Random): void {
  const priceCourt = (seatIndex: number): number => {
    const first = seatIndex - (seatIndex % 4);
    return priceGame(
      board,
      lineup[first]!,
      lineup[first + 1]!,
      lineup[first + 2]!,
      lineup[first + 3]!,
    );
  };
  for (let swapIndex = 0; swapIndex < SWAP_COUNT; swapIndex++) {
    const from = random(lineup.length);
    const to = random(lineup.length);
    const isSameTeam = from >> 1 === to >> 1;
    if (isSameTeam) continue;
    const previousCost = priceCourt(from) + priceCourt(to);
    swapInLineup(lineup, from, to);
    if (priceCourt(from) + priceCourt(to) > previousCost) swapInLineup(lineup, from, to);
  }
}

/** Swaps two players, and their partners too if either is in a fixed pair. */
function swapInLineup(lineup: Lineup, from: number, to: number): void {
  const first = lineup[from]!;
  const second = lineup[to]!;
  lineup[from] = second;
  lineup[to] = first;
  if (!first.mate && !second.mate) return;
  const partner = lineup[from ^ 1]!;
  lineup[from ^ 1] = lineup[to ^ 1]!;
  lineup[to ^ 1] = partner;
}

/**
 * In same-gender mode a court costs the same with one or two players of the other gender, so no
 * single swap leads to fewer mixed courts. The greedy search is repeated to minimize them instead.
 */
function chooseLineup(
  board: Board,
  players: Player[],
  minBreachCount: number,
  random: Random,
): Lineup {
  let best = greedyLineup(board, shuffled(players, random));
  if (board.mixed) return best;
  for (let attempt = 1; attempt < MAX_LINEUP_ATTEMPTS; attempt++) {
    if (countMixedCourts(best) <= minBreachCount) break;
    const lineup = greedyLineup(board, shuffled(players, random));
    if (countMixedCourts(lineup) < countMixedCourts(best)) best = lineup;
  }
  return best;
}

function countMixedCourts(lineup: Lineup): number {
  let count = 0;
  for (let index = 0; index < lineup.length; index += 4) {
    const genderBits = lineup
      .slice(index, index + 4)
      .reduce((bits, { gender }) => bits | gender, 0);
    if (genderBits === BOTH_GENDERS) count++;
  }
  return count;
}

function greedyLineup(board: Board, players: Player[]): Lineup {
  const teamCost = (a: Player, b: Player): number => {
    const isBreach = board.mixed ? a.gender & b.gender : (a.gender | b.gender) === BOTH_GENDERS;
    return a.partnerCost[b.index]! + (isBreach ? board.breachCost : 0);
  };
  const gameCost = (first: Team, second: Team): number =>
    priceGame(board, first[0], first[1], second[0], second[1]);

  const fixedTeams = players.flatMap((player): Team[] =>
    player.mate && player.index < player.mate.index ? [[player, player.mate]] : [],
  );
  const singles = players.filter((player) => !player.mate);
  return matchCheapest([...fixedTeams, ...matchCheapest(singles, teamCost)], gameCost).flat(2);
}

/** Gives each item in turn the cheapest of those left. */
function matchCheapest<T>(items: T[], costOf: (a: T, b: T) => number): [T, T][] {
  const waiting = [...items];
  const matches: [T, T][] = [];
  while (waiting.length > 0) {
    const first = waiting.shift()!;
    const costs = waiting.map((other) => costOf(first, other));
    matches.push([first, waiting.splice(costs.indexOf(Math.min(...costs)), 1)[0]!]);
  }
  return matches;
}
