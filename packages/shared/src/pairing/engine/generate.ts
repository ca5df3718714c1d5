import { pairingSetupSchema } from '../schemas';
import type { PairingContext, PairingOptions, PairingSchedule, PairingSetup } from '../types';
import { anneal } from './anneal';
import { createBoard, type Board } from './board';
import { addGreedyRound } from './firstStage';
import { preferFreshPartners } from './freshPartners';
import { createPlayers, type Player } from './players';
import { createRandom, shuffled, type Random } from './random';
import { recast } from './recast';
import { countUnavoidableBreaches, planRests } from './restPlan';
import {
  countConsecutiveRests,
  createRestUnits,
  hasWishes,
  playersOnCourt,
  type RestUnit,
} from './restUnits';
import { getSearchCount } from './searchCount';
import { adoptIfCheaper } from './seating';
import { rotationLength, whistLineups } from './whist';

const NEW_NIGHT: PairingContext = {
  games: [],
  restCounts: new Map(),
  spared: new Set(),
  arriving: new Set(),
};

interface SearchResult {
  board: Board;
  /** The players with no fixed partner, requested rest or earlier game. */
  free: Set<Player>;
  consecutiveRestCount: number;
}

/** The same setup and seed give the same schedule on every device. */
export async function generatePairings(
  setup: PairingSetup,
  { seed, recentTeams = [], onProgress }: PairingOptions,
  context = NEW_NIGHT,
): Promise<PairingSchedule> {
  validateSetup(setup);
  const random = createRandom(seed);
  const searchCount = getSearchCount(setup);
  const results: SearchResult[] = [];
  for (let index = 0; index < searchCount; index++) {
    const reportProgress: PairingOptions['onProgress'] = (fraction) =>
      onProgress?.((index + fraction) / searchCount);
    results.push(await runSearch(setup, context, random, reportProgress));
  }

  const { board, free } = results.reduce((best, result) =>
    isBetter(result, best) ? result : best,
  );
  if (recentTeams.length > 0) preferFreshPartners(board, recentTeams, free, random);
  return scheduleOf(board);
}

function isBetter(result: SearchResult, other: SearchResult): boolean {
  const restDifference = result.consecutiveRestCount - other.consecutiveRestCount;
  return restDifference === 0 ? result.board.cost < other.board.cost : restDifference < 0;
}

async function runSearch(
  setup: PairingSetup,
  context: PairingContext,
  random: Random,
  onProgress: PairingOptions['onProgress'],
): Promise<SearchResult> {
  const { board, plan } = firstStage(setup, context, random);
  const { players } = board;
  const isNewNight = context.games.length + context.spared.size + context.arriving.size === 0;
  const free = new Set(
    plan.flatMap((unit) => (isNewNight && !hasWishes(unit) ? unit.players : [])),
  );

  const canRotate = free.size === players.length && 4 * setup.courts + 1 >= players.length;
  const whist = canRotate ? whistLineups(shuffled(players, random), setup.rounds) : null;
  if (!whist || !isWhistPerfect(board)) {
    await anneal(board, plan, random, { budgetShare: 1 / getSearchCount(setup), onProgress });
  }
  if (whist)
    adoptIfCheaper(
      board,
      recast(whist, players, (a, b) => a.level !== b.level, levelGap),
    );

  return { board, free, consecutiveRestCount: countConsecutiveRests(plan) };
}

/** The schedule before all rounds are improved together: the yardstick of the benchmark. */
export function firstStagePairings(setup: PairingSetup, { seed }: PairingOptions): PairingSchedule {
  validateSetup(setup);
  return scheduleOf(firstStage(setup, NEW_NIGHT, createRandom(seed)).board);
}

function validateSetup(setup: PairingSetup): void {
  const { error } = pairingSetupSchema.safeParse(setup);
  if (error) throw new Error(error.issues[0]!.message, { cause: error });
}

function firstStage(
  setup: PairingSetup,
  context: PairingContext,
  random: Random,
): { board: Board; plan: RestUnit[] } {
  const players = createPlayers(setup, context.games);
  const board = createBoard(players, setup.mode);
  const plan = planRests(createRestUnits(players, setup, context), setup, random);
  for (let round = 0; round < setup.rounds; round++) {
    const minBreachCount = countUnavoidableBreaches(plan, round, setup);
    addGreedyRound(board, playersOnCourt(plan, round), minBreachCount, random);
  }
  return { board, plan };
}

function isWhistPerfect({ players, rounds }: Board): boolean {
  const { level, gender } = players[0]!;
  const allAlike = players.every((player) => player.level === level && player.gender === gender);
  return allAlike && rounds.length % rotationLength(players.length) === 0;
}

const levelGap = (a: Player, b: Player, c: Player, d: Player): number =>
  Math.abs(a.level + b.level - c.level - d.level);

const scheduleOf = (board: Board): PairingSchedule =>
  board.rounds.map(({ courts }) =>
    courts.map(({ a, b, c, d }) => ({
      teamA: [a.player.id, b.player.id],
      teamB: [c.player.id, d.player.id],
    })),
  );
