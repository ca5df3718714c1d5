import { closestRanking } from './closestRanking';
import { DEFAULT_POINTS_TABLE, rankSeniors } from './seniorRanking';

function createResult(playerName, rank, overrides = {}) {
  const defaults = { tournamentId: 'autumn', prefecture: null, club: '' };
  return { ...defaults, playerName, placement: { type: 'place', rank }, ...overrides };
}

const computeRanks = (results) =>
  rankSeniors(results, DEFAULT_POINTS_TABLE).map(({ rank, points }) => [rank, points]);

describe('rankSeniors', () => {
  test('gives tied players one rank and skips the next', () => {
    const results = [5, 3, 4, 1].map((rank) => createResult(`Player ${rank}`, rank));
    expect(computeRanks(results)).toEqual([
      [1, 720],
      [2, 504],
      [2, 504],
      [4, 396],
    ]);
  });

  test('omits a player below the last tier', () => {
    expect(computeRanks([createResult('Sato', 32), createResult('Ito', 33)])).toEqual([[1, 180]]);
  });

  test('sums a player’s points over tournaments and variant kanji', () => {
    const results = [
      createResult('高橋 健', 1, { prefecture: 'tokyo' }),
      createResult('髙橋健', 2, { tournamentId: 'spring' }),
    ];
    expect(computeRanks(results)).toEqual([[1, 720 + 612]]);
  });

  test('separates namesakes from different prefectures', () => {
    const results = [
      createResult('Sato', 1, { prefecture: 'tokyo' }),
      createResult('Sato', 2, { prefecture: 'osaka', tournamentId: 'spring' }),
    ];
    expect(computeRanks(results)).toHaveLength(2);
  });

  test('separates namesakes in one tournament', () => {
    expect(computeRanks([createResult('Sato', 1), createResult('Sato', 2)])).toHaveLength(2);
  });
});

describe('closestRanking', () => {
  const profile = { birthYear: 1978, gender: 'f' };

  test('defaults to the doubles bracket of the profile', () => {
    const expected = { season: 2026, ageBracket: 45, discipline: 'wd' };
    expect(closestRanking([], profile, '2027-03-31')).toEqual(expected);
  });

  test('selects the nearest ranking that has results', () => {
    const rankings = [30, 50].map((ageBracket) => ({ season: 2025, ageBracket, discipline: 'wd' }));
    expect(closestRanking(rankings, profile, '2026-05-01')).toBe(rankings[1]);
  });
});
