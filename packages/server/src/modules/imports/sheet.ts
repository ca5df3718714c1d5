import { stripVTControlCharacters } from 'node:util';

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string;
  rows: string[][];
}

const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cs}\u00a0\u200b]/u;

/** Converts a parsed cell to trimmed NFC text, with no control character but the newline. */
export function normalizeCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  if (typeof cell !== 'string') return cell === null ? '' : JSON.stringify(cell);
  const visibleText = INVISIBLE_CHARACTER.test(cell)
    ? stripVTControlCharacters(cell)
        .replace(/[\t\u00a0]/g, ' ')
        .replace(/(?!\n)[\p{Cc}\p{Cs}\u200b]/gu, '')
    : cell;
  return visibleText.normalize('NFC').trim();
}
