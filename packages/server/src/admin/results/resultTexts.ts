import { defineTexts } from '../texts';

export const resultTexts = defineTexts({
  en: {
    title: 'Results',
    subtitle: 'Players whose names match are asked to confirm them in the app.',
    import: 'Import results',
    importSenior: 'Import senior results',
    columnsHint:
      'A division, a placing (優勝, 準優勝, 3位, ベスト8, 1, Top 8) and a name. A pair may share one cell or take two.',
    seniorColumnsHint:
      'A division with its age bracket and discipline (45歳以上男子ダブルス, 45MD), a placing and a name. A prefecture tells namesakes apart.',
    tournament: 'Tournament',
    date: 'Date',
    onlyIfAbsent: 'Needed if the file has no such column.',
    division: 'Division',
    placing: 'Placing',
    players: 'Players',
    season: (year: number) => `${year} season`,
    count: 'Results',
    resultCount: (count: number) =>
      `${count.toLocaleString('en')} ${count === 1 ? 'result' : 'results'}`,
    ranked: 'Senior ranking',
    published: 'Published here',
    deleteImported: 'Delete imported results',
    confirmDeleteAll:
      'Delete this tournament’s imported results? They leave every history and the ranking.',
    confirmDelete: (names: string) => `Delete the result of ${names}?`,
    empty: 'No results yet',
    emptyHint: 'Publish a finished tournament, or import the results of one held elsewhere.',
  },
  ja: {
    title: '大会結果',
    subtitle: '名前が一致した選手には、アプリで本人かどうかの確認が表示されます。',
    import: '大会結果を取り込む',
    importSenior: 'シニア大会の結果を取り込む',
    columnsHint:
      '種目・順位（優勝、準優勝、3位、ベスト8など）・氏名の列が必要です。ペアは1つのセルでも、2列に分けてもかまいません。',
    seniorColumnsHint:
      '年齢区分を含む種目（45歳以上男子ダブルス、45MDなど）・順位・氏名の列が必要です。都道府県の列があると、同姓同名の選手を区別できます。',
    tournament: '大会名',
    date: '開催日',
    onlyIfAbsent: 'ファイルにこの列がない場合に入力します。',
    division: '種目',
    placing: '順位',
    players: '選手',
    season: (year) => `${year}年度`,
    count: '件数',
    resultCount: (count) => `${count.toLocaleString('ja')}件`,
    ranked: 'ランキング対象',
    published: '大会から公開',
    deleteImported: '取り込んだ結果を削除',
    confirmDeleteAll:
      'この大会の取り込んだ結果をすべて削除しますか？選手の履歴とランキングからも消えます。',
    confirmDelete: (names) => `${names}の結果を削除しますか？`,
    empty: '結果はまだありません',
    emptyHint: '終了した大会の結果を公開するか、ほかで開催された大会の結果を取り込んでください。',
  },
});
