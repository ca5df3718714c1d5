import type { handbook as english } from '../en/handbook';

export const handbook: typeof english = {
  title: 'ルール・審判ハンドブック',
  search: 'ルールやコールを検索',
  nothingFound: '該当する記事がありません',
  searchHint: '「ネット」「サーブ」など、短い言葉で試してください。',
  firstReads: 'はじめて主審をする方へ',
  readNext: '次に読む',
  basis:
    '2027年1月時点の競技規則をやさしく解説しています。大会独自のルールがある場合は、そちらが優先です。',
  categories: {
    scoring: '得点と試合の流れ',
    service: 'サービス',
    faults: 'フォルト',
    lets: 'レット',
    court: 'コートとライン',
    calls: '主審のコール',
    roles: '審判の役割',
  },
  zoneKey: '明るい部分がインです。',
  linesDiagram: '6本のラインに番号を付けたコート図',
  serviceOrder: {
    start: '{{server}}が{{court}}から最初のサービス。',
    held: '{{first}}・{{second}}組が得点して左右を交替。{{server}}が続けて{{court}}から。',
    regained: '{{first}}・{{second}}組が得点。誰も動かず、{{court}}にいる{{server}}がサービス。',
    right: '右',
    left: '左',
  },
};
