import { gamesToWin, type ScoringRule } from './scoringRule';

/** Side A is 0 and side B is 1, so a side indexes a score. */
export type ScoreSide = 0 | 1;
export type GameScore = readonly [number, number];

export type MatchScoreProblem = 'impossibleGame' | 'unfinishedGame' | 'gameAfterMatch';

export type MatchScoreCheck =
  | { status: 'running'; gamesWon: GameScore }
  | { status: 'finished'; gamesWon: GameScore; winner: ScoreSide }
  | { status: 'invalid'; problem: MatchScoreProblem; gameIndex: number };

/** The opposing side, or the partner. */
export function theOther(one: 0 | 1): 0 | 1 {
  return one === 0 ? 1 : 0;
}

export function addPoint([a, b]: GameScore, side: ScoreSide): GameScore {
  return side === 0 ? [a + 1, b] : [a, b + 1];
}

/** The side that has won the game, or null while it runs. */
export function gameWinner([a, b]: GameScore, rule: ScoringRule): ScoreSide | null {
  const leading = Math.max(a, b);
  const lead = Math.abs(a - b);
  const won = (leading >= rule.points && lead >= 2) || (leading >= rule.cap && lead >= 1);
  if (!won) return null;
  return a > b ? 0 : 1;
}

/** Whether play can reach this score. It cannot if the game was over a rally earlier. */
export function isPossibleGameScore(score: GameScore, rule: ScoringRule): boolean {
  if (!score.every((points) => Number.isInteger(points) && points >= 0)) return false;
  const leading = Math.max(...score);
  const trailing = Math.min(...score);
  return leading <= rule.cap && gameWinner([leading - 1, trailing], rule) === null;
}

/** Checks a match's games in playing order. Only the last may still be running. */
export function checkMatchScore(games: readonly GameScore[], rule: ScoringRule): MatchScoreCheck {
  let gamesWon: GameScore = [0, 0];
  let winner: ScoreSide | null = null;

  for (const [gameIndex, score] of games.entries()) {
    if (winner !== null) return { status: 'invalid', problem: 'gameAfterMatch', gameIndex };
    if (!isPossibleGameScore(score, rule)) {
      return { status: 'invalid', problem: 'impossibleGame', gameIndex };
    }
    const side = gameWinner(score, rule);
    if (side !== null) {
      gamesWon = addPoint(gamesWon, side);
      if (gamesWon[side] === gamesToWin(rule)) winner = side;
    } else if (gameIndex < games.length - 1) {
      return { status: 'invalid', problem: 'unfinishedGame', gameIndex };
    }
  }

  return winner === null
    ? { status: 'running', gamesWon }
    : { status: 'finished', gamesWon, winner };
}
