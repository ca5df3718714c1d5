import { createCsvFile, createXlsxFile } from '@hanekumi/test/api/tableFiles';
import { readTableFile } from '../imports/readTableFile';
import { resultFile, seniorResultFile } from './resultFile';

const DEFAULTS = { tournament: '市民大会', date: '2027-02-10' };

const readResults = (lines, createFormat = resultFile) =>
  readTableFile(createCsvFile(lines), createFormat(DEFAULTS));

test('the options supply a tournament and date that the file lacks', async () => {
  const { items } = await readResults(['種目,順位,氏名', '男子単,優勝,山田 太郎']);
  expect(items).toMatchObject([{ tournament: { name: '市民大会', date: '2027-02-10' } }]);
});

test.each([
  ['one cell', ['種目,順位,氏名,所属', '男子複,1,山田 太郎・鈴木 一郎,青葉・若葉']],
  ['one cell with clubs', ['種目,順位,氏名', '男子複,1,山田 太郎（青葉）鈴木 一郎（若葉）']],
  ['repeated columns', ['種目,順位,氏名,所属,氏名,所属', '男子複,1,山田 太郎,青葉,鈴木 一郎,若葉']],
])('a pair in %s is split into two players', async (_layout, lines) => {
  const { items } = await readResults(lines);
  expect(items[0].players).toMatchObject([
    { name: '山田 太郎', club: '青葉' },
    { name: '鈴木 一郎', club: '若葉' },
  ]);
});

test('merged cells of a workbook apply to the rows below', async () => {
  const file = await createXlsxFile({
    結果: [
      ['大会名', '開催日', '種目', '順位', '氏名'],
      ['春季大会', new Date('2026-05-10'), '女子単', 1, '田中 陽子'],
      [null, null, null, 'ベスト８', '加藤 由美'],
    ],
  });
  const { items } = await readTableFile(file, resultFile({}));
  expect(items[1]).toMatchObject({
    tournament: { name: '春季大会', date: '2026-05-10' },
    division: '女子単',
    placement: { type: 'top', rank: 8 },
  });
});

test('a new tournament does not inherit the date above', async () => {
  const lines = ['大会名,開催日,種目,順位,氏名', 'A,2026/5/10,単,1,山田', 'B,,単,1,鈴木'];
  const { problems } = await readTableFile(createCsvFile(lines), resultFile({}));
  expect(problems[0].message).toContain('date (開催日) is empty');
});

test.each([
  ['two placings for one player', ['単,1,山田 太郎', '単,2,山田 太郎'], 'another placing'],
  ['two singles players in one row', ['単,3位,山田 太郎・鈴木 一郎'], 'has 2 names'],
  ['two pairs in one row', ['複,3位,山田・鈴木・田中・加藤'], 'has 4 names'],
])('%s is an error', async (_defect, rows, expectedMessage) => {
  const { problems } = await readResults(['種目,順位,氏名', ...rows]);
  expect(problems[0].message).toContain(expectedMessage);
});

test('a team division takes more than two players', async () => {
  const { items } = await readResults(['種目,順位,氏名', '混合団体,優勝,山田、鈴木、田中、加藤']);
  expect(items[0].players).toHaveLength(4);
});

describe('senior results', () => {
  test.each([
    [['種目,順位,氏名', '４５歳以上女子ダブルス,1,田中・加藤']],
    [['種目,順位,氏名', '45WD,1,田中・加藤']],
    [['age group,event,place,pair', "45+,Women's doubles,1,田中・加藤"]],
  ])('%j has a bracket, a discipline and an April-to-March season', async (lines) => {
    const { items } = await readResults(lines, seniorResultFile);
    expect(items[0].senior).toEqual({ season: 2026, ageBracket: 45, discipline: 'wd' });
  });

  test('a division without a bracket is an error', async () => {
    const { problems } = await readResults(['種目,順位,氏名', '男子単,1,山田'], seniorResultFile);
    expect(problems[0].message).toContain('45MD');
  });
});
