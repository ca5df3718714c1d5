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
} from '@hanekumi/shared';
import { z } from 'zod';
import { parseSide, type Comparison } from './comparison';

const playerSchema = z.enum(['A1', 'A2', 'B1', 'B2']);
const gameSchema = z.object({
  server: playerSchema,
  receiver: playerSchema,
  endA: z.enum(['l', 'r']),
  rallies: z.string().regex(/^[AB]+$/),
  after: z.string(),
  score: z.tuple([z.int(), z.int()]),
});

/** A match with the expected state after each rally. docs/court-tools.md describes this format. */
export const referenceMatchSchema = z.object({
  counting: z.enum(['3x21', '3x15']),
  doubles: z.boolean(),
  winner: z.enum(SIDE_LETTERS),
  games: z.tuple([gameSchema], gameSchema),
});

const STAKE_LETTERS = { game: 'G', match: 'M' };

function formatPositions({ gameOver, serve, leftSide }: MatchState): string {
  const endA = leftSide === 0 ? 'l' : 'r';
  if (gameOver) return `- - - ${endA}`;
  const server = `${SIDE_LETTERS[serve.side]}${serve.server + 1}`;
  const receiver = `${SIDE_LETTERS[theOther(serve.side)]}${serve.receiver + 1}`;
  return `${server} ${receiver} ${serve.court === 'right' ? 'R' : 'L'} ${endA}`;
}

function formatState(log: MatchLog): string {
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
  return `${state.score.join('-')} ${formatPositions(state)} ${flags.join('') || '-'} ${next}`;
}

export function* compareReferenceMatch(
  match: z.infer<typeof referenceMatchSchema>,
): Generator<Comparison> {
  let log: MatchLog = {
    ...newMatchLog(SCORING_PRESETS[match.counting], match.doubles),
    firstServingSide: parseSide(match.games[0].server),
    firstLeftSide: match.games[0].endA === 'l' ? 0 : 1,
  };

  for (const [gameIndex, game] of match.games.entries()) {
    const location = `game ${gameIndex + 1}`;
    if (gameIndex > 0) log = withNextGame(log);
    for (const opener of [game.server, game.receiver]) {
      if (opener.endsWith('2')) log = withPartnersSwapped(log, parseSide(opener));
    }
    yield {
      location: `${location}, start`,
      expected: `${game.server} ${game.receiver} R ${game.endA}`,
      actual: formatPositions(replayMatch(log)),
    };

    const expectedStates = game.after.split('|');
    for (const [index, winner] of [...game.rallies].entries()) {
      log = withRally(log, parseSide(winner));
      yield {
        location: `${location}, rally ${index + 1}`,
        expected: expectedStates[index],
        actual: formatState(log),
      };
    }
    yield {
      location: `${location}, end`,
      expected: `${game.score.join('-')} after ${expectedStates.length} rallies`,
      actual: `${replayMatch(log).score.join('-')} after ${game.rallies.length} rallies`,
    };
  }

  const { phase, serve } = replayMatch(log);
  const winner = phase === 'matchOver' ? SIDE_LETTERS[serve.side] : 'nobody';
  yield { location: 'winner', expected: match.winner, actual: winner };
}
