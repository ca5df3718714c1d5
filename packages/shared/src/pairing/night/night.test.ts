import { anyPlayer, anySetup, nightSetup, player } from '@hanekumi/test/pairing/setups';
import fc from 'fast-check';
import { z } from 'zod';
import {
  changeNight,
  haveSameGames,
  markRoundPlayed,
  nightFairness,
  placeInRound,
  playersOfGames,
  regenerateRound,
  restingInRound,
  setupOfNight,
  startNight,
  swapInRound,
  unmetWishes,
  withoutParticipant,
  withParticipants,
} from '..';
import { checkPairingNight, pairingNightFields } from '../schemas';

const options = { seed: 1 };
const nightSchema = z.strictObject(pairingNightFields).superRefine(checkPairingNight);
const idsOf = (players) => players.map(({ id }) => id);
const start = (...setup) => startNight(nightSetup(...setup), options);
const change = (night, edit, from) => changeNight(night, edit(setupOfNight(night)), options, from);
const tallyOf = (night, id) => nightFairness(night).tallies.find((tally) => tally.player.id === id);

const anyEdit = fc.record({
  kind: fc.constantFrom('swap', 'regenerate', 'play', 'arrive', 'leave', 'courts', 'rounds'),
  round: fc.nat(4),
  a: fc.nat(15),
  b: fc.nat(15),
  person: anyPlayer,
});

const setupEdits = {
  arrive: (setup, { a, person }) => withParticipants(setup, [player(`p${a}`, person)]),
  leave: (setup, { a }) =>
    setup.participants.length > 4 ? withoutParticipant(setup, `p${a}`) : setup,
  courts: (setup, { a }) => ({ ...setup, courts: 1 + (a % 3) }),
  rounds: (setup, { a }) => ({ ...setup, rounds: 1 + (a % 5) }),
};

test('any run of edits leaves each player in one place a round, and played rounds alone', async () => {
  const edits = fc.array(anyEdit, { minLength: 4, maxLength: 10 });
  const property = fc.asyncProperty(
    anySetup({ players: 13, rounds: 5 }),
    edits,
    async (setup, edits) => {
      let night = await startNight(setup, options);
      let inGym = Array(6).fill(idsOf(setup.participants));

      for (const edit of edits) {
        const before = night;
        const { kind, round, a, b } = edit;
        if (kind === 'swap') night = swapInRound(night, round, `p${a}`, `p${b}`);
        else if (kind === 'regenerate') night = await regenerateRound(night, round, options);
        else if (kind === 'play') night = markRoundPlayed(night, night.playedRounds);
        else {
          const wanted = setupEdits[kind](setupOfNight(night), edit);
          const from = Math.min(Math.max(round, night.playedRounds), night.rounds);
          inGym = inGym.map((ids, index) => (index < from ? ids : idsOf(wanted.participants)));
          night = await changeNight(night, wanted, options, round);
          // Whoever leaves without a game drops off the sheet.
          inGym = inGym.map((ids) => ids.filter((id) => idsOf(night.participants).includes(id)));
        }

        expect(nightSchema.safeParse(night).error).toBeUndefined();
        expect(night.result.slice(0, before.playedRounds)).toEqual(
          before.result.slice(0, before.playedRounds),
        );
        night.result.forEach((games, index) => {
          const placed = [...playersOfGames(games), ...idsOf(restingInRound(night, index))];
          expect(placed.sort()).toEqual([...inGym[index]].sort());
        });
      }
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('a late arrival plays next, then rests as often as the others', async () => {
  const before = markRoundPlayed(await start('-'.repeat(11), 2, 14), 7);
  const night = await change(before, (setup) => withParticipants(setup, [player('late')]));
  const { places, rests } = tallyOf(night, 'late');
  expect(places.slice(7, 9)).toEqual(['away', 'court']);
  // Six rounds with four of twelve resting come to two rests each.
  expect([1, 2]).toContain(rests);
});

test('someone who goes home keeps their games, frees their fixed partner and can come back', async () => {
  const before = markRoundPlayed(
    await start('-'.repeat(9), 2, 6, { fixedPairs: [['p0', 'p1']] }),
    1,
  );
  const without = await change(before, (setup) => withoutParticipant(setup, 'p0'));
  expect(tallyOf(without, 'p0')).toMatchObject({ games: 2, rests: 0 });
  expect(tallyOf(without, 'p1').games).toBe(6);
  expect(nightFairness(without).repeatedPairs.flatMap(({ pair }) => pair)).not.toContain('p0');

  const back = await change(without, (setup) => withParticipants(setup, [player('p0')]), 4);
  expect(tallyOf(back, 'p0').places.slice(0, 5)).toEqual([
    'court',
    'court',
    'away',
    'away',
    'court',
  ]);
});

test('a late arrival whom fixed pairs keep off court is noted', async () => {
  const fixedPairs = [
    ['p0', 'p1'],
    ['p2', 'p3'],
  ];
  const before = markRoundPlayed(await start('----', 1, 4, { fixedPairs }), 0);
  const night = await change(before, (setup) => withParticipants(setup, [player('late')]));
  expect(unmetWishes(night)).toMatchObject([{ kind: 'pairRests' }]);
});

test('regenerating changes the games of one round and not who rests', async () => {
  const before = await start('-'.repeat(9), 2, 9);
  const night = await regenerateRound(before, 3, options);
  expect(
    night.result.flatMap((games, round) =>
      haveSameGames(games, before.result[round]) ? [] : round,
    ),
  ).toEqual([3]);
  expect(restingInRound(night, 3)).toEqual(restingInRound(before, 3));
});

test('a swap with the bench puts each where the other was, and is noted if it breaks a wish', async () => {
  const wishes = { fixedPairs: [['p0', 'p1']], rests: [{ participantId: 'p4', round: 0 }] };
  const before = await start('-----', 1, 1, wishes);
  const night = swapInRound(before, 0, 'p0', 'p4');
  expect(unmetWishes(before)).toEqual([]);
  expect(placeInRound(night, 0, 'p4')).toEqual(placeInRound(before, 0, 'p0'));
  expect(placeInRound(night, 0, 'p0')).toEqual({ kind: 'resting' });
  expect(unmetWishes(night).map(({ kind }) => kind)).toEqual(['pairSplit', 'restIgnored']);
});

test.each([
  ['mixed', 'mmmmmmff', { mode: 'mixed' }],
  ['sameGender', 'mmmmmmff', { mode: 'same-gender' }],
  ['pairRests', 'mmmmmffff', { fixedPairs: [['p0', 'p1']] }],
  ['noGame', 'mmff', { rests: [{ participantId: 'p0', round: 2 }] }],
])('a wish that cannot be met is noted: %s', async (kind, genders, wishes) => {
  expect(unmetWishes(await start(genders, 2, 8, wishes))).toMatchObject([{ kind }]);
});
