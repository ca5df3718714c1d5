import { DEFAULT_SCORING_RULE } from '../scoring';
import {
  applyDrawChange,
  createDraw,
  entrantsOfMatch,
  leagueStandings,
  readScoreReport,
  type Draw,
  type ScoreReport,
} from '.';

/** Each result reads "winner loser", with the winner's points first. */
function league(names: string, results: [string, string, ScoreReport['outcome']?][]) {
  const entrants = [...names].map((id) => ({ id, club: '' }));
  return results.reduce(
    (draw, [pair, games, outcome = 'played']) => {
      const match = draw.matches.find((each) =>
        entrantsOfMatch(each).every((id) => pair.includes(id)),
      )!;
      const winner = match.sides[0].entrantId === pair[0] ? 0 : 1;
      const typed = winner === 0 ? games : games.replace(/(\d+)-(\d+)/g, '$2-$1');
      const read = readScoreReport({ outcome, winner, games: typed }, DEFAULT_SCORING_RULE);
      if ('problem' in read) throw new Error(read.problem);
      return applyDrawChange(draw, { type: 'score', match: match.number, score: read.score });
    },
    createDraw({ type: 'leagues', leagues: 1 }, entrants, []),
  );
}

const rows = (draw: Draw) => leagueStandings(draw, draw.leagues[0]!);
const winLot = (draw: Draw, entrantId: string) =>
  applyDrawChange(draw, { type: 'winLot', league: 'A', entrantId });
const table = (draw: Draw) => rows(draw).map((row) => `${row.entrantId} ${row.decidedBy}`);

test('two level on wins are parted by their own match, whatever their games', () => {
  const draw = league('abcd', [
    ['b a', '21-19 19-21 21-19'],
    ['a c', '21-0 21-0'],
    ['a d', '21-0 21-0'],
    ['b c', '21-19 19-21 21-19'],
    ['d b', '21-0 21-0'],
    ['c d', '21-19 19-21 21-19'],
  ]);
  expect(table(draw)).toEqual(['b headToHead', 'a headToHead', 'c headToHead', 'd headToHead']);
});

test.each([
  ['games', '21-9 9-21 21-9', '21-9 21-9', '21-9 21-9', ['b games', 'c games', 'a games']],
  ['points', '21-9 21-9', '21-5 21-5', '21-2 21-2', ['b points', 'c points', 'a points']],
  [
    'points, then head-to-head',
    '21-9 21-9',
    '21-5 21-5',
    '21-1 21-1',
    ['b headToHead', 'c headToHead', 'a points'],
  ],
])('three level on wins are parted by %s', (_, ab, bc, ca, expected) => {
  const draw = league('abc', [
    ['a b', ab],
    ['b c', bc],
    ['c a', ca],
  ]);
  expect(table(draw)).toEqual(expected);
});

test('winning the lot only passes those level on everything', () => {
  const draw = league('abcd', [['b a', '21-9 21-9']]);
  expect(table(winLot(draw, 'd'))).toEqual(['b wins', 'd lot', 'c lot', 'a games']);
});

const THREE_WAY_TIE = league('abc', [
  ['a b', '21-9 21-9'],
  ['b c', '21-9 21-9'],
  ['c a', '21-9 21-9'],
]);

test('entrants level on everything share a rank', () => {
  expect(rows(THREE_WAY_TIE).map(({ rank }) => rank)).toEqual([1, 1, 1]);
});

test('lot winners rank in the order that they were recorded', () => {
  expect(table(winLot(winLot(THREE_WAY_TIE, 'c'), 'b'))).toEqual(['c lot', 'b lot', 'a lot']);
});

const LEAGUE_WITH_WITHDRAWAL = league('abcd', [
  ['a b', '21-19 21-19'],
  ['b c', '21-19 21-19'],
  ['c a', '21-9 21-9'],
  ['a d', '21-0 21-0'],
  ['b d', '', 'withdrawn'],
]);

test('a result against a withdrawn entrant does not decide a tie', () => {
  expect(table(LEAGUE_WITH_WITHDRAWAL)).toEqual([
    'c points',
    'b points',
    'a points',
    'd withdrawn',
  ]);
});

test('removing a withdrawal reopens every match that it ended, and no other', () => {
  const listNumbers = (draw: Draw, outcome?: string) =>
    draw.matches.filter(({ score }) => score?.outcome === outcome).map(({ number }) => number);
  const concededNumbers = listNumbers(LEAGUE_WITH_WITHDRAWAL, 'withdrawn');
  const change = { type: 'reopen', match: concededNumbers[0]! } as const;

  expect(concededNumbers).toHaveLength(2);
  expect(listNumbers(applyDrawChange(LEAGUE_WITH_WITHDRAWAL, change))).toEqual(concededNumbers);
});

test('only what was played adds games and points', () => {
  const draw = league('abcde', [
    ['a b', '', 'walkover'],
    ['a c', '15-21 5-3', 'retired'],
    ['a d', '', 'cancelled'],
  ]);
  expect(rows(draw)[0]).toEqual({
    entrantId: 'a',
    matches: { won: 2, lost: 0 },
    games: { won: 0, lost: 1 },
    points: { won: 20, lost: 24 },
    rank: 1,
    decidedBy: 'wins',
  });
});

test('a game finished before a retirement counts', () => {
  expect(rows(league('ab', [['a b', '21-15', 'retired']]))[0]!.games).toEqual({ won: 1, lost: 0 });
});
