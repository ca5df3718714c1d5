import type { GameLog, MatchLog } from './matchLog';
import { addPoint, gameWinner, theOther, type GameScore, type ScoreSide } from './scoreChecks';
import { gamesToWin, intervalScore, type ScoringRule } from './scoringRule';

/** The first or second player of a side. Singles uses only 0. */
export type PartnerIndex = 0 | 1;
export type ServiceCourt = 'right' | 'left';
/** What a side wins if it takes the next rally. */
export type RallyStake = 'game' | 'match' | null;

export interface NextServe {
  side: ScoreSide;
  court: ServiceCourt;
  server: PartnerIndex;
  receiver: PartnerIndex;
}

export interface MatchState {
  phase: 'playing' | 'interval' | 'betweenGames' | 'matchOver';
  /** True between games and after the match. */
  gameOver: boolean;
  score: GameScore;
  /** Includes the current game once it is over. */
  finishedGames: GameScore[];
  gamesWon: GameScore;
  /** Once a game is over, `serve.side` is its winner. */
  serve: NextServe;
  /** The last rally passed the service to the other side. */
  serviceOver: boolean;
  /** The side on the umpire's left. */
  leftSide: ScoreSide;
  /** The players change ends before the next rally. */
  changeEnds: boolean;
  stakes: readonly [RallyStake, RallyStake];
}

interface GameState {
  score: GameScore;
  servingSide: ScoreSide;
  serviceOver: boolean;
  inRightCourt: [PartnerIndex, PartnerIndex];
}

function replayGame(game: GameLog, firstServingSide: ScoreSide): GameState {
  const state: GameState = {
    score: [0, 0],
    servingSide: firstServingSide,
    serviceOver: false,
    inRightCourt: [...game.openers],
  };
  for (const winner of game.rallies) {
    state.score = addPoint(state.score, winner);
    state.serviceOver = winner !== state.servingSide;
    state.servingSide = winner;
    // Partners trade courts only when they score on their own service.
    if (!state.serviceOver) state.inRightCourt[winner] = theOther(state.inRightCourt[winner]);
  }
  return state;
}

function nextServe({ score, servingSide, inRightCourt }: GameState, doubles: boolean): NextServe {
  const court = score[servingSide] % 2 === 0 ? 'right' : 'left';
  const standingThere = (side: ScoreSide): PartnerIndex => {
    if (!doubles) return 0;
    return court === 'right' ? inRightCourt[side] : theOther(inRightCourt[side]);
  };
  return {
    side: servingSide,
    court,
    server: standingThere(servingSide),
    receiver: standingThere(theOther(servingSide)),
  };
}

function hasJustReachedInterval({ score, servingSide }: GameState, rule: ScoringRule): boolean {
  const points = intervalScore(rule);
  return score[servingSide] === points && score[theOther(servingSide)] < points;
}

export function replayMatch(log: MatchLog): MatchState {
  const { rule, earlierGames } = log;
  // A game's last rally goes to its winner, who serves first in the next.
  const game = replayGame(log.game, earlierGames.at(-1)?.rallies.at(-1) ?? log.firstServingSide);
  const isOver = gameWinner(game.score, rule) !== null;

  const finishedGames = earlierGames.map((earlier) => replayGame(earlier, 0).score);
  if (isOver) finishedGames.push(game.score);
  const wonByA = finishedGames.filter(([a, b]) => a > b).length;
  const gamesWon: GameScore = [wonByA, finishedGames.length - wonByA];

  let phase: MatchState['phase'] = 'playing';
  if (isOver) phase = gamesWon.includes(gamesToWin(rule)) ? 'matchOver' : 'betweenGames';
  else if (hasJustReachedInterval(game, rule)) phase = 'interval';

  const isDecider = earlierGames.length === rule.bestOf - 1;
  const changedMidGame = isDecider && Math.max(...game.score) >= intervalScore(rule);
  const endChanges = earlierGames.length + Number(changedMidGame);

  const stakeOf = (side: ScoreSide): RallyStake => {
    if (isOver || gameWinner(addPoint(game.score, side), rule) === null) return null;
    return gamesWon[side] + 1 === gamesToWin(rule) ? 'match' : 'game';
  };

  return {
    phase,
    gameOver: isOver,
    score: game.score,
    finishedGames,
    gamesWon,
    serve: nextServe(game, log.doubles),
    serviceOver: game.serviceOver && !isOver,
    leftSide: endChanges % 2 === 0 ? log.firstLeftSide : theOther(log.firstLeftSide),
    changeEnds: phase === 'betweenGames' || (phase === 'interval' && isDecider),
    stakes: [stakeOf(0), stakeOf(1)],
  };
}
