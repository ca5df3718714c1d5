import { readFileSync } from 'node:fs';
import {
  calledStake,
  newMatchLog,
  replayMatch,
  SCORING_PRESETS,
  SIDE_LETTERS,
  theOther,
  withNextGame,
  withPartnersSwapped,
  withRally,
  type MatchLog,
  type MatchState,
  type ScoreSide,
} from '@hanekumi/shared';
import { z } from 'zod';

// docs/court-tools.md describes this format.
const player = z.enum(['A1', 'A2', 'B1', 'B2']);
const gameSchema = z.object({
  server: player,
  receiver: player,
  endA: z.enum(['l', 'r']),
  rallies: z.string().regex(/^[AB]+$/),
  after: z.string(),
  score: z.tuple([z.int(), z.int()]),
});
const matchSchema = z.object({
  counting: z.enum(['3x21', '3x15']),
  doubles: z.boolean(),
  winner: z.enum(SIDE_LETTERS),
  games: z.tuple([gameSchema], gameSchema),
});
const fileSchema = z.object({ matches: z.array(matchSchema).min(1) });

interface Comparison {
  place: string;
  expected: string | undefined;
  actual: string;
}

const MISMATCHES_SHOWN = 20;
const STAKE_LETTERS = { game: 'G', match: 'M' };

const sideOf = (label: string): ScoreSide => (label.startsWith('A') ? 0 : 1);

function positions({ gameOver, serve, leftSide }: MatchState): string {
  const endA = leftSide === 0 ? 'l' : 'r';
  if (gameOver) return `- - - ${endA}`;
  const server = `${SIDE_LETTERS[serve.side]}${serve.server + 1}`;
  const receiver = `${SIDE_LETTERS[theOther(serve.side)]}${serve.receiver + 1}`;
  return `${server} ${receiver} ${serve.court === 'right' ? 'R' : 'L'} ${endA}`;
}

function record(log: MatchLog): string {
  const state = replayMatch(log);
  const called = calledStake(state, log.rule);
  const flags = [
    state.serviceOver && 'o',
    state.phase === 'interval' && (state.changeEnds ? 'ic' : 'i'),
    called && STAKE_LETTERS[called].toLowerCase(),
    state.phase === 'betweenGames' && 'G',
    state.phase === 'matchOver' && 'M',
  ].filter(Boolean);
  const next = state.stakes.map((stake) => (stake ? STAKE_LETTERS[stake] : '-')).join('');
  return `${state.score.join('-')} ${positions(state)} ${flags.join('') || '-'} ${next}`;
}

function* compareMatch(match: z.infer<typeof matchSchema>, name: string): Generator<Comparison> {
  let log: MatchLog = {
    ...newMatchLog(SCORING_PRESETS[match.counting], match.doubles),
    firstServingSide: sideOf(match.games[0].server),
    firstLeftSide: match.games[0].endA === 'l' ? 0 : 1,
  };

  for (const [gameIndex, game] of match.games.entries()) {
    const place = `${name}, game ${gameIndex + 1}`;
    if (gameIndex > 0) log = withNextGame(log);
    for (const opener of [game.server, game.receiver]) {
      if (opener.endsWith('2')) log = withPartnersSwapped(log, sideOf(opener));
    }
    yield {
      place: `${place}, start`,
      expected: `${game.server} ${game.receiver} R ${game.endA}`,
      actual: positions(replayMatch(log)),
    };

    const records = game.after.split('|');
    for (const [index, winner] of [...game.rallies].entries()) {
      log = withRally(log, sideOf(winner));
      yield {
        place: `${place}, rally ${index + 1}`,
        expected: records[index],
        actual: record(log),
      };
    }
    yield {
      place: `${place}, end`,
      expected: `${game.score.join('-')} after ${records.length} rallies`,
      actual: `${replayMatch(log).score.join('-')} after ${game.rallies.length} rallies`,
    };
  }

  const { phase, serve } = replayMatch(log);
  const winner = phase === 'matchOver' ? SIDE_LETTERS[serve.side] : 'nobody';
  yield { place: `${name}, winner`, expected: match.winner, actual: winner };
}

function check(path: string | undefined): boolean {
  if (!path) throw new Error('Usage: npm run check:scoring -- FILE');
  const { matches } = fileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));

  const mismatches = matches.flatMap((match, index) =>
    [...compareMatch(match, `match ${index + 1}`)].filter((one) => one.actual !== one.expected),
  );
  for (const { place, expected, actual } of mismatches.slice(0, MISMATCHES_SHOWN)) {
    console.error(`${place}: expected "${expected ?? ''}", got "${actual}"`);
  }
  const rallies = matches
    .flatMap((match) => match.games)
    .reduce((sum, game) => sum + game.rallies.length, 0);
  console.log(`${matches.length} matches, ${rallies} rallies, ${mismatches.length} mismatches`);
  return mismatches.length === 0;
}

try {
  process.exitCode = check(process.argv[2]) ? 0 : 1;
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 2;
}
