import type { system as english } from '../en/system';

export const system: typeof english = {
  draftRestored: '保存していない入力内容を復元しました。',
  needsNetwork: {
    title: 'インターネット接続が必要です',
    message: 'つながると自動で読み込みます。',
  },
  noSuchPage: {
    title: 'ページが見つかりません',
    message: 'リンクが間違っているか、古くなっている可能性があります。',
    action: 'ホームへ',
  },
  failure: {
    unreachable: 'サーバーに接続できません。通信状況を確認してもう一度お試しください。',
    timeout: 'サーバーから応答がありません。もう一度お試しください。',
    storageFull: '端末の空き容量が足りず保存できません。空きを作ってお試しください。',
    unknown: 'うまくいきませんでした。もう一度お試しください。',
  },
  validation: {
    required: '入力してください。',
    invalid: '入力内容を確認してください。',
    email: 'name@example.com の形式で入力してください。',
    number: '数字で入力してください。',
    wholeNumber: '整数で入力してください。',
    tooLong: '{{limit}}文字以内で入力してください。',
    tooBig: '{{limit}}以下にしてください。',
    tooSmall: '{{limit}}以上にしてください。',
  },
  unsent: {
    title: '未送信の変更',
    none: 'すべて送信済みです',
    noneHint: 'オフライン中の変更は、つながるまでここで待機します。',
    waiting: '送信待ち',
    waitingHint: 'この端末に保存済みです。つながると自動で送信します。',
    refused: '要確認',
    refusedCount_one: '確認が必要な変更が{{count}}件あります。',
    refusedCount_other: '確認が必要な変更が{{count}}件あります。',
    review: '確認する',
    fix: '修正する',
    discardQuestion: 'この変更を破棄しますか？',
  },
};

export const systemErrorTexts = {
  invalid_input: '入力内容に誤りがあります。確認してもう一度お試しください。',
  malformed_request: '送信内容を読み取れませんでした。アプリを更新してお試しください。',
  unauthorized: 'もう一度ログインしてください。',
  forbidden: '権限がありません。グループの管理者にご相談ください。',
  not_found: '削除されたか、閲覧できなくなっています。',
  out_of_sequence: 'ほかの変更を送信中だったため、保存していません。もう一度お試しください。',
  too_large: '一度に送信できる量を超えています。内容を減らしてください。',
  rate_limited: '操作の回数が多すぎます。しばらく待ってからお試しください。',
  internal: 'サーバーで問題が発生しました。少し待ってからお試しください。',
  storage_full: 'サーバーの空き容量が足りません。短い動画にするか、時間をおいてお試しください。',
  unavailable: 'ただいまサーバーを利用できません。少し待ってからお試しください。',
};
