import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { FileProblem } from './FileProblem';
import { normalizeCell, type Sheet } from './sheet';

const MAX_UNCOMPRESSED_BYTES = 150 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;

const XML_PART = /\.(xml|rels)$/;

/** The opening tag of a cell that has a value. A blank cell's tag is self-closing. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

const workbookTooLarge = {
  en: 'The workbook is too large once opened. Delete unused sheets and stray cells far from the table, or save it as CSV.',
  ja: 'ブックの内容が大きすぎます。不要なシートや表から離れたセルを削除するか、CSV形式で保存してください。',
};

const workbookUnreadable = {
  en: 'The workbook cannot be opened. Save it again as .xlsx or CSV, without a password.',
  ja: 'ブックを開けません。パスワードを付けずに、.xlsxまたはCSV形式で保存し直してください。',
};

/** fflate truncates each part to its declared size, so the declared total bounds the memory. */
function extractXmlParts(archive: Buffer): Unzipped {
  let totalBytes = 0;
  return unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!XML_PART.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_UNCOMPRESSED_BYTES) throw new FileProblem(workbookTooLarge);
      return true;
    },
  });
}

/** Converts a column name to its number: `A` is 1 and `AA` is 27. */
function parseColumnName(name: string): number {
  return [...name].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The parser allocates every cell from A1 to the last filled row and column, blanks included. */
function countAllocatedCells(xmlPart: Uint8Array): number {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, columnName = '', row] of strFromU8(xmlPart).matchAll(FILLED_CELL)) {
    columnCount = Math.max(columnCount, parseColumnName(columnName));
    rowCount = Math.max(rowCount, Number(row));
  }
  return columnCount * rowCount;
}

async function parseWorkbook(archive: Buffer): Promise<Sheet[]> {
  const parts = extractXmlParts(archive);
  const cellCount = Object.values(parts).reduce((sum, part) => sum + countAllocatedCells(part), 0);
  if (cellCount > MAX_CELL_COUNT) throw new FileProblem(workbookTooLarge);

  // The parser has no size limits and accepts only an archive, so it gets the checked parts.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(normalizeCell)),
  }));
}

export async function readXlsx(archive: Buffer): Promise<Sheet[]> {
  try {
    return await parseWorkbook(archive);
  } catch (error) {
    throw error instanceof FileProblem ? error : new FileProblem(workbookUnreadable);
  }
}
