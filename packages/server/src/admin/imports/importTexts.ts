import { defineTexts } from '../texts';

const rows = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'row' : 'rows'}`;

export const importTexts = defineTexts({
  en: {
    file: 'File',
    fileHint: 'CSV (UTF-8 or Shift_JIS) or Excel (.xlsx), up to 10 MB.',
    noFile: 'Choose a file.',
    preview: 'Preview',
    format: 'What the file needs',
    formatHint:
      'Headings may be Japanese or English, in any order, under title rows. Importing a file again adds no duplicates.',
    template: 'Download a template',
    notImported: 'Nothing was imported. Fix the file and choose it again.',
    problems: 'Problems',
    moreProblems: 'Reading stopped here, so there may be more.',
    row: 'Row',
    problem: 'Problem',
    rowsRead: 'Rows read',
    newRows: 'New',
    knownRows: 'Already known',
    notSavedYet: 'Nothing is saved until you import. Known rows are updated, not added again.',
    skippedSheets: (names: string[]) => `Sheets left out for lack of headings: ${names.join(', ')}`,
    firstRows: (count: number) => `The first ${rows(count)}`,
    commit: (count: number) => `Import ${rows(count)}`,
    imported: (count: number) => `Imported ${rows(count)}.`,
  },
  ja: {
    file: 'ファイル',
    fileHint: 'CSV（UTF-8・Shift_JIS）またはExcel（.xlsx）、10MBまで。',
    noFile: 'ファイルを選択してください。',
    preview: '内容を確認',
    format: 'ファイルの形式',
    formatHint:
      '見出しは日本語・英語のどちらでもよく、列の順番は自由です。見出しの上にタイトル行があっても読み取れます。同じファイルを取り込み直しても重複しません。',
    template: 'ひな形をダウンロード',
    notImported: '取り込みは行われていません。ファイルを修正して、もう一度選択してください。',
    problems: '修正が必要な箇所',
    moreProblems: 'ここで読み取りを中止しました。ほかにも修正が必要な場合があります。',
    row: '行',
    problem: '内容',
    rowsRead: '読み取った行',
    newRows: '新規',
    knownRows: '登録済み・重複',
    notSavedYet: '取り込むまでは保存されません。登録済みの行は、追加せずに更新します。',
    skippedSheets: (names) => `見出しがないため取り込まないシート：${names.join('、')}`,
    firstRows: (count) => `先頭の${count}行`,
    commit: (count) => `${count.toLocaleString('ja')}行を取り込む`,
    imported: (count) => `${count.toLocaleString('ja')}行を取り込みました。`,
  },
});
