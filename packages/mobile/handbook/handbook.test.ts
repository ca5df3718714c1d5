import { handbook, searchHandbook } from './handbook';

const found = (language, query) => searchHandbook(language, query).map(({ id }) => id);

test('there are at least 35 articles in seven categories', () => {
  expect(handbook.en.length).toBeGreaterThanOrEqual(35);
  expect(new Set(handbook.en.map(({ category }) => category)).size).toBe(7);
});

test('both languages have the same articles, built of the same blocks and rows', () => {
  const outline = ({ id, body }) => [
    id,
    body
      .flatMap(Object.entries)
      .map(([kind, content]) => [kind, Array.isArray(content) && content.length]),
  ];
  expect(handbook.ja.map(outline)).toEqual(handbook.en.map(outline));
  expect(new Set(handbook.en.map(({ id }) => id)).size).toBe(handbook.en.length);
});

test.each(['サーブ　順番', 'さーぶ じゅんばん', 'ｻｰﾌﾞ ｼﾞｭﾝﾊﾞﾝ'])(
  '%s finds the service order',
  (query) => {
    expect(found('ja', query).sort()).toEqual(['courtError', 'doublesOrder']);
  },
);

test('case and width do not matter, and a match in the question comes first', () => {
  expect(found('en', 'ＳＰＩＮ')).toEqual(['spinServe', 'legalServe', 'serviceJudge']);
});

test('every word must match, and symbols are only text', () => {
  expect(found('en', 'spin ceiling')).toEqual([]);
  expect(found('en', '.*[')).toEqual([]);
});
