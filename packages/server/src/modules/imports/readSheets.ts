import { stripVTControlCharacters } from 'node:util';
import Encoding from 'encoding-japanese';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { FileProblem } from './FileProblem';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 15 * MAX_FILE_BYTES;

export interface TableFile {
  name: string;
  bytes: Buffer;
}

export interface Sheet {
  name?: string;
  rows: string[][];
}

export const fileTooLarge = {
  en: 'The file is too large. The limit is 10 MB: split it and import the parts.',
  ja: 'ファイルが大きすぎます。上限は10MBです。分割して取り込んでください。',
};

const NEEDS_CLEANING = /[\p{Cc}\p{Cs}\u00a0\u200b]/u;

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  if (typeof cell !== 'string') return cell === null ? '' : JSON.stringify(cell);
  const cleaned = NEEDS_CLEANING.test(cell)
    ? stripVTControlCharacters(cell)
        .replace(/[\t\u00a0]/g, ' ')
        .replace(/(?!\n)[\p{Cc}\p{Cs}\u200b]/gu, '')
    : cell;
  return cleaned.normalize('NFC').trim();
}

function readCsv(bytes: Buffer): Sheet {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimitersToGuess: [',', '\t', ';'],
  });
  const brokenQuote = errors.find(({ type }) => type === 'Quotes');
  if (brokenQuote) {
    throw new FileProblem(
      {
        en: 'A quotation mark (") is not closed, or text follows it. Save the file again as CSV.',
        ja: '引用符（"）の対応が正しくありません。CSV形式で保存し直してください。',
      },
      { row: (brokenQuote.row ?? 0) + 1 },
    );
  }
  return { rows: data.map((row) => row.map(cellText)) };
}

function unpackedSize(zip: Buffer): number {
  let size = 0;
  unzipSync(zip, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (unpackedSize(bytes) <= MAX_UNPACKED_BYTES) {
      const sheets = await readWorkbook(bytes);
      return sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(cellText)),
      }));
    }
  } catch {
    throw new FileProblem({
      en: 'The workbook cannot be opened. Save it again as .xlsx or CSV, without a password.',
      ja: 'ブックを開けません。パスワードを付けずに、.xlsxまたはCSV形式で保存し直してください。',
    });
  }
  throw new FileProblem(fileTooLarge);
}

/** Every cell of a CSV file or workbook, as clean text. */
export async function readSheets({ name, bytes }: TableFile): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new FileProblem(fileTooLarge);
  if (bytes.length === 0)
    throw new FileProblem({ en: 'The file is empty.', ja: 'ファイルが空です。' });
  return /\.xls[xm]?$/i.test(name) ? readXlsx(bytes) : [readCsv(bytes)];
}
