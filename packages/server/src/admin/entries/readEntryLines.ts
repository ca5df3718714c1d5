import { entryNamesSchema, type EntryNames, type PlayKind } from '@hanekumi/shared';

interface LineProblem {
  line: number;
  problem: 'missingName' | 'tooManyColumns' | 'tooLong';
}

/** Reads typed lines, or rows pasted from a spreadsheet, whose cells may hold commas. */
export function readEntryLines(
  text: string,
  kind: PlayKind,
): { line: number; names: EntryNames }[] | LineProblem {
  const read = [];
  for (const [index, row] of text.split('\n').entries()) {
    const line = index + 1;
    const cells = row.split(row.includes('\t') ? '\t' : /[,，、]/).map((cell) => cell.trim());
    if (!row.trim()) continue;

    const [playerName, partnerName] = cells.splice(0, kind === 'singles' ? 1 : 2);
    const [club, ...spare] = cells;
    if (!playerName || (kind !== 'singles' && !partnerName))
      return { line, problem: 'missingName' };
    if (spare.some(Boolean)) return { line, problem: 'tooManyColumns' };
    const { data: names } = entryNamesSchema.safeParse({ playerName, partnerName, club });
    if (!names) return { line, problem: 'tooLong' };
    read.push({ line, names });
  }
  return read;
}
