import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  empty: 'まだメッセージがありません',
  emptyHint: 'ひとこと送ってみましょう。グループの全員に届きます。',
  message: 'メッセージ',
  needsNetwork: 'オフラインでは送信できません',
  send: '送信',
  sending: '送信中',
  notSent: '未送信',
  length: '{{length}} / {{max}}文字',
  tooLong: '長すぎて送信できません（{{length}} / {{max}}文字）',
  loadOlder: '以前のメッセージを読み込む',
  deletedMessage: 'メッセージは削除されました',
  deletedAccount: '削除されたアカウント',
  reported: '報告あり',
  delete: {
    action: 'メッセージを削除',
    title: 'このメッセージを削除しますか？',
    message: 'グループ全員の画面から消えます。',
    confirm: '削除する',
  },
  report: {
    action: '管理者に報告',
    title: 'このメッセージを報告しますか？',
    message: 'グループの管理者に確認を依頼します。誰が報告したかは伝わりません。',
    confirm: '報告する',
    done: '管理者に報告しました',
  },
  reports: {
    title: '報告されたメッセージ',
    count_one: '報告されたメッセージ {{count}}件',
    count_other: '報告されたメッセージ {{count}}件',
    keep: '問題なし',
    empty: '未確認の報告はありません',
    emptyHint: 'メンバーが報告したメッセージは、ここに表示されます。',
  },
};
