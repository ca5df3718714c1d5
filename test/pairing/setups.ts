import fc from 'fast-check';

export const player = (id, fields = {}) => ({
  id,
  name: id,
  gender: 'unspecified',
  level: 3,
  guest: false,
  ...fields,
});

/** A setup whose players `p0`, `p1`… have the genders spelled out, such as `'mmff-'`. */
export function nightSetup(genders, courts, rounds, fields = {}) {
  const participants = [...genders].map((gender, index) =>
    player(`p${index}`, gender === '-' ? {} : { gender }),
  );
  return {
    participants,
    courts,
    rounds,
    mode: 'any',
    fixedPairs: [],
    rests: [],
    mayRestTwice: false,
    ...fields,
  };
}

export const anyPlayer = fc.record({
  gender: fc.constantFrom('m', 'f', 'unspecified'),
  level: fc.integer({ min: 1, max: 5 }),
});

export const anySetup = ({ players, rounds }) =>
  fc
    .record({
      people: fc.array(anyPlayer, { minLength: 4, maxLength: players, size: 'max' }),
      courts: fc.integer({ min: 1, max: Math.ceil(players / 4) }),
      rounds: fc.integer({ min: 1, max: rounds }),
      mode: fc.constantFrom('any', 'same-gender', 'mixed'),
      pairs: fc.nat(3),
      requests: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 6 }),
    })
    .map(({ people, courts, rounds, mode, pairs, requests }) =>
      nightSetup('', courts, rounds, {
        mode,
        participants: people.map((fields, index) => player(`p${index}`, fields)),
        fixedPairs: Array.from({ length: Math.min(pairs, people.length >> 1) }, (_, index) => [
          `p${2 * index}`,
          `p${2 * index + 1}`,
        ]),
        rests: requests.map(([who, when]) => ({
          participantId: `p${who % people.length}`,
          round: when % rounds,
        })),
      }),
    );
