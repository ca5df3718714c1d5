import { findOwnEntrantIds, mergeLiveUpdate, searchEntrantIds } from '.';

function createDivision(id: string, name = id) {
  const entrants = {
    first: { players: ['佐藤 愛子', '髙橋 美咲'], club: '青葉クラブ' },
    second: { players: ['鈴木 健', '佐藤\u3000愛子'], club: 'ひばり会' },
  };
  return { id, name, entrants, draw: { leagues: [], matches: [] } };
}

describe('mergeLiveUpdate', () => {
  const previous = { revision: 1, divisions: [createDivision('men'), createDivision('women')] };

  test('keeps the cached divisions when nothing changed', () => {
    expect(mergeLiveUpdate(previous, { revision: 1, news: null }).divisions).toBe(
      previous.divisions,
    );
  });

  test('replaces only the changed division', () => {
    const renamed = createDivision('men', 'Men A');
    const news = { divisionIds: ['men', 'women'], changed: [renamed] };
    expect(mergeLiveUpdate(previous, { revision: 2, news })).toEqual({
      revision: 2,
      divisions: [renamed, previous.divisions[1]],
    });
  });

  test('removes a division whose draw was discarded', () => {
    const news = { divisionIds: ['women'], changed: [] };
    expect(mergeLiveUpdate(previous, { revision: 2, news }).divisions).toEqual([
      previous.divisions[1],
    ]);
  });
});

describe('findOwnEntrantIds', () => {
  const division = createDivision('women');

  test('prefers the own entry to a namesake', () => {
    expect(findOwnEntrantIds(division, ['second'], '佐藤 愛子')).toEqual(['second']);
  });

  test('matches by name when the partner made the entry', () => {
    expect(findOwnEntrantIds(division, ['entry-in-another-division'], '髙橋美咲')).toEqual([
      'first',
    ]);
  });

  test('does not match part of a name', () => {
    expect(findOwnEntrantIds(division, [], '佐藤')).toEqual([]);
  });
});

test.each([
  ['高橋', ['first']],
  ['ひばり', ['second']],
  ['佐藤愛子', ['first', 'second']],
])('searchEntrantIds finds %s', (searchText, expectedIds) => {
  expect(searchEntrantIds(createDivision('women'), searchText)).toEqual(expectedIds);
});
