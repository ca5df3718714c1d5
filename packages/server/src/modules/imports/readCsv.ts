import { isUtf8 } from 'node:buffer';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import type { FileFormat } from './fileFormat';
import { tooManyRows } from './fileLimits';
import { FileProblem } from './FileProblem';
import { findHeadings } from './findHeadings';
import { normalizeCell, type Sheet } from './sheet';

const DELIMITERS = [',', '\t', ';'];
const SAMPLE_ROW_COUNT = 100;

/** Excel's row limit. It exports formatted blank rows too, which `MAX_FILLED_ROWS` ignores. */
const MAX_TOTAL_ROWS = 2 ** 20;

function decodeText(bytes: Buffer): string {
  // The library's own UTF-8 check rejects some control characters, and the result is mojibake.
  const encoding = isUtf8(bytes) ? 'UTF8' : Encoding.detect(bytes, ['SJIS', 'UTF16']);
  if (encoding) return Encoding.convert(bytes, { from: encoding, to: 'UNICODE', type: 'string' });
  throw new FileProblem({
    en: 'The file is not UTF-8 or Shift_JIS text. Save it again as “CSV UTF-8” or .xlsx.',
    ja: '文字コードがUTF-8でもShift_JISでもありません。「CSV UTF-8」または.xlsx形式で保存し直してください。',
  });
}

/**
 * Returns the delimiter that yields the most required columns of `format`. Papa Parse compares
 * row lengths instead, which title rows and decimal commas make unreliable.
 */
function findDelimiter(text: string, format: FileFormat<string, unknown>): string | undefined {
  const missingCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    return findHeadings(data, format).missing.length;
  });
  return DELIMITERS[missingCounts.indexOf(Math.min(...missingCounts))];
}

export function readCsv(bytes: Buffer, format: FileFormat<string, unknown>): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, format),
    // The final newline parses as one more row.
    preview: MAX_TOTAL_ROWS + 2,
  });
  if (meta.truncated) throw new FileProblem(tooManyRows);

  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new FileProblem(
      {
        en: 'A quotation mark (") is not closed, or text follows it. Save the file again as CSV.',
        ja: '引用符（"）の対応が正しくありません。CSV形式で保存し直してください。',
      },
      { row: (quoteError.row ?? 0) + 1 },
    );
  }
  return { rows: data.map((row) => row.map(normalizeCell)) };
}
