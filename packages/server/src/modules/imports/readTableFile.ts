import type { Column, FileFormat } from './fileFormat';
import { MAX_FILLED_ROWS, tooManyRows } from './fileLimits';
import { FileProblem } from './FileProblem';
import { FileRow } from './FileRow';
import { findHeadings, missingHeadings, type Headings } from './findHeadings';
import { readSheets, type TableFile } from './readSheets';
import type { Sheet } from './sheet';

export const MAX_PROBLEMS = 100;

/** A file is fit to import only when it has no problems. */
export interface FileReading<Item> {
  items: Item[];
  problems: FileProblem[];
  /** A workbook's sheets that hold something, but not the headings. */
  skippedSheets: string[];
}

const DITTO = /^(〃|同上)$/;
const METADATA = /^#[a-z_]+$/;
const FOOTNOTE = /^([※*＊`]|[(（]?(注|出典|資料)[\d)）:：\s]|以上$)/;

/** Not blank, a footnote, open data's #metadata, or the headings again on a new page. */
function holdsData(cells: string[], headingCells: string[]): boolean {
  const [first, second] = cells.filter(Boolean);
  if (!first || METADATA.test(first) || (!second && FOOTNOTE.test(first))) return false;
  return headingCells.some((heading, position) => heading !== (cells[position] ?? ''));
}

function fillFromAbove<Field extends string>(
  written: string[],
  above: string[],
  positions: Map<Field, number[]>,
  columns: Record<Field, Column>,
): string[] {
  const cells = written.map((cell, at) => (DITTO.test(cell) ? (above[at] ?? '') : cell));
  const isUnchanged = (field: string): boolean =>
    (positions.get(field as Field) ?? []).every((at) => cells[at] === above[at]);
  for (const [field, [at = 0]] of positions) {
    if (columns[field].fillsDownWithin?.every(isUnchanged)) cells[at] ||= above[at] ?? '';
  }
  return cells;
}

function readRows<Field extends string, Item>(
  { name: sheet, rows, rowIndex, positions }: Sheet & Headings<Field>,
  format: FileFormat<Field, Item>,
  { items, problems }: FileReading<Item>,
): void {
  const headingCells = rows[rowIndex] ?? [];
  let cellsAbove: string[] = [];
  for (const [index, written] of rows.entries()) {
    if (problems.length === MAX_PROBLEMS) return;
    if (index <= rowIndex || !holdsData(written, headingCells)) continue;
    const cells = fillFromAbove(written, cellsAbove, positions, format.columns);
    cellsAbove = cells;
    try {
      if (cells.slice(headingCells.length).some(Boolean)) {
        throw new FileProblem({
          en: 'The row has more cells than there are headings. Put text with commas in quotes.',
          ja: '見出しより多くのセルがあります。カンマを含む値は引用符（"）で囲んでください。',
        });
      }
      items.push(format.read(new FileRow(cells, positions, format.columns)));
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      problems.push(new FileProblem(error.text, { sheet, row: index + 1 }));
    }
  }
}

function readTables<Field extends string, Item>(
  sheets: Sheet[],
  format: FileFormat<Field, Item>,
): FileReading<Item> {
  const filledRows = sheets.flatMap(({ rows }) => rows).filter((cells) => cells.some(Boolean));
  if (filledRows.length > MAX_FILLED_ROWS) throw new FileProblem(tooManyRows);

  const tables = sheets.map((sheet) => ({ ...sheet, ...findHeadings(sheet.rows, format) }));
  const [closest] = tables.toSorted((a, b) => a.missing.length - b.missing.length);
  if (closest?.missing.length) {
    throw missingHeadings(closest.missing.map((field) => format.columns[field]));
  }

  const reading: FileReading<Item> = { items: [], problems: [], skippedSheets: [] };
  for (const table of tables) {
    if (table.missing.length === 0) readRows(table, format, reading);
    else if (table.name && table.rows.length > 0) reading.skippedSheets.push(table.name);
  }
  if (reading.items.length + reading.problems.length > 0) return reading;
  throw new FileProblem({
    en: 'There are no rows under the headings.',
    ja: '見出しの下にデータの行がありません。',
  });
}

/** The one reader of CSV and xlsx files. */
export async function readTableFile<Field extends string, Item>(
  file: TableFile,
  format: FileFormat<Field, Item>,
): Promise<FileReading<Item>> {
  try {
    return readTables(await readSheets(file, format), format);
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return { items: [], problems: [error], skippedSheets: [] };
  }
}
