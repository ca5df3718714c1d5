import {
  checkMatchScore,
  gameWinner,
  type GameScore,
  type MatchScoreProblem,
  type ScoreSide,
  type ScoringRule,
} from '../scoring';
import type { DrawScore } from './draw';

export type ScoreReport =
  | { outcome: 'played' | 'cancelled'; games: string }
  | { outcome: 'walkover' | 'retired' | 'withdrawn'; games: string; winner: ScoreSide };

export type ScoreReportProblem =
  | MatchScoreProblem
  | 'unreadableScore'
  | 'unfinishedMatch'
  | 'retiredAfterEnd'
  | 'scoreWithoutPlay';

export function formatDrawGames(games: readonly GameScore[]): string {
  return games.map((game) => game.join('-')).join(' ');
}

/** Reads "21-15 19-21" however it is punctuated: a Japanese keyboard gives "２１ー１５、１９ー２１". */
function readGames(text: string): GameScore[] | null {
  const words = text
    .normalize('NFKC')
    .split(/[\s,、/:・ー−‐-―-]+/)
    .filter(Boolean);
  if (words.length % 2 === 1 || !words.every((word) => /^\d{1,3}$/.test(word))) return null;
  return Array.from({ length: words.length / 2 }, (_, game) => [
    Number(words[2 * game]),
    Number(words[2 * game + 1]),
  ]);
}

/** Turns what an operator typed into a score that the division's rule allows. */
export function readScoreReport(
  report: ScoreReport,
  rule: ScoringRule,
): { score: DrawScore } | { problem: ScoreReportProblem } {
  const games = readGames(report.games);
  if (!games) return { problem: 'unreadableScore' };
  const check = checkMatchScore(games, rule);
  if (check.status === 'invalid') return { problem: check.problem };

  const { outcome } = report;
  if (outcome === 'played') {
    if (check.status === 'running') return { problem: 'unfinishedMatch' };
    return { score: { outcome, winner: check.winner, games } };
  }
  if (outcome === 'retired') {
    if (check.status === 'finished') return { problem: 'retiredAfterEnd' };
    // The last game of a retirement is always the one cut short, so standings need no rule.
    if (games.every((game) => gameWinner(game, rule) !== null)) games.push([0, 0]);
    return { score: { outcome, winner: report.winner, games } };
  }
  if (games.length > 0) return { problem: 'scoreWithoutPlay' };
  const isConceded = outcome === 'walkover' || outcome === 'withdrawn';
  return { score: { outcome, winner: isConceded ? report.winner : null, games } };
}
