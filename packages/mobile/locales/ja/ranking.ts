import type { ranking as english } from '../en/ranking';

export const ranking: typeof english = {
  title: 'シニアランキング',
  finals: 'ファイナルズ',
  daysToGo_one: 'あと{{count}}日',
  daysToGo_other: 'あと{{count}}日',
  today: '本日開催',
  finished: '終了しました',
  venue: '会場',
  guidelines: '大会要項',
  officialPage: '公式ページ',
  ageBracket: '年齢区分',
  season: '年度',
  seasonName: '{{year}}年度',
  discipline: '種目',
  disciplines: { ms: '男子単', ws: '女子単', md: '男子複', wd: '女子複', xd: '混合複' },
  unofficial: '非公式',
  unofficialNote:
    'このランキングは非公式です。公開されたシニア大会の結果を上のポイント表で集計したもので、出場資格やシードとは関係ありません。',
  yourName: 'あなたの名前',
  rank: '{{rank}}位',
  points: '{{points}} pt',
  pointsTable: 'ポイント表',
  empty: 'まだ結果がありません',
  emptyHint: '年齢区分・種目・年度を変えてみてください。',
  noSeasonsHint: '大会の結果が公開されると、ランキングが表示されます。',
};
