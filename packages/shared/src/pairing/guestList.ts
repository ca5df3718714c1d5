import type { Gender } from '../api/fields';

export interface ListedGuest {
  name: string;
  gender?: Gender;
  level?: number;
}

const LIST_MARK = /^(?:[-*•・●○■□◆◇①-⑳]|[(（]?[0-9０-９]{1,3}[.．)）:：\s])\s*/;
const NUMBER = /^[0-9０-９]+$/;
/** `佐藤（女）` or `佐藤 女 3`. A bare letter or digit after a name, as in `Guest 2`, is part of it. */
const ANNOTATION = /[\s(（]+(男性?|女性?)\s*([1-5１-５])?[)）]?$/;
/** `Aiko f 3`. The level is required, because a lone letter may be an initial. */
const LATIN_ANNOTATION = / ([mf]) ([1-5])$/i;
const LIST_LABEL = /^(?:参加者?|メンバー|ゲスト|players|guests|attending)\s*[:：]\s*/i;
const NAME_HEADING = /^(?:names?|players?|お?名前|氏名|参加者)$/i;
const GENDER_WORDS: [RegExp, Gender][] = [
  [/^(m|male|man|男|男性|男子)$/i, 'm'],
  [/^(f|female|woman|女|女性|女子)$/i, 'f'],
];

/**
 * Reads names as they are pasted from a chat or a spreadsheet: one a line or apart by commas, with
 * or without bullets and numbers. A gender or a level in the cells after a name belongs to it.
 */
export function parseGuestList(text: string): ListedGuest[] {
  return text
    .normalize('NFC')
    .split(/[\r\n]+/)
    .flatMap(parseLine);
}

function parseLine(line: string): ListedGuest[] {
  const guests: ListedGuest[] = [];
  const cells = cellsOf(line);
  const isHeaderRow = cells.some((cell) => NAME_HEADING.test(cell));
  if (isHeaderRow) return guests;
  for (const cell of cells) {
    const last = guests[guests.length - 1];
    const plain = cell.normalize('NFKC');
    const gender = GENDER_WORDS.find(([word]) => word.test(plain))?.[1];
    if (last && gender) last.gender = gender;
    else if (last && /^[1-5]$/.test(plain)) last.level = Number(plain);
    else if (!NUMBER.test(cell) || cell === line.trim()) guests.push({ name: cell });
  }
  return guests;
}

function cellsOf(line: string): string[] {
  return line
    .split(/[\t,、，;]/)
    .map((cell) =>
      cell
        .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
        .trim()
        .replace(/^"\s*(.*?)\s*"$/, '$1')
        .replace(LIST_MARK, '')
        .replace(LIST_LABEL, ''),
    )
    .flatMap((cell) => cell.split(ANNOTATION))
    .flatMap((cell = '') => cell.split(LATIN_ANNOTATION))
    .filter(Boolean);
}
