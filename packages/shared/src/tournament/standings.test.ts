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
  ['lot', '21-9 21-9', '21-9 21-9', '21-9 21-9', ['a lot', 'b lot', 'c lot']],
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
  const decided = applyDrawChange(draw, { type: 'winLot', entrantId: 'd' });
  expect(table(decided)).toEqual(['b wins', 'd lot', 'c lot', 'a games']);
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
    decidedBy: 'wins',
  });
});

test('a game finished before a retirement counts', () => {
  expect(rows(league('ab', [['a b', '21-15', 'retired']]))[0]!.games).toEqual({ won: 1, lost: 0 });
});
