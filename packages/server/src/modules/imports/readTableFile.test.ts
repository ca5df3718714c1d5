import { randomBytes } from 'node:crypto';
import { createCsvFile, createXlsxFile } from '@hanekumi/test/api/tableFiles';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { venueFile } from '../venues/venueFile';
import { MAX_FILE_BYTES, MAX_FILLED_ROWS } from './fileLimits';
import { MAX_PROBLEMS, readTableFile } from './readTableFile';

const HEADER = 'name,lat,lng';
const ROW = '髙松体育館,34.35,134.05';
const SHEET_ROWS = [
  ['名称', '緯度', '経度'],
  ['髙松体育館', 34.35, 134.05],
];
const expectedVenue = { name: '髙松体育館', lat: 34.35, lng: 134.05 };

const readVenues = (file) => readTableFile(file, venueFile({ kind: 'practice' }));

async function readErrors(file) {
  const { problems } = await readVenues(file);
  return problems.map(({ location, message }) => ({ ...location, message }));
}

const errorWith = (text, location = {}) => ({
  ...location,
  message: expect.stringContaining(text),
});

describe('CSV', () => {
  // 髙 (FB FC) is in Windows' extension of Shift_JIS only.
  const shiftJisName = Buffer.from('fbfc8fbc91cc88e78ad9', 'hex');

  test.each([
    ['UTF-8', [`${HEADER}\n${ROW}`]],
    ['UTF-8 with a BOM', [`\ufeff"name",lat,lng\n${ROW}`]],
    ['UTF-8 with control characters', [`${HEADER}\n\x1b[1m髙松体育館\x1b[0m\0,34.35,134.05`]],
    ['Shift_JIS', [`${HEADER}\n`, shiftJisName, ',34.35,134.05']],
    ['UTF-16', [Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le')]],
  ])('decodes %s', async (_encoding, chunks) => {
    const bytes = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
    expect((await readVenues({ name: 'venues.csv', bytes })).items).toMatchObject([expectedVenue]);
  });

  test.each([
    ['Japanese headers', ['名称,緯度,経度', ROW]],
    [
      'headers with units, in any order',
      ['経度（度）,緯度（度）,施設名', '134.05,34.35,髙松体育館'],
    ],
    ['tabs under a title', ['Gyms, 2026', 'name\tlocation', '髙松体育館\t34.35,134.05']],
    ['semicolons and decimal commas', ['name;lat;lng', '髙松体育館;34,35;134,05', '']],
    ['title rows', ['体育施設一覧', '令和8年4月1日現在,,', '', HEADER, ROW]],
    ['open-data metadata rows', ['#LINK', `#property,${HEADER}`, '#object_type,a,b,c', `1,${ROW}`]],
    ['full-width digits', [HEADER, '髙松体育館,３４．３５,１３４．０５']],
    ['blank rows, a repeated header and a footnote', [HEADER, ',,', ROW, HEADER, '※月曜休館']],
  ])('reads %s', async (_layout, lines) => {
    const reading = await readVenues(createCsvFile(lines));
    expect(reading).toMatchObject({ items: [expectedVenue], problems: [] });
  });

  test('numbers each invalid row as a spreadsheet does', async () => {
    const lines = ['Title', HEADER, '"Two\nlines",35,139', '', 'East,north,139', ',35,139'];
    expect(await readErrors(createCsvFile(lines))).toEqual([
      errorWith('latitude (緯度) has “north”', { row: 5 }),
      errorWith('name (名称) is empty', { row: 6 }),
    ]);
  });

  test('stops reading at MAX_PROBLEMS errors', async () => {
    const lines = [HEADER, ...Array(MAX_PROBLEMS + 1).fill('East,,')];
    expect(await readErrors(createCsvFile(lines))).toHaveLength(MAX_PROBLEMS);
  });

  test.each([
    ['an empty file', [], errorWith('empty')],
    ['a header with no rows', [HEADER], errorWith('no rows')],
    ['a missing column', ['name,lat', 'East,35'], errorWith('these columns: longitude')],
    ['an unclosed quote', [HEADER, ROW, '"East,35,139'], errorWith('not closed', { row: 3 })],
    ['an unquoted comma', [HEADER, 'East, Hall,35,139'], errorWith('more cells', { row: 2 })],
  ])('rejects %s', async (_defect, lines, expected) => {
    expect(await readErrors(createCsvFile(lines))).toEqual([expected]);
  });

  test('rejects an unsupported encoding', async () => {
    const bytes = Buffer.from(`${HEADER}\nCafé,35,139`, 'latin1');
    expect(await readErrors({ name: 'venues.csv', bytes })).toEqual([errorWith('not UTF-8')]);
  });
});

describe('xlsx', () => {
  test('reads the sheets that have a header and lists the others', async () => {
    const file = await createXlsxFile({ 表紙: [['体育施設一覧']], 施設: SHEET_ROWS });
    expect(await readVenues(file)).toMatchObject({
      items: [expectedVenue],
      skippedSheets: ['表紙'],
    });
  });

  test('locates an error by sheet and row', async () => {
    const file = await createXlsxFile({ 東部: [[null], ...SHEET_ROWS, ['East', 139, 35]] });
    expect(await readErrors(file)).toEqual([errorWith('swapped', { sheet: '東部', row: 4 })]);
  });

  test('rejects a truncated workbook', async () => {
    const { name, bytes } = await createXlsxFile({ 施設: SHEET_ROWS });
    const file = { name, bytes: bytes.subarray(0, 500) };
    expect(await readErrors(file)).toEqual([errorWith('cannot be opened')]);
  });
});

describe('limits', () => {
  function createCsvOfSize(byteCount) {
    const bytes = Buffer.alloc(byteCount, ' ');
    bytes.write(`${HEADER}\n${ROW}`);
    return { name: 'venues.csv', bytes };
  }

  test('accepts a file of exactly MAX_FILE_BYTES', async () => {
    const { items } = await readVenues(createCsvOfSize(MAX_FILE_BYTES));
    expect(items).toMatchObject([expectedVenue]);
  });

  test('rejects a file one byte over MAX_FILE_BYTES', async () => {
    expect(await readErrors(createCsvOfSize(MAX_FILE_BYTES + 1))).toEqual([errorWith('10 MB')]);
  });

  test('rejects more than MAX_FILLED_ROWS rows', async () => {
    const file = createCsvFile([HEADER, 'A,35,139\n'.repeat(MAX_FILLED_ROWS)]);
    expect(await readErrors(file)).toEqual([errorWith('100,000 rows')]);
  });

  test('rejects a workbook by its uncompressed size, before inflating it', async () => {
    const bytes = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(200_000) }));
    // Editing the central directory is much faster than compressing 160 MB.
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(160_000_000, uncompressedSizeOffset);
    const file = { name: 'venues.xlsx', bytes };
    expect(await readErrors(file)).toEqual([errorWith('too large once opened')]);
  });

  describe('a cell in the last row and column of a sheet', () => {
    async function createWorkbookWithLastCell(cellXml) {
      const { name, bytes } = await createXlsxFile({ 施設: SHEET_ROWS });
      const parts = unzipSync(bytes);
      const path = 'xl/worksheets/sheet1.xml';
      const lastRow = `<row r="1048576">${cellXml}</row></sheetData>`;
      parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', lastRow));
      return { name, bytes: Buffer.from(zipSync(parts)) };
    }

    test('is rejected if it has a value', async () => {
      const file = await createWorkbookWithLastCell('<c r="XFD1048576"><v>1</v></c>');
      expect(await readErrors(file)).toEqual([errorWith('stray cells')]);
    });

    test('is ignored if it is blank', async () => {
      const file = await createWorkbookWithLastCell('<c r="XFD1048576"/>');
      expect((await readVenues(file)).items).toMatchObject([expectedVenue]);
    });
  });
});
