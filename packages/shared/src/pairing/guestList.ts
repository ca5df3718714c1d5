import type { Gender } from '../api/fields';

export interface ListedGuest {
  name: string;
  gender?: Gender;
  level?: number;
}

const CELL_SEPARATORS = [
  /[\t,，、､;；。①-⑳]/,
  // A slash, unless it is part of a date.
  /[/／](?![0-9０-９])/,
  // A middle dot before kanji or hiragana. Before katakana it is part of a foreign name.
  /・(?=[ぁ-ん一-龯])/,
  // The space before the next number or mention, as in `1. Aiko 2. Ben` and `@Aiko @Ben`.
  /\s(?=[0-9０-９]{1,3}[.．)）]|[@＠])/,
];
/** Each captures a gender and a level. A bare letter or digit, as in `Guest 2`, is part of a name. */
const ANNOTATIONS = [
  /[(（]\s*([mf]|[男女][性子]?)[\s,，、・]*([1-5１-５]?)\s*[)）]/gi,
  /\s([男女][性子]?)\s*([1-5１-５]?)(?=$|[\s,，、])/g,
  / ([mf]) ([1-5])(?=$|[\s,])/gi,
];
const LIST_MARK =
  /^(?:[-*•・●○■□◆◇@＠]|(?:[(（[#]|No\.)?[0-9０-９]{1,3}(?: -|[.．)）\]:：\s]))\s*/i;
const LIST_LABEL = /^(?:参加者?|メンバー|ゲスト|players|guests|attending)\s*[:：]\s*/i;
const HEADING =
  /^[【[]?(?:names?|players?|お?名前|氏名|参加者|メンバー)\s*(?:[(（].*[)）])?[】\]]?$/i;
const HONORIFIC = /\s*さん$/;
const NUMBER = /^[0-9０-９]+$/;
const RULE_LINE = /^[-=_~*ー―─＝〜～\s]*$/;
const JAPANESE_WORD = /^[ぁ-ヿ一-龯々﨑]+$/;
const GENDER_WORDS: [RegExp, Gender][] = [
  [/^(m|male|man|男|男性|男子)$/i, 'm'],
  [/^(f|female|woman|女|女性|女子)$/i, 'f'],
];

/**
 * Reads names as they are pasted from a chat or a spreadsheet: one a line or several, with or
 * without bullets and numbers. A gender or a level in the cells after a name belongs to it.
 */
export function parseGuestList(text: string): ListedGuest[] {
  const lines = text
    .normalize('NFC')
    .trim()
    .split(/[\r\n]+/);
  // Among several lines, three words are more likely one name and a remark.
  const maxNameWordCount = lines.length === 1 ? 2 : 3;
  return lines.flatMap((line) => parseLine(line, maxNameWordCount));
}

function parseLine(line: string, maxNameWordCount: number): ListedGuest[] {
  if (NUMBER.test(line.trim())) return [{ name: line.trim() }];
  const cells = splitCells(line, maxNameWordCount);
  if (cells.some((cell) => HEADING.test(cell))) return [];

  const guests: ListedGuest[] = [];
  for (const cell of removeRowNumbers(cells)) {
    const last = guests.at(-1);
    const gender = parseGender(cell);
    if (last && gender) last.gender = gender;
    else if (last && /^[1-5１-５]$/.test(cell)) last.level = Number(cell.normalize('NFKC'));
    else if (!NUMBER.test(cell)) guests.push({ name: cell });
  }
  return guests;
}

function parseGender(cell: string): Gender | undefined {
  return GENDER_WORDS.find(([pattern]) => pattern.test(cell.normalize('NFKC')))?.[1];
}

/** In a line that starts with a number, as in `1, Aiko, 2, Ben`, the next numbers are not levels. */
function removeRowNumbers(cells: string[]): string[] {
  const numbers = cells.map((cell) => Number(cell.normalize('NFKC')));
  let expectedNumber = numbers[0]!;
  return cells.filter((_, index) => {
    const nextCell = cells[index + 1];
    const isRowNumber = numbers[index] === expectedNumber && nextCell && !parseGender(nextCell);
    if (isRowNumber) expectedNumber++;
    return !isRowNumber;
  });
}

function splitCells(line: string, maxNameWordCount: number): string[] {
  const annotated = ANNOTATIONS.reduce((text, pattern) => text.replace(pattern, ',$1,$2,'), line);
  const cells = CELL_SEPARATORS.reduce(
    (parts, separator) => parts.flatMap((part) => part.split(separator)),
    [annotated],
  );
  return cells
    .map(removeMarks)
    .flatMap((cell) => splitJapaneseNames(cell, maxNameWordCount))
    .map((cell) => cell.replace(/\s+/g, ' ').replace(HONORIFIC, '').trim())
    .filter((cell) => !RULE_LINE.test(cell));
}

function removeMarks(cell: string): string {
  return cell
    .replace(/[\p{Cc}\u200b]/gu, ' ')
    .trim()
    .replace(/^"\s*(.*?)\s*"$/, '$1')
    .replace(LIST_MARK, '')
    .replace(LIST_LABEL, '')
    .replace(LIST_MARK, '');
}

/** Where a cell has spaces of both widths, the full-width ones separate the names. */
function splitJapaneseNames(cell: string, maxNameWordCount: number): string[] {
  const words = cell.split(/\s+/);
  const isList = words.length > maxNameWordCount && words.every((word) => JAPANESE_WORD.test(word));
  if (!isList) return [cell];
  return cell.includes('\u3000') ? cell.split('\u3000') : words;
}
