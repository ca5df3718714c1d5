import { anySetup, nightSetup } from '@hanekumi/test/pairing/setups';
import fc from 'fast-check';
import { countBreaches, pairingCost } from '../cost';
import {
  countPairs,
  haveSameGames,
  opponentsOfGames,
  pairKey,
  playersOfGames,
  teamsOfGames,
} from '../games';
import { firstStagePairings, generatePairings } from './generate';

const equals = (count) => '-'.repeat(count);
const generate = (setup, options = {}) => generatePairings(setup, { seed: 1, ...options });

const withLevels = (setup) => ({
  ...setup,
  participants: setup.participants.map((one, index) => ({ ...one, level: 1 + ((index * 3) % 5) })),
});

function benches(setup, schedule) {
  const ids = setup.participants.map(({ id }) => id);
  return schedule.map((games) => ids.filter((id) => !playersOfGames(games).includes(id)));
}

const restsInARow = (setup, schedule) =>
  benches(setup, schedule).flatMap((bench, round, all) =>
    bench.filter((id) => all[round - 1]?.includes(id)),
  );

function expectRulesKept(setup, schedule) {
  const mateOf = new Map(
    setup.fixedPairs.flatMap(([a, b]) => [
      [a, b],
      [b, a],
    ]),
  );
  const rests = new Map(setup.participants.map(({ id }) => [id, 0]));
  expect(schedule).toHaveLength(setup.rounds);

  benches(setup, schedule).forEach((bench, round) => {
    const playing = playersOfGames(schedule[round]);
    const asked = setup.rests
      .filter((rest) => rest.round === round)
      .map((rest) => rest.participantId);
    const excused = [...rests.keys()].filter(
      (id) => asked.includes(id) || asked.includes(mateOf.get(id)),
    );
    expect(schedule[round]).toHaveLength(
      Math.min(setup.courts, (rests.size - excused.length) >> 2),
    );
    expect([...playing, ...bench].sort()).toEqual([...rests.keys()].sort());
    expect(bench).toEqual(expect.arrayContaining(excused));
    for (const [a, b] of teamsOfGames(schedule[round])) {
      expect([mateOf.get(a) ?? b, mateOf.get(b) ?? a]).toEqual([b, a]);
    }
    const passedOver = bench.filter(
      (id) =>
        !excused.includes(id) &&
        playing.some(
          (other) => mateOf.has(other) === mateOf.has(id) && rests.get(other) < rests.get(id),
        ),
    );
    expect(passedOver).toEqual([]);
    for (const id of bench) rests.set(id, rests.get(id) + 1);
  });
}

test('any setup keeps every rule', async () => {
  const property = fc.asyncProperty(
    anySetup({ players: 26, rounds: 8 }),
    fc.nat(),
    async (setup, seed) => {
      expectRulesKept(setup, firstStagePairings(setup, { seed }));
      expectRulesKept(setup, await generate(setup, { seed }));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

// Without `mayRestTwice`, fewer consecutive rests come before a lower cost.
test('any setup with mayRestTwice costs no more than its first stage', async () => {
  const property = fc.asyncProperty(
    anySetup({ players: 26, rounds: 8 }).map((setup) => ({ ...setup, mayRestTwice: true })),
    fc.nat(),
    async (setup, seed) => {
      const firstStageCost = pairingCost(setup, firstStagePairings(setup, { seed }));
      const finalCost = pairingCost(setup, await generate(setup, { seed }));
      expect(finalCost).toBeLessThanOrEqual(firstStageCost);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test.each([4, 5, 8, 9, 12, 13, 16, 17, 20, 21, 24, 25])(
  'a full rotation of %i equals has partners once and opponents twice',
  async (count) => {
    const setup = nightSetup(equals(count), count >> 2, count % 4 ? count : count - 1);
    const schedule = await generate(setup);
    const times = (pairs) => countPairs(pairs).map((entry) => entry.times);
    const everyPair = Array((count * (count - 1)) / 2);
    expectRulesKept(setup, schedule);
    expect(times(teamsOfGames(schedule.flat()))).toEqual(everyPair.fill(1));
    expect(times(opponentsOfGames(schedule.flat()))).toEqual(everyPair.fill(2));
  },
);

test('the cost is 10 a repeated partner, 3 a repeated opponent, the level gap and 50 a breach', () => {
  const setup = withLevels(nightSetup('mmff', 1, 2, { mode: 'mixed' }));
  const game = { teamA: ['p0', 'p1'], teamB: ['p2', 'p3'] };
  expect(pairingCost(setup, [[game], [game]])).toBe(2 * 10 + 4 * 3 + 2 * 2 + 4 * 50);
});

test('improving all rounds together halves the cost of a roomy night', async () => {
  const setup = withLevels(nightSetup(equals(26), 5, 10));
  const first = pairingCost(setup, firstStagePairings(setup, { seed: 1 }));
  expect(pairingCost(setup, await generate(setup))).toBeLessThan(first / 2);
});

test('the seed alone decides the result, and progress is reported on the way', async () => {
  const setup = withLevels(nightSetup(equals(11), 2, 6));
  const reports = [];
  const schedule = await generate(setup, { onProgress: (done) => void reports.push(done) });
  expect(await generate(setup)).toEqual(schedule);
  expect(await generate(setup, { seed: 2 })).not.toEqual(schedule);
  expect(reports.length).toBeGreaterThan(10);
  expect(reports).toEqual([...reports].sort((a, b) => a - b));
});

test.each([
  [7, 1],
  [11, 2],
  [15, 2],
  [23, 4],
])('none of %i players on %i courts rests twice in a row', async (count, courts) => {
  const setup = withLevels(nightSetup(equals(count), courts, 12));
  expect(restsInARow(setup, await generate(setup))).toEqual([]);
});

test('two halves that take turns mix only if rests may come in a row', async () => {
  const partnerships = async (fields) =>
    countPairs(teamsOfGames((await generate(nightSetup(equals(8), 1, 10, fields))).flat())).length;
  expect(await partnerships({})).toBe(12);
  expect(await partnerships({ mayRestTwice: true })).toBe(20);
});

test.each([
  ['mixed', 'mmmmffff', 2, 30],
  ['mixed', 'mmmmmmmfffffff', 3, 10],
  ['mixed', 'mmmmff--', 2, 6],
  ['same-gender', 'mmmmmmmmmffff', 3, 6],
])('%s mode is met for %s', async (mode, genders, courts, rounds) => {
  const setup = withLevels(nightSetup(genders, courts, rounds, { mode }));
  expect(countBreaches(setup, (await generate(setup)).flat())).toBe(0);
});

test('the cheapest rest plan is chosen when fixed pairs make the plans differ', async () => {
  const fixedPairs = [
    ['p0', 'p1'],
    ['p2', 'p3'],
  ];
  const setup = nightSetup(equals(8), 1, 6, { fixedPairs });
  // Both in one half: 4 opponent pairs meet three times (36), and the other half rotates (18).
  expect(pairingCost(setup, await generate(setup))).toBe(54);
});

test.each([1, 2, 3])(
  'four players never get the same game twice in a row (seed %i)',
  async (seed) => {
    const schedule = await generate(withLevels(nightSetup(equals(4), 1, 8)), { seed });
    const repeats = schedule
      .slice(1)
      .filter((games, index) => haveSameGames(games, schedule[index]));
    expect(repeats).toEqual([]);
  },
);

test('recent partners are parted at no cost', async () => {
  const setup = withLevels(nightSetup(equals(24), 5, 5));
  const recentTeams = teamsOfGames((await generate(setup, { seed: 2 })).flat());
  const recent = new Set(recentTeams.map(pairKey));
  const reunions = (schedule) =>
    teamsOfGames(schedule.flat()).filter((team) => recent.has(pairKey(team))).length;
  const unaware = await generate(setup);
  const aware = await generate(setup, { recentTeams });
  expect(pairingCost(setup, aware)).toBeLessThanOrEqual(pairingCost(setup, unaware));
  expect(reunions(aware)).toBeLessThan(reunions(unaware) / 2);
});

test.each([
  [nightSetup('mmf', 1, 3), 'Need at least 4 players'],
  [nightSetup('mmff', 1, 31), '30'],
  [
    nightSetup('mmff', 1, 3, {
      fixedPairs: [
        ['p0', 'p1'],
        ['p1', 'p2'],
      ],
    }),
    'fixed pair',
  ],
  [nightSetup('mmff', 1, 3, { rests: [{ participantId: 'nobody', round: 0 }] }), 'participant'],
])('an impossible setup is refused with its reason (%#)', async (setup, reason) => {
  await expect(generate(setup)).rejects.toThrow(reason);
});
