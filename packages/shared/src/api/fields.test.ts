import { daySchema, emailSchema, instantSchema, parseTypedNumber, textSchema } from './fields';

test.each([
  ['1000', 1000],
  ['1,000', 1000],
  ['１，２００円', 1200],
  [' ￥980 ', 980],
  ['１０．５', 10.5],
  ['10,5', NaN],
  ['1e3', NaN],
  ['', NaN],
])('the typed number %j reads as %d', (typed, value) => {
  expect(parseTypedNumber(typed)).toBe(value);
});

test('text is composed and trimmed before its length counts', () => {
  expect(textSchema(2).parse(' か\u3099く ')).toBe('がく');
});

test('an address typed in full width is the same address', () => {
  expect(emailSchema.parse(' Ａｉｋｏ＠example.jp')).toBe('aiko@example.jp');
});

test('instants come out in UTC, and impossible dates are refused', () => {
  expect(instantSchema.parse('2027-01-01T00:30:00+09:00')).toBe('2026-12-31T15:30:00.000Z');
  expect(instantSchema.safeParse('soon').success).toBe(false);
  expect(daySchema.safeParse('2027-02-29').success).toBe(false);
  expect(daySchema.safeParse('0000-01-01').success).toBe(false);
});
