import { matchesSearch } from '.';

test.each([
  ['spaces', '山田\u3000太郎', '山田太'],
  ['width and case', 'Ben', 'ｂｅ'],
  ['kana type', 'サトウ', 'さと'],
  ['decomposed kana', 'すずき', 'すず'.normalize('NFD')],
  ['variant kanji', '髙橋', '高橋'],
])('a search ignores %s', (_, name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('a search does not match another name', () => {
  expect(matchesSearch('山田', '山本')).toBe(false);
});
