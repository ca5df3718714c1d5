import { player } from '@hanekumi/test/pairing/setups';
import { listUniqueGuests, resolveGuests } from './guests';

const emptyContext = { participants: [], knownPlayers: [], createId: () => 'new-id' };

test('a returning guest keeps their id, gender and level', () => {
  const guest = player('guest-id', { name: '森田 航', gender: 'm', level: 5, guest: true });
  const { players } = resolveGuests([{ name: '森田航' }], {
    ...emptyContext,
    knownPlayers: [guest],
  });
  expect(players).toEqual([{ ...guest, name: '森田航' }]);
});

test('a member’s name resolves to the member', () => {
  const member = player('member-id', { name: 'Aiko' });
  const { players } = resolveGuests([{ name: 'ａｉｋｏ' }], {
    ...emptyContext,
    knownPlayers: [member],
  });
  expect(players).toEqual([member]);
});

test('a name that is already listed is reported as a duplicate', () => {
  const entries = [{ name: 'Aiko' }, { name: 'Ben' }, { name: 'ben' }];
  expect(resolveGuests(entries, { ...emptyContext, participants: [player('Aiko')] })).toMatchObject(
    {
      players: [{ id: 'new-id', name: 'Ben' }],
      duplicateNames: ['Aiko', 'ben'],
    },
  );
});

test('a renamed guest is listed once, under the first name given', () => {
  const renamed = player('guest-id', { name: 'Ben T', guest: true });
  const players = [renamed, player('member-id'), { ...renamed, name: 'Ben' }];
  expect(listUniqueGuests(players)).toEqual([renamed]);
});
