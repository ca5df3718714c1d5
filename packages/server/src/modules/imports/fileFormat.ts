import type { Language } from '@hanekumi/shared';
import type { FileRow } from './FileRow';

/** A column's headings in each language, parted by spaces, the usual one first. */
export interface Column extends Record<Language, string> {
  /** For a heading that files also use for other things: some cell must pass this. */
  holds?: (cell: string) => unknown;
  /** Joins every column that has one of the headings, instead of taking the best. */
  joins?: boolean;
  /** For merged cells: a blank repeats the cell above, while these earlier fields stay the same. */
  fillsDownWithin?: string[];
}

export interface FileFormat<Field extends string, Item> {
  columns: Record<Field, Column>;
  /** The heading row has a column from each of these lists. */
  required: [Field, ...Field[]][];
  /** Throws a `FileProblem` for a row that is wrong. */
  read(row: FileRow<Field>): Item;
}

export function usualHeading(column: Column, language: Language): string {
  return column[language].split(' ')[0] ?? '';
}
