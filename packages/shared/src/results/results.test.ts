import { participationReport } from './participation';
import { placementLabel, readPlacement } from './placement';
import { splitPlayers } from './splitPlayers';

describe('readPlacement', () => {
  test.each([
    ['優勝', 'place', 1],
    ['準 優 勝', 'place', 2],
    ['３位', 'place', 3],
    ['第三位', 'place', 3],
    ['Runner-up', 'place', 2],
    ['ベスト8', 'top', 8],
    ['ﾍﾞｽﾄ１６', 'top', 16],
    ['5〜8位', 'top', 8],
    ['Semi-finalist', 'top', 4],
    ['予選3位', 'league', 3],
    ['1回戦敗退', 'played', 0],
  ])('parses %s', (text, type, rank) => {
    expect(readPlacement(text)).toEqual({ type, rank });
  });

  test.each(['', '0', '1.5', '敢闘賞'])('rejects "%s"', (text) => {
    expect(readPlacement(text)).toBeUndefined();
  });
});

test.each([
  [3, '3rd place'],
  [11, '11th place'],
  [21, '21st place'],
])('placementLabel writes rank %d as %s', (rank, expected) => {
  expect(placementLabel({ type: 'place', rank }, 'en')).toBe(expected);
});

test.each([
  ['山田 太郎・鈴木 一郎', ['山田 太郎', '鈴木 一郎']],
  ['山田太郎／鈴木一郎', ['山田太郎', '鈴木一郎']],
  ['山田　太郎\n鈴木　一郎', ['山田 太郎', '鈴木 一郎']],
  ['山田 太郎 鈴木 一郎', ['山田 太郎', '鈴木 一郎']],
  ['Ken Sato & Emi Ito', ['Ken Sato', 'Emi Ito']],
  ['ジョン・スミス・山田 太郎', ['ジョン・スミス', '山田 太郎']],
  ['ジョン・スミス', ['ジョン・スミス']],
  ['Smith, John', ['Smith, John']],
  ['山 田 太 郎', ['山 田 太 郎']],
])('splitPlayers splits %j into %j', (cell, expected) => {
  expect(splitPlayers(cell).map(({ name }) => name)).toEqual(expected);
});

describe('participationReport', () => {
  const finishes = [
    { tournamentId: 'a', date: '2026-05-10', placement: { type: 'place', rank: 1 } },
    { tournamentId: 'a', date: '2026-05-10', placement: { type: 'top', rank: 4 } },
    { tournamentId: 'b', date: '2025-06-01', placement: { type: 'league', rank: 1 } },
    { tournamentId: 'c', date: '2025-05-31', placement: { type: 'place', rank: 1 } },
  ];

  test('counts two divisions of one tournament once', () => {
    const { months } = participationReport(finishes, '2026-05', 0);
    expect(months.at(-1)).toEqual({ month: '2026-05', tournaments: 1 });
  });

  test('does not count first place in a qualifying league as a title', () => {
    expect(participationReport(finishes, '2026-05', 0)).toMatchObject({ titles: 1, topFours: 2 });
  });

  test.each([
    [0, { firstMonth: '2025-06', lastMonth: '2026-05', tournaments: 2 }],
    [1, { firstMonth: '2024-06', lastMonth: '2025-05', tournaments: 1 }],
  ])('covers twelve months with yearsBack = %d', (yearsBack, expected) => {
    expect(participationReport(finishes, '2026-05', yearsBack)).toMatchObject(expected);
  });
});
