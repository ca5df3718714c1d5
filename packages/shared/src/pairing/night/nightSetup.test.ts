import { nightSetup, player } from '@hanekumi/test/pairing/setups';
import {
  findPartnerlessPlayer,
  restoreFixedPairs,
  withFixedMate,
  withoutParticipant,
  withParticipants,
} from './nightSetup';

describe('restoreFixedPairs', () => {
  const night = nightSetup('------', 1, 3, { fixedPairs: [['p0', 'p1']] });
  const afterDeparture = withoutParticipant(night, 'p0');
  const addReturningPlayer = (setup) =>
    restoreFixedPairs(night, setup, withParticipants(setup, [player('p0')]));

  test('restores the pair of a returning player', () => {
    expect(addReturningPlayer(afterDeparture).fixedPairs).toEqual([['p0', 'p1']]);
  });

  test('keeps the new pair of the partner who stayed', () => {
    const setup = withFixedMate(afterDeparture, 'p1', 'p2');
    expect(addReturningPlayer(setup).fixedPairs).toEqual([['p1', 'p2']]);
  });

  test('does not restore a pair that the edit removes', () => {
    const next = withFixedMate(night, 'p0', null);
    expect(restoreFixedPairs(night, night, next).fixedPairs).toEqual([]);
  });
});

test.each([
  ['----', undefined],
  ['-----', 'p4'],
  ['------', undefined],
])('beside two fixed pairs, the partnerless player of %s is %s', (genders, expectedId) => {
  const fixedPairs = [
    ['p0', 'p1'],
    ['p2', 'p3'],
  ];
  expect(findPartnerlessPlayer(nightSetup(genders, 1, 3, { fixedPairs }))?.id).toBe(expectedId);
});
