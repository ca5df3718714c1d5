import type { costs as english } from '../en/costs';

export const costs: typeof english = {
  title: '費用',
  add: '費用を記録',
  edit: '費用を編集',
  amount: '金額',
  category: '分類',
  categories: { shuttle: 'シャトル', string: 'ガット', equipment: '用具', other: 'その他' },
  memo: 'メモ',
  thisMonth: '今月',
  allTime: '累計',
  sixMonths: '6か月の推移',
  byCategory: '分類ごとの合計',
  empty: '費用の記録はまだありません',
  emptyMonth: 'この月の費用はありません',
  emptyHint: 'シャトル・ガット・用具などの費用を記録しましょう。',
  ofRestring:
    '「{{racket}}」の張り替え代です。変更は張り替えの記録にも反映されます。削除しても張り替えの記録は残ります。',
};
