import type { Board, Lineup } from './board';
import { BOTH_GENDERS, type Player } from './players';
import { shuffled, type Random } from './random';
import { attemptSwap, seatLineup } from './seating';

const SWAPS = 200;
const MAX_LINEUP_ATTEMPTS = 16;

type Team = [Player, Player];

/** Adds a round made by greedy search and 200 random swaps, given the rounds before it. */
export function addGreedyRound(
  board: Board,
  players: Player[],
  minBreachCount: number,
  random: Random,
): void {
  const round = seatLineup(board, chooseLineup(board, players, minBreachCount, random));
  board.rounds.push(round);
  const { seats } = round;
  for (let swap = 0; swap < SWAPS && seats.length > 0; swap++) {
    const from = random(seats.length);
    const to = random(seats.length);
    const movesFixedPair = seats[from]!.player.mate ?? seats[to]!.player.mate;
    if (movesFixedPair) attemptSwap(board, round, from & ~1, to & ~1, 2, 0);
    else attemptSwap(board, round, from, to, 1, 0);
  }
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

function greedyLineup({ mixed, breachCost }: Board, players: Player[]): Lineup {
  const mingling = (genders: number): number =>
    !mixed && genders === BOTH_GENDERS ? breachCost : 0;
  const teamCost = (a: Player, b: Player): number =>
    a.partnerCost[b.index]! +
    (mixed && a.gender & b.gender ? breachCost : mingling(a.gender | b.gender));
  const gameCost = ([a, b]: Team, [c, d]: Team): number =>
    a.opponentCost[c.index]! +
    a.opponentCost[d.index]! +
    b.opponentCost[c.index]! +
    b.opponentCost[d.index]! +
    Math.abs(a.level + b.level - c.level - d.level) +
    mingling(a.gender | b.gender | c.gender | d.gender);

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
