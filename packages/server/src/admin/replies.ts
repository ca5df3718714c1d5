import type { ReactElement } from 'react';
import { excelCsv } from '../utils/excelCsv';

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

export function csvDownload(fileName: string, rows: (string | number | null)[][]): Download {
  return { reply: 'download', fileName, content: excelCsv(rows) };
}
