import { nameKey, type Language } from '@hanekumi/shared';
import { usualHeading, type Column, type FileFormat } from './fileFormat';
import { FileProblem } from './FileProblem';

/** Titles and notes may take this many rows above the headings. */
const ROWS_SEARCHED = 50;

export interface Headings<Field> {
  rowIndex: number;
  positions: Map<Field, number[]>;
  /** The required columns that the row lacks. */
  missing: Field[];
}

type HeaderFormat<Field extends string> = Omit<FileFormat<Field, unknown>, 'read'>;

const PRONUNCIATION = /[カガ]ナ|[かが]な|[よ読]み|ローマ字|kana|romaji/;

const headingKey = (heading: string): string => nameKey(heading).replace(/[_・,/.:*※-]/g, '');

/** Best first: 名称 outranks 施設名, and 緯度 outranks a heading with a remark, like 緯度(度). */
function positionsOf({ ja, en }: Column, keys: string[]): number[] {
  const expectedKeys = `${ja} ${en}`.split(' ').map(headingKey);
  const withoutRemarks = keys.map((key) => (PRONUNCIATION.test(key) ? '' : key.split(/[(【[]/)[0]));
  const found = [keys, withoutRemarks].flatMap((headings) =>
    expectedKeys.map((heading) => headings.indexOf(heading)),
  );
  return [...new Set(found)].filter((position) => position >= 0);
}

function readHeadings<Field extends string>(
  rows: string[][],
  rowIndex: number,
  { columns, required }: HeaderFormat<Field>,
): Headings<Field> {
  const keys = (rows[rowIndex] ?? []).map(headingKey);
  const positions = new Map<Field, number[]>();
  for (const field of Object.keys(columns) as Field[]) {
    const { holds, joins } = columns[field];
    const found = positionsOf(columns[field], keys).filter(
      (position) => !holds || rows.some((row) => holds(row[position] ?? '')),
    );
    if (found.length > 0) positions.set(field, joins ? found : found.slice(0, 1));
    // A taken column is not offered again, so a second 氏名 can be the partner's.
    for (const position of positions.get(field) ?? []) keys[position] = '';
  }
  const unmet = required.filter((fields) => !fields.some((field) => positions.has(field)));
  return { rowIndex, positions, missing: unmet.map(([field]) => field) };
}

/** The first row that has every required column or, failing that, the one that comes closest. */
export function findHeadings<Field extends string>(
  rows: string[][],
  format: HeaderFormat<Field>,
): Headings<Field> {
  let closest = readHeadings(rows, 0, format);
  for (let index = 1; index < ROWS_SEARCHED && closest.missing.length > 0; index++) {
    const headings = readHeadings(rows, index, format);
    if (headings.missing.length < closest.missing.length) closest = headings;
  }
  return closest;
}

export function missingHeadings(columns: Column[]): FileProblem {
  const list = (language: Language, separator: string): string =>
    columns.map((column) => usualHeading(column, language)).join(separator);
  return new FileProblem({
    en: `No heading row has these columns: ${list('en', ', ')} (${list('ja', ', ')}). Add them, and save the file as .xlsx or as comma-separated CSV in UTF-8 or Shift_JIS.`,
    ja: `「${list('ja', '」「')}」の見出しが見つかりません。見出しを付け、.xlsxまたはカンマ区切りのCSV（UTF-8かShift_JIS）で保存してください。`,
  });
}
