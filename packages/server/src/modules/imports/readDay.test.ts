import { readDay, readYear } from './readDay';

test.each([
  '2026/5/10',
  '2026-05-10 09:00',
  '20260510',
  '２０２６年５月１０日（日）',
  '令和8年5月10日',
  'R8.5.10',
  '2026/5/10〜5/11',
  '10 May 2026',
  'May 10, 2026',
])('readDay parses %s', (text) => {
  expect(readDay(text)).toBe('2026-05-10');
});

test.each(['05/10/2026', '2026/2/30', '5月10日', '46152'])('readDay rejects %s', (text) => {
  expect(readDay(text)).toBeUndefined();
});

test.each([
  ['2026年度', 2026],
  ['令和元年度', 2019],
  ['平成30年', 2018],
])('readYear parses %s as %d', (text, expected) => {
  expect(readYear(text)).toBe(expected);
});
