import { nightSetup, player } from '@hanekumi/test/pairing/setups';
import {
  copyNightSetup,
  DELETED_PLAYER_NAME,
  followAttendance,
  participantFor,
  withPairingLevel,
} from './rollCall';

const idsOf = ({ participants }) => participants.map(({ id }) => id);

test('an adjusted level carries over until the member changes their own', () => {
  const member = { id: 'a', displayName: 'Aiko', gender: 'f', level: 2 };
  const lastWeek = [withPairingLevel(participantFor(member, []), 4)];
  expect(participantFor(member, lastWeek)).toMatchObject({ level: 4, profileLevel: 2 });
  expect(participantFor({ ...member, level: 3 }, lastWeek).level).toBe(3);
});

test('a draft follows new answers, and keeps what the organiser added or removed', () => {
  const draft = nightSetup('---', 1, 3, { fixedPairs: [['p0', 'p1']] });
  const attending = ['p0', 'removed', 'newcomer'].map((id) => player(id));
  const setup = followAttendance(draft, ['p0', 'p1', 'removed'], attending);
  expect(idsOf(setup)).toEqual(['p0', 'p2', 'newcomer']);
  expect(setup.fixedPairs).toEqual([]);
});

test('copying last time brings its guests and wishes, but no member who is not coming', () => {
  const last = nightSetup('----', 3, 9, {
    mode: 'mixed',
    fixedPairs: [
      ['p0', 'p1'],
      ['p2', 'p3'],
    ],
  });
  last.participants[3].guest = true;
  const tonight = nightSetup('--', 1, 6);
  const copy = copyNightSetup(last, tonight, true);
  expect(idsOf(copy)).toEqual(['p0', 'p1', 'p3']);
  expect(copy).toMatchObject({ rounds: 9, mode: 'mixed', fixedPairs: [['p0', 'p1']] });
  expect(idsOf(copyNightSetup(last, tonight, false))).toEqual(idsOf(last));
});

test('copying last time omits a deleted account', () => {
  const last = nightSetup('----', 1, 3);
  last.participants[0].name = DELETED_PLAYER_NAME;
  expect(idsOf(copyNightSetup(last, nightSetup('', 1, 3), false))).toEqual(['p1', 'p2', 'p3']);
});
