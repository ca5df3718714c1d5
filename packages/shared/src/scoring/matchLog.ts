import { z } from 'zod';
import { theOther, type ScoreSide } from './scoreChecks';
import { scoringRuleSchema, type ScoringRule } from './scoringRule';

const zeroOrOne = z.literal([0, 1]);

const gameLogSchema = z.object({
  /** For each side, which partner stands in the right service court at love all. */
  openers: z.tuple([zeroOrOne, zeroOrOne]),
  /** The side that won each rally. */
  rallies: z.array(zeroOrOne),
});

/** All that an umpire decides or observes. Everything else follows by `replayMatch`. */
export const matchLogSchema = z.object({
  rule: scoringRuleSchema,
  doubles: z.boolean(),
  firstServingSide: zeroOrOne,
  /** The side that starts on the umpire's left. */
  firstLeftSide: zeroOrOne,
  earlierGames: z.array(gameLogSchema),
  game: gameLogSchema,
});

export type GameLog = z.infer<typeof gameLogSchema>;
export type MatchLog = z.infer<typeof matchLogSchema>;

const LOVE_ALL: GameLog = { openers: [0, 0], rallies: [] };

export function newMatchLog(rule: ScoringRule, doubles: boolean): MatchLog {
  return { rule, doubles, firstServingSide: 0, firstLeftSide: 0, earlierGames: [], game: LOVE_ALL };
}

export function hasMatchBegun(log: MatchLog): boolean {
  return log.earlierGames.length > 0 || log.game.rallies.length > 0;
}

/** Whether the rallies so far can be kept under `rule`: no game may have ended on the way. */
export function canAdoptRule({ earlierGames, game }: MatchLog, rule: ScoringRule): boolean {
  const wonByB = game.rallies.filter((winner) => winner === 1).length;
  return earlierGames.length === 0 && Math.max(wonByB, game.rallies.length - wonByB) < rule.points;
}

export function withRally(log: MatchLog, winner: ScoreSide): MatchLog {
  return { ...log, game: { ...log.game, rallies: [...log.game.rallies, winner] } };
}

export function withNextGame(log: MatchLog): MatchLog {
  return { ...log, earlierGames: [...log.earlierGames, log.game], game: LOVE_ALL };
}

/** Exchanges a side's two players for the whole of the current game. */
export function withPartnersSwapped(log: MatchLog, side: ScoreSide): MatchLog {
  const openers: GameLog['openers'] = [...log.game.openers];
  openers[side] = theOther(openers[side]);
  return { ...log, game: { ...log.game, openers } };
}

/** Takes back the last rally or, at love all, returns to the end of the game before. */
export function withLastStepUndone(log: MatchLog): MatchLog {
  if (log.game.rallies.length > 0) {
    return { ...log, game: { ...log.game, rallies: log.game.rallies.slice(0, -1) } };
  }
  const game = log.earlierGames.at(-1);
  return game ? { ...log, earlierGames: log.earlierGames.slice(0, -1), game } : log;
}
