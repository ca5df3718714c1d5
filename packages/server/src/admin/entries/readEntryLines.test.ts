import { readEntryLines } from './readEntryLines';

test.each([
  ['quoted cells', '"佐藤 健","鈴木 誠","青葉BC"'],
  ['a pair in one cell', '佐藤 健・鈴木 誠\t青葉BC'],
  ['a header', '氏名\tパートナー\t所属\n佐藤 健\t鈴木 誠\t青葉BC'],
  ['a header in another order', 'No.\t所属\t氏名\t氏名\n1\t青葉BC\t佐藤 健\t鈴木 誠'],
])('reads pasted lines with %s', (_, text) => {
  expect(readEntryLines(text, 'doubles')).toMatchObject([
    { names: { playerName: '佐藤 健', partnerName: '鈴木 誠', club: '青葉BC' } },
  ]);
});

test('rejects a row number in place of a name', () => {
  expect(readEntryLines('１\t佐藤 健', 'singles')).toEqual({ line: 1, problem: 'numericName' });
});
