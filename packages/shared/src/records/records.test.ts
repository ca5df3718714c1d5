import fc from 'fast-check';
import {
  COST_CATEGORIES,
  daysSinceRestring,
  getStringLife,
  matchOutcome,
  summariseCosts,
  supersedes,
  tallyByPerson,
  tallyMatches,
  tensionFromKg,
  tensionSchema,
  tensionToKg,
  usualStringLife,
  withRestringCosts,
} from '.';

const dated = (...dates) => dates.map((date) => ({ date }));

test('every tension in range reads back as typed, and is stored within 7–15 kg', () => {
  for (let tenths = 154; tenths <= 331; tenths++) {
    const kg = tensionToKg(tensionSchema('lb').parse(tenths / 10), 'lb');
    expect(tensionFromKg(tensionSchema('kg').parse(kg), 'lb')).toBe(tenths / 10);
  }
  expect(tensionToKg(24, 'lb')).toBe(10.89);
  expect([15.3, 33.2].some((lb) => tensionSchema('lb').safeParse(lb).success)).toBe(false);
});

test('days since a restring count calendar days from the latest', () => {
  expect(daysSinceRestring(dated('2028-02-18', '2027-11-01'), '2028-03-01')).toBe(12);
  expect(daysSinceRestring(dated('2028-03-02'), '2028-03-01')).toBe(0);
  expect(daysSinceRestring([], '2028-03-01')).toBeNull();
});

test('the usual life of strings ignores an idle year and a same-day repeat', () => {
  expect(usualStringLife(dated('2026-01-01'))).toBeNull();
  expect(usualStringLife(dated('2026-01-01', '2026-01-01'))).toBeNull();
  expect(usualStringLife(dated('2026-01-31', '2026-01-11', '2026-01-01'))).toBe(15);
  expect(usualStringLife(dated('2026-01-31', '2026-01-11', '2026-01-01', '2025-01-01'))).toBe(20);
});

test('a restring is due once the strings reach their usual life', () => {
  const restrings = dated('2026-01-31', '2026-01-01');
  expect(getStringLife(restrings, '2026-03-01')).toEqual({ days: 29, usualDays: 30, isDue: false });
  expect(getStringLife(restrings, '2026-03-02').isDue).toBe(true);
});

test.each([
  ['11-9', 'won'],
  ['7-12', 'lost'],
  ['21-5 19-21 20-22', 'lost'],
  ['15-3 14-15', 'drawn'],
  ['13-13', 'drawn'],
  ['21-18 8-8', 'won'],
])('%s is %s', (games, outcome) => {
  expect(matchOutcome(games.split(' ').map((game) => game.split('-').map(Number)))).toBe(outcome);
});

test('tallies count each person once, however their name was spaced', () => {
  const matches = [
    { partner: '山田 花子', opponents: 'Ken / ジョン・スミス', scores: [[21, 9]] },
    { partner: '山田花子', opponents: 'ＫＥＮ／Mari', scores: [[9, 21]] },
    { partner: null, opponents: 'Ken', scores: [] },
  ];
  expect(tallyMatches(matches)).toEqual({ played: 3, won: 1, lost: 1, drawn: 0 });
  expect(tallyByPerson(matches, 'partner')).toMatchObject([{ name: '山田 花子', won: 1, lost: 1 }]);
  expect(tallyByPerson(matches, 'opponent')).toMatchObject([
    { name: 'Ken', played: 3 },
    { name: 'ジョン・スミス', won: 1, lost: 0 },
    { name: 'Mari', won: 0, lost: 1 },
  ]);
});

test("totals split at the month's edge, and include what restrings cost", () => {
  const cost = (date, amountYen) => ({ date, amountYen, category: COST_CATEGORIES[0] });
  const costs = withRestringCosts(
    [cost('2026-04-01', 1000), cost('2026-03-31', 500), cost('2025-04-30', 70)],
    [
      { date: '2026-04-30', costYen: 2400 },
      { date: '2026-04-02', costYen: null },
    ],
  );
  const { allTime, inMonth } = summariseCosts(costs);
  expect(costs.map(({ amountYen }) => amountYen)).toEqual([2400, 1000, 500, 70]);
  expect(inMonth('2026-04')).toMatchObject({ total: 3400, shuttle: 1000, string: 2400, other: 0 });
  expect([inMonth('2026-03').total, inMonth('2026-05').total, allTime.total]).toEqual([
    500, 0, 3970,
  ]);
});

test('whether a record exists does not depend on the order or the repeats of its writes', () => {
  const write = fc.record({ generation: fc.nat(3), deleted: fc.boolean() });
  const settle = (writes) =>
    writes.reduce((held, next) => (supersedes(next.generation, held) ? next : held), undefined);
  const deliveries = fc
    .array(write, { minLength: 1 })
    .chain((writes) =>
      fc.tuple(
        fc.constant(writes),
        fc.shuffledSubarray([...writes, ...writes], { minLength: writes.length * 2 }),
      ),
    );
  fc.assert(
    fc.property(deliveries, ([once, twice]) => void expect(settle(twice)).toEqual(settle(once))),
  );
});
