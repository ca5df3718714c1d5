export interface WrittenPlayer {
  name: string;
  /** What stood in brackets after the name. */
  club: string;
}

const BRACKETS = /[（(【[]([^（(【[\]】)）]*)[）)】\]]/g;
const PLAIN_SEPARATOR = /[/／、&＆;；\n]| and /;
const KATAKANA_WORD = /^[ァ-ヺーｦ-ﾟ]+$/;
const LATIN_WORD = /^[a-z'.-]+$/i;

const split = (text: string, separator: RegExp): string[] =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

function splitNames(text: string): string[] {
  const plain = split(text, PLAIN_SEPARATOR);
  if (plain.length !== 1) return plain;

  // A dot or a comma also stands inside one name: ジョン・スミス, "Smith, John".
  const dotted = split(text, /[・･·,，]/);
  const isOneName = [KATAKANA_WORD, LATIN_WORD].some((word) => dotted.every((p) => word.test(p)));
  if (isOneName) return plain;
  if (dotted.length > 1) return joinKatakanaWords(dotted);

  // 山田 太郎 鈴木 一郎 is a pair, while 山 田 太 郎 is one name spread to fill its cell.
  const words = split(text, /\s/);
  const isPair =
    words.length === 4 && words.join('').length > 5 && !words.some((w) => LATIN_WORD.test(w));
  return isPair ? [words.slice(0, 2).join(' '), words.slice(2).join(' ')] : plain;
}

function joinKatakanaWords(parts: string[]): string[] {
  const names: string[] = [];
  parts.forEach((part, index) => {
    const continues = KATAKANA_WORD.test(part) && KATAKANA_WORD.test(parts[index - 1] ?? '');
    names.push(continues ? `${names.pop()}・${part}` : part);
  });
  return names;
}

/** Finds the people in one cell of a result sheet, such as 山田 太郎（青葉）・鈴木 一郎（若葉）. */
export function splitPlayers(cell: string): WrittenPlayer[] {
  const clubs = Array.from(cell.matchAll(BRACKETS), ([, club = '']) => club.trim());
  // With a club after each name, the brackets themselves part the names.
  const names =
    clubs.length > 1
      ? split(cell.replace(BRACKETS, '\n').replace(/\n\s*[・･·,，]/g, '\n'), PLAIN_SEPARATOR)
      : splitNames(cell.replace(BRACKETS, ' '));
  return names.map((name, index) => ({
    name: name.replace(/\s+/g, ' '),
    club: clubs[index] ?? clubs[0] ?? '',
  }));
}
