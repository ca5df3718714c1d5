import type { Language } from '../api/fields';

export interface CallWords {
  number: (points: number) => string;
  /** Joins the two numbers of a score. */
  dash: string;
  comma: string;
  fullStop: string;
  and: string;
  all: string;
  play: string;
  serviceOver: string;
  stake: { game: string; match: string };
  interval: string;
  changeEnds: string;
  twentySeconds: string;
  game: string;
  firstGame: string;
  secondGame: string;
  finalGame: string;
  match: string;
  wonBy: string;
  oneGameAll: string;
  onMyRight: string;
  onMyLeft: string;
  toServe: string;
  to: string;
}

const KANA_BELOW_TWENTY = (
  'ラブ ワン ツー スリー フォー ファイブ シックス セブン エイト ナイン テン イレブン トゥエルブ ' +
  'サーティーン フォーティーン フィフティーン シックスティーン セブンティーン エイティーン ナインティーン'
).split(' ');
const KANA_TENS = ['', '', 'トゥエンティ', 'サーティ', 'フォーティ', 'フィフティ'];

function kanaNumber(points: number): string {
  const ones = points % 10;
  return (
    KANA_BELOW_TWENTY[points] ??
    [KANA_TENS[Math.floor(points / 10)], ones > 0 ? KANA_BELOW_TWENTY[ones] : ''].join('')
  );
}

/** Umpires in Japan use the English terms, so the Japanese is their reading in katakana. */
export const CALL_WORDS: Record<Language, CallWords> = {
  en: {
    number: (points) => (points === 0 ? 'love' : String(points)),
    dash: '–',
    comma: ', ',
    fullStop: '. ',
    and: ' and ',
    all: 'all',
    play: 'play',
    serviceOver: 'service over',
    stake: { game: 'game point', match: 'match point' },
    interval: 'interval',
    changeEnds: 'change ends',
    twentySeconds: '20 seconds',
    game: 'game',
    firstGame: 'first game',
    secondGame: 'second game',
    finalGame: 'final game',
    match: 'match',
    wonBy: 'won by',
    oneGameAll: 'one game all',
    onMyRight: 'on my right',
    onMyLeft: 'on my left',
    toServe: 'to serve',
    to: 'to',
  },
  ja: {
    number: kanaNumber,
    dash: '・',
    comma: '、',
    fullStop: '。',
    and: '・',
    all: 'オール',
    play: 'プレー',
    serviceOver: 'サービスオーバー',
    stake: { game: 'ゲームポイント', match: 'マッチポイント' },
    interval: 'インターバル',
    changeEnds: 'チェンジエンズ',
    twentySeconds: '20秒',
    game: 'ゲーム',
    firstGame: 'ファーストゲーム',
    secondGame: 'セカンドゲーム',
    finalGame: 'ファイナルゲーム',
    match: 'マッチ',
    wonBy: 'ワンバイ',
    oneGameAll: 'ワンゲームオール',
    onMyRight: 'オンマイライト',
    onMyLeft: 'オンマイレフト',
    toServe: 'トゥサーブ',
    to: 'トゥ',
  },
};
