import { SCORING_PRESETS } from '../scoring';
import { readScoreReport, type ScoreReport } from './drawScore';

const read = (games: string, outcome: ScoreReport['outcome'] = 'played') =>
  readScoreReport({ outcome, games, winner: 0 }, SCORING_PRESETS['3x15']);

test.each(['11-15 20-21', '11 15 20 21', ' 11 - 15, 20:21 ', '１１ー１５、２０－２１'])(
  'reads "%s"',
  (typed) => {
    const games = [
      [11, 15],
      [20, 21],
    ];
    expect(read(typed)).toEqual({ score: { outcome: 'played', winner: 1, games } });
  },
);

test.each([
  ['15-9 15', 'played', 'unreadableScore'],
  ['15-9 won', 'played', 'unreadableScore'],
  ['21-15 21-15', 'played', 'impossibleGame'],
  ['15-14 15-9', 'played', 'unfinishedGame'],
  ['15-9 15-9 15-9', 'played', 'gameAfterMatch'],
  ['15-9 9-15', 'played', 'unfinishedMatch'],
  ['15-9 15-9', 'retired', 'retiredAfterEnd'],
  ['15-0', 'walkover', 'scoreWithoutPlay'],
] as const)('refuses "%s" as %s: %s', (typed, outcome, problem) => {
  expect(read(typed, outcome)).toEqual({ problem });
});
