import type { FileFormat } from './fileFormat';
import { fileTooLarge, MAX_FILE_BYTES } from './fileLimits';
import { FileProblem } from './FileProblem';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { Sheet } from './sheet';

export interface TableFile {
  name: string;
  bytes: Buffer;
}

/** Returns every cell of a CSV file or workbook as normalized text. */
export async function readSheets(
  { name, bytes }: TableFile,
  format: FileFormat<string, unknown>,
): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new FileProblem(fileTooLarge);
  if (bytes.length === 0) {
    throw new FileProblem({ en: 'The file is empty.', ja: 'ファイルが空です。' });
  }
  return /\.xls[xm]?$/i.test(name) ? readXlsx(bytes) : [readCsv(bytes, format)];
}
