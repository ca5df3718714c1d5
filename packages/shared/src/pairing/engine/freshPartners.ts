import type { PairingTeam } from '../types';
import { lineupsOf, type Board, type Lineup } from './board';
import { rearrangeRound } from './moves';
import type { Player } from './players';
import { exponential, type Random } from './random';
import { recast } from './recast';
import { replaceRounds } from './seating';

const STEP_BUDGET = { perGame: 50_000, most: 600_000 };
const TEMPERATURE = 0.3;

/** By player indexes, 1 for two who were partners at a recent practice. */
type Familiarity = number[][];

/**
 * Without raising the cost, parts players who were partners at recent practices. The `free` have
 * no wishes or earlier games tonight, so each could play the schedule of anyone like them.
 */
export function preferFreshPartners(
  board: Board,
  recentTeams: PairingTeam[],
  free: Set<Player>,
  random: Random,
): void {
  const familiarity = tabulate(board.players, recentTeams);
  const lineups = recast(
    searchEquallyCheap(board, familiarity, random),
    board.players,
    (a, b) => a.level === b.level && a.gender === b.gender && free.has(a) && free.has(b),
    (a, b, c, d) => familiarity[a.index]![b.index]! + familiarity[c.index]![d.index]!,
  );
  replaceRounds(board, lineups);
}

/** Searches on with familiar teams as a cost, and keeps only what is no dearer without them. */
function searchEquallyCheap(board: Board, familiarity: Familiarity, random: Random): Lineup[] {
  let best = {
    lineups: lineupsOf(board),
    cost: board.cost,
    familiar: countFamiliar(board, familiarity),
  };
  replaceRounds(board, []);
  for (const player of board.players) {
    familiarity[player.index]!.forEach((extra, other) => (player.partnerCost[other]! += extra));
  }
  replaceRounds(board, best.lineups);

  const games = best.lineups.flat().length / 4;
  const budget = Math.min(games * STEP_BUDGET.perGame, STEP_BUDGET.most);
  for (let spent = 0; spent < budget && best.familiar > 0;) {
    for (const round of board.rounds) {
      spent += rearrangeRound(board, round, (TEMPERATURE * exponential(random)) | 0);
    }
    if (board.cost >= best.cost + best.familiar) continue;
    const familiar = countFamiliar(board, familiarity);
    const cost = board.cost - familiar;
    if (cost <= best.cost) best = { lineups: lineupsOf(board), cost, familiar };
  }
  return best.lineups;
}

function countFamiliar(board: Board, familiarity: Familiarity): number {
  let count = 0;
  for (const round of board.rounds) {
    for (const { a, c } of round.courts) {
      count += familiarity[a.player.index]![a.partnerIndex]!;
      count += familiarity[c.player.index]![c.partnerIndex]!;
    }
  }
  return count;
}

function tabulate(players: Player[], teams: PairingTeam[]): Familiarity {
  const byId = new Map(players.map((player) => [player.id, player]));
  const table = players.map(() => players.map(() => 0));
  for (const team of teams) {
    const a = byId.get(team[0]);
    const b = byId.get(team[1]);
    if (a && b && a.mate !== b) table[a.index]![b.index] = table[b.index]![a.index] = 1;
  }
  return table;
}
