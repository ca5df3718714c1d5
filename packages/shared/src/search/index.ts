import { looseNameKey } from '../japan/nameKeys';

const KATAKANA_TO_HIRAGANA = 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0);

/** Evens out width, case and kana, so that `ｻｰﾌﾞ`, `サーブ` and `さーぶ` are one word. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

/** Whether `name` contains `query`, ignoring spaces, width, case, kana type and variant kanji. */
export function matchesSearch(name: string, query: string): boolean {
  return foldForSearch(looseNameKey(name)).includes(foldForSearch(looseNameKey(query)));
}
