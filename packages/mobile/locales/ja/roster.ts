import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  title: '名簿メンバー',
  tag: '名簿',
  add: '名簿に追加',
  edit: '名簿を編集',
  empty: 'アプリを使わない人も登録できます',
  emptyHint: '生徒やスマホのない方の出欠を管理者が代わりに入力し、組み合わせに加えられます。',
  name: '名前',
  saveAndAdd: '保存して続けて追加',
  saved: '{{name}}さんを名簿に保存しました',
  remove: '名簿から外す',
  removeQuestion: '{{name}}さんを名簿から外しますか？',
  removeEffect: 'これまでの出欠の記録も削除されます。',
};
