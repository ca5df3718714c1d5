import { findOwnEntrantIds, findUnansweredNameMatch, mergeLiveUpdate, searchEntrantIds } from '.';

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

test.each([
  ['an entry made from the account', ['second'], {}, ['second']],
  ['a confirmed name match', [], { first: true, second: false }, ['first']],
  ['no unanswered name match', [], { first: null }, []],
])('findOwnEntrantIds returns %s', (_, ownEntryIds, answers, expectedIds) => {
  expect(findOwnEntrantIds([createDivision('women')], ownEntryIds, answers)).toEqual(expectedIds);
});

describe('findUnansweredNameMatch', () => {
  function findEntrantId(resultName, { ownEntrantIds = [], answers = {} } = {}) {
    const profile = { displayName: 'Nickname', resultName };
    const divisions = [createDivision('women')];
    return findUnansweredNameMatch(divisions, profile, ownEntrantIds, answers)?.entrantId;
  }

  test('offers an entry that the partner made', () => {
    expect(findEntrantId('高橋美咲')).toBe('first');
  });

  test("offers the next entry after a namesake's is rejected", () => {
    expect(findEntrantId('佐藤 愛子', { answers: { first: false } })).toBe('second');
  });

  test('ignores a namesake in a division where the user has an entry', () => {
    expect(findEntrantId('佐藤 愛子', { ownEntrantIds: ['second'] })).toBeUndefined();
  });

  test('does not match part of a name', () => {
    expect(findEntrantId('佐藤')).toBeUndefined();
  });
});

test.each([
  ['高橋', ['first']],
  ['ひばり', ['second']],
  ['佐藤愛子', ['first', 'second']],
])('searchEntrantIds finds %s', (searchText, expectedIds) => {
  expect(searchEntrantIds(createDivision('women'), searchText)).toEqual(expectedIds);
});
