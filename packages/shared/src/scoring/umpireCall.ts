import type { Language } from '../api/fields';
import { CALL_WORDS, type CallWords } from './callWords';
import type { MatchLog } from './matchLog';
import { replayMatch, type MatchState, type RallyStake } from './replayMatch';
import { theOther, type GameScore, type ScoreSide } from './scoreChecks';
import type { ScoringRule } from './scoringRule';

/** Each side's players. A name that was not entered is empty. */
export type PlayerNames = readonly [readonly [string, string], readonly [string, string]];

export const SIDE_LETTERS = ['A', 'B'] as const;
export const BREAK_SECONDS = { interval: 60, betweenGames: 120 } as const;
export const BREAK_WARNING_SECONDS = 20;

interface CallContext {
  names: PlayerNames;
  language: Language;
  /** What remains of the current break; 0 once it has run out or the players are back. */
  breakSecondsLeft: number;
}

export function enteredNames(names: PlayerNames, side: ScoreSide, doubles: boolean): string[] {
  return names[side]
    .slice(0, doubles ? 2 : 1)
    .map((name) => name.trim())
    .filter(Boolean);
}

export function hasNamedPlayer(names: PlayerNames, doubles: boolean): boolean {
  return enteredNames(names, 0, doubles).length + enteredNames(names, 1, doubles).length > 0;
}

/** The names of one side, with a label such as `A2` for a name that was not entered. */
export function getPlayerLabels(names: PlayerNames, side: ScoreSide): [string, string] {
  const [first, second] = names[side];
  return [first.trim() || `${SIDE_LETTERS[side]}1`, second.trim() || `${SIDE_LETTERS[side]}2`];
}

/**
 * Narrower than the stakes: an umpire names game point only as the serving side comes within one
 * point of the target or of the cap, not at every lead during setting.
 */
export function calledStake({ score, serve, stakes }: MatchState, rule: ScoringRule): RallyStake {
  const next = score[serve.side] + 1;
  return next === rule.points || next === rule.cap ? stakes[serve.side] : null;
}

function scoreWords(
  words: CallWords,
  score: GameScore,
  first: ScoreSide,
  stake: RallyStake = null,
): string {
  const [own, opposing] = [score[first], score[theOther(first)]];
  const second = own === opposing ? words.all : words.number(opposing);
  if (stake) return `${words.number(own)} ${words.stake[stake]} ${second}`;
  return words.number(own) + (own === opposing ? ' ' : words.dash) + second;
}

/** A call is a list of sentences, each a list of phrases. */
type Sentences = string[][];

function introduction(
  log: MatchLog,
  state: MatchState,
  names: PlayerNames,
  words: CallWords,
): Sentences {
  const { leftSide, serve } = state;
  const left = enteredNames(names, leftSide, log.doubles);
  const right = enteredNames(names, theOther(leftSide), log.doubles);
  if (left.length + right.length < (log.doubles ? 4 : 2)) return [];

  const service = [names[serve.side][serve.server], words.toServe];
  if (log.doubles) service.push(words.to, names[theOther(serve.side)][serve.receiver]);
  return [
    [words.onMyRight, right.join(words.and)],
    [words.onMyLeft, left.join(words.and)],
    [service.join(' ')],
  ];
}

function result(log: MatchLog, state: MatchState, names: PlayerNames, words: CallWords): Sentences {
  const { side } = state.serve;
  const winners = enteredNames(names, side, log.doubles).join(words.and) || SIDE_LETTERS[side];
  const wonBy = (prize: string, games: GameScore[]): string[] => [
    `${prize} ${words.wonBy} ${winners}`,
    ...games.map((score) => scoreWords(words, score, side)),
  ];

  if (state.phase === 'matchOver') return [[words.game], wonBy(words.match, state.finishedGames)];
  if (log.earlierGames.length === 0) return [[words.game], wonBy(words.firstGame, [state.score])];
  return [[words.game], wonBy(words.secondGame, [state.score]), [words.oneGameAll]];
}

function sentences(
  log: MatchLog,
  { names, breakSecondsLeft }: CallContext,
  words: CallWords,
): Sentences {
  const state = replayMatch(log);
  const { phase } = state;
  const score = scoreWords(words, state.score, state.serve.side, calledStake(state, log.rule));

  if (phase in BREAK_SECONDS && breakSecondsLeft > 0 && breakSecondsLeft <= BREAK_WARNING_SECONDS) {
    return [[words.twentySeconds, words.twentySeconds]];
  }
  if (state.gameOver) return result(log, state, names, words);
  if (phase === 'interval' && breakSecondsLeft === 0) return [[score, words.play]];

  if (log.game.rallies.length === 0) {
    const played = log.earlierGames.length;
    if (played === 0) return [...introduction(log, state, names, words), [score, words.play]];
    return [[played === 1 ? words.secondGame : words.finalGame, score, words.play]];
  }

  const phrases = state.serviceOver ? [words.serviceOver, score] : [score];
  if (phase === 'interval') phrases.push(words.interval);
  if (state.changeEnds) phrases.push(words.changeEnds);
  return [phrases];
}

/** What the umpire says now. */
export function umpireCall(log: MatchLog, context: CallContext): string {
  const words = CALL_WORDS[context.language];
  return sentences(log, context, words)
    .map((phrases) => phrases.join(words.comma))
    .map((sentence) => sentence.charAt(0).toUpperCase() + sentence.slice(1))
    .join(words.fullStop);
}
