import { isDeepStrictEqual } from 'node:util';
import { entryNamesSchema, splitPlayers, type EntryNames, type PlayKind } from '@hanekumi/shared';
import Papa from 'papaparse';
import { findHeadings } from '../../modules/imports/findHeadings';
import { normalizeCell } from '../../modules/imports/sheet';
import { resultColumns, type ResultField } from '../../modules/results/resultColumns';

type CellsProblem = 'missingName' | 'numericName' | 'tooManyColumns' | 'tooLong';

const SINGLES_FIELDS: ResultField[] = ['players', 'club'];
const PAIR_FIELDS: ResultField[] = ['players', 'partner', 'club'];

/** Cells pasted from a spreadsheet are separated by tabs, and may contain commas. */
function splitCells(line: string): string[] {
  const delimiter = line.includes('\t') ? '\t' : ',';
  const text = delimiter === ',' ? line.replace(/[，、;]/g, ',') : line;
  return Papa.parse<string[]>(text, { delimiter }).data.flat().map(normalizeCell);
}

/** Gives each name a cell, if the first cell holds a pair such as 佐藤 健・鈴木 誠（青葉BC）. */
function splitPairCell(cells: string[]): string[] {
  const [player, partner, thirdPlayer] = splitPlayers(cells[0] ?? '');
  if (!player || !partner || thirdPlayer) return cells;
  const [club = player.club, ...extraCells] = cells.slice(1).filter(Boolean);
  return [player.name, partner.name, club, ...extraCells];
}

/** Reads `row` in the order player, partner (unless `kind` is singles), club. */
function readNames(row: string[], kind: PlayKind): EntryNames | CellsProblem {
  const cells = kind === 'singles' ? row : splitPairCell(row);
  const names = cells.slice(0, kind === 'singles' ? 1 : 2);
  const [playerName, partnerName] = names;
  const [club, ...extraCells] = cells.slice(names.length).filter(Boolean);

  if (!playerName || (kind !== 'singles' && !partnerName)) return 'missingName';
  if (names.some((name) => /^\p{N}+$/u.test(name))) return 'numericName';
  if (extraCells.length > 0) return 'tooManyColumns';
  return entryNamesSchema.safeParse({ playerName, partnerName, club }).data ?? 'tooLong';
}

/** Reads typed or pasted lines. A header line, if there is one, selects the columns. */
export function readEntryLines(
  text: string,
  kind: PlayKind,
): { line: number; names: EntryNames }[] | { line: number; problem: CellsProblem } {
  const rows = text.split('\n').map(splitCells);
  const header = findHeadings<ResultField>(rows, {
    columns: resultColumns,
    required: [['players']],
  });
  const hasHeader = header.missing.length === 0;
  const fields = kind === 'singles' ? SINGLES_FIELDS : PAIR_FIELDS;
  const columnIndexes = fields.flatMap((field) => header.positions.get(field) ?? -1);

  const entries = [];
  for (const [index, row] of rows.entries()) {
    const isHeader = hasHeader && isDeepStrictEqual(row, rows[header.rowIndex]);
    if (isHeader || !row.some(Boolean)) continue;
    const cells = hasHeader ? columnIndexes.map((columnIndex) => row[columnIndex] ?? '') : row;
    const names = readNames(cells, kind);
    if (typeof names === 'string') return { line: index + 1, problem: names };
    entries.push({ line: index + 1, names });
  }
  return entries.length > 0 ? entries : { line: 1, problem: 'missingName' };
}
