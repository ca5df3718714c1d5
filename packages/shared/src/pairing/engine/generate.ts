import { pairingSetupSchema } from '../schemas';
import type { PairingContext, PairingOptions, PairingSchedule, PairingSetup } from '../types';
import { anneal } from './anneal';
import { lineupsOf, type Board, type Lineup } from './board';
import { findBestCandidate, isBetter, type Candidate } from './candidates';
import { drawRests } from './fairRests';
import { buildGreedyBoard, FIRST_STAGE_STEPS_PER_ROUND } from './firstStage';
import { preferFreshPartners } from './freshPartners';
import { createPlayers, type Player } from './players';
import { createRandom, shuffled, type Random } from './random';
import { recast } from './recast';
import { createRestUnits, hasWishes, type RestUnit } from './restUnits';
import { adoptIfCheaper } from './seating';
import { spreadRepeats } from './spreadRepeats';
import { createStepBudget } from './stepBudget';
import { rotationLength, whistLineups } from './whist';

const NEW_NIGHT: PairingContext = {
  games: [],
  restCounts: new Map(),
  spared: new Set(),
  arriving: new Set(),
};

/** The same setup and seed give the same schedule on every device. */
export async function generatePairings(
  setup: PairingSetup,
  { seed, recentTeams = [], onProgress }: PairingOptions,
  context = NEW_NIGHT,
): Promise<PairingSchedule> {
  validateSetup(setup);
  const random = createRandom(seed);
  const budget = createStepBudget(setup, onProgress);
  const baseline = runFirstStage(setup, context, random);
  budget.spent += FIRST_STAGE_STEPS_PER_ROUND * setup.rounds;
  const candidate = await findBestCandidate(setup, context, random, budget);

  const { board, plan } = candidate;
  const { players } = board;
  const canRotate =
    getUnconstrainedPlayers(plan, context).size === players.length &&
    4 * setup.courts + 1 >= players.length;
  const whist = canRotate ? whistLineups(shuffled(players, random), setup.rounds) : null;
  if (!whist || !isWhistPerfect(board)) await anneal(board, plan, random, budget);
  if (whist) {
    const balancedWhist = recast(whist, players, (a, b) => a.level !== b.level, levelGap);
    adoptIfCheaper(board, balancedWhist);
  }

  const best = isBetter(baseline, candidate) ? baseline : candidate;
  if (recentTeams.length > 0) {
    await onProgress?.(1);
    preferFreshPartners(
      best.board,
      recentTeams,
      getUnconstrainedPlayers(best.plan, context),
      random,
    );
  }
  return toSchedule(spreadRepeats(lineupsOf(best.board)));
}

/** The benchmark's baseline: one draw of fair rests, then greedy search and 200 swaps a round. */
export function firstStagePairings(setup: PairingSetup, { seed }: PairingOptions): PairingSchedule {
  validateSetup(setup);
  return toSchedule(lineupsOf(runFirstStage(setup, NEW_NIGHT, createRandom(seed)).board));
}

function runFirstStage(setup: PairingSetup, context: PairingContext, random: Random): Candidate {
  const players = createPlayers(setup, context.games);
  const plan = drawRests(createRestUnits(players, setup, context), 0, setup, random);
  return { plan, board: buildGreedyBoard(players, plan, setup, random) };
}

/** The players with no fixed partner, requested rest or earlier game. */
function getUnconstrainedPlayers(plan: RestUnit[], context: PairingContext): Set<Player> {
  const isNewNight = context.games.length + context.spared.size + context.arriving.size === 0;
  return new Set(plan.flatMap((unit) => (isNewNight && !hasWishes(unit) ? unit.players : [])));
}

function validateSetup(setup: PairingSetup): void {
  const { error } = pairingSetupSchema.safeParse(setup);
  if (error) throw new Error(error.issues[0]!.message, { cause: error });
}

function isWhistPerfect({ players, rounds }: Board): boolean {
  const { level, gender } = players[0]!;
  const allAlike = players.every((player) => player.level === level && player.gender === gender);
  return allAlike && rounds.length % rotationLength(players.length) === 0;
}

const levelGap = (a: Player, b: Player, c: Player, d: Player): number =>
  Math.abs(a.level + b.level - c.level - d.level);

const toSchedule = (lineups: Lineup[]): PairingSchedule =>
  lineups.map((lineup) =>
    Array.from({ length: lineup.length / 4 }, (_, court) => ({
      teamA: [lineup[4 * court]!.id, lineup[4 * court + 1]!.id],
      teamB: [lineup[4 * court + 2]!.id, lineup[4 * court + 3]!.id],
    })),
  );
