import {
  newMatchLog,
  replayMatch,
  SCORING_PRESETS,
  SIDE_LETTERS,
  withNextGame,
  withRally,
  type MatchLog,
} from '@hanekumi/shared';
import { z } from 'zod';
import { parseSide, type Comparison } from './comparison';

const sidesSchema = z.string().regex(/^[AB]+$/);
const gameSchema = z.object({
  score: z.tuple([z.int(), z.int()]),
  rallies: sidesSchema,
  firstHitter: sidesSchema,
  /** The zero-based indices of the rallies whose `firstHitter` is known to be mislabelled. */
  serverMismatchAt: z.array(z.int()),
});

/** A real singles match to 21 points. docs/court-tools.md describes this format. */
export const observedMatchSchema = z.object({
  /** False if some games of the match are missing. */
  complete: z.boolean(),
  games: z.tuple([gameSchema], gameSchema),
});

function startMatch({ firstHitter }: z.infer<typeof gameSchema>): MatchLog {
  const log = newMatchLog(SCORING_PRESETS['3x21'], false);
  return { ...log, firstServingSide: parseSide(firstHitter) };
}

export function* compareObservedMatch(
  match: z.infer<typeof observedMatchSchema>,
): Generator<Comparison> {
  let log = startMatch(match.games[0]);

  for (const [gameIndex, game] of match.games.entries()) {
    const location = `game ${gameIndex + 1}`;
    if (gameIndex > 0) log = match.complete ? withNextGame(log) : startMatch(game);

    for (const [index, winner] of [...game.rallies].entries()) {
      const { gameOver, serve } = replayMatch(log);
      if (!game.serverMismatchAt.includes(index)) {
        yield {
          location: `${location}, server of rally ${index + 1}`,
          expected: game.firstHitter[index],
          actual: gameOver ? 'game over' : SIDE_LETTERS[serve.side],
        };
      }
      log = withRally(log, parseSide(winner));
    }

    const { score, phase } = replayMatch(log);
    const endsMatch = match.complete && gameIndex === match.games.length - 1;
    yield {
      location: `${location}, end`,
      expected: `${game.score.join('-')} ${endsMatch ? 'matchOver' : 'betweenGames'}`,
      actual: `${score.join('-')} ${phase}`,
    };
  }
}
