import { stringify } from 'csv-stringify/sync';

/** CSV that Japanese Excel opens as UTF-8, and in which no cell can run as a formula. */
export function excelCsv(rows: (string | number | null)[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}
