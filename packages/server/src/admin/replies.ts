import { stringify } from 'csv-stringify/sync';
import type { ReactElement } from 'react';

interface Redirect {
  reply: 'redirect';
  to: string;
  notice?: string;
}

interface Download {
  reply: 'download';
  fileName: string;
  content: string;
}

/** What a handler answers with. An element is sent as HTML. */
export type ConsoleReply = ReactElement | Redirect | Download;

/** Sends the browser on, with a sentence for the top of the next page. */
export function redirect(to: string, notice?: string): Redirect {
  return { reply: 'redirect', to, notice };
}

/** A CSV file that Excel opens as UTF-8, in which no cell can run as a formula. */
export function csvDownload(fileName: string, rows: (string | number | null)[][]): Download {
  const content = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return { reply: 'download', fileName, content };
}
