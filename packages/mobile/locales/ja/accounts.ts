import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  privacy: 'プライバシー',
  signIn: {
    tagline: '出欠も、組み合わせも、記録も。\nバドミントンクラブのためのアプリ',
    expired: 'もう一度ログインしてください。未送信の変更はこの端末に残っています。',
    withProvider: '{{name}}でログイン',
    orByMail: 'またはメールアドレスで',
    email: 'メールアドレス',
    emailHint: 'はじめての方も、このまま登録できます。',
    sendCode: '確認コードを送る',
    codeSent: '{{email}} に6桁の確認コードを送りました。10分以内に入力してください。',
    code: '確認コード',
    codeHint: '届かないときは迷惑メールもご確認ください。',
    action: 'ログイン',
    resend: 'コードを再送する',
    resent: '新しいコードを送りました',
    changeAddress: 'アドレスを変更',
    withoutAccount: 'ログインせずに使えるツール',
    tools: {
      scoreboard: 'スコアボード',
      timer: 'タイマー',
      board: '作戦ボード',
      handbook: 'ルールブック',
      shuttle: 'シャトル番号',
    },
  },
  welcome: {
    title: '羽組へようこそ',
    intro: 'クラブの仲間に表示され、組み合わせにも使われます。あとから変更できます。',
    start: 'はじめる',
  },
  profile: {
    title: 'プロフィール',
    name: '表示名',
    nameHint: 'クラブで呼ばれている名前がおすすめです。',
    gender: '性別',
    genderHint: '男子・女子・ミックスの組み合わせに使います。',
    level: 'レベル',
    chooseOne: '1つ選んでください。',
    levels: {
      '1': '始めたばかりで、打ち方を練習中',
      '2': 'ラリーが続き、ルールがわかる',
      '3': '基本ショットとローテーションができる',
      '4': '市区町村の大会で勝てる',
      '5': '都道府県以上の大会で活躍している',
    },
    forTournaments: '大会用の情報',
    resultName: '大会結果に載る氏名',
    resultNameHint: '表示名がニックネームでも、戦績を見つけられます。',
    birthYear: '生まれた年（西暦）',
    birthYearHint: 'シニアの年齢区分に使います。ほかの人には表示されません。',
    region: '都道府県',
    noRegion: '未設定',
  },
  settings: {
    title: '設定',
    language: '言語',
    theme: 'テーマ',
    themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
  },
  signOut: {
    action: 'ログアウト',
    question: 'ログアウトしますか？',
    safe: '記録はアカウントに残り、この端末からは削除されます。',
    unsent_one: '未送信の変更が{{count}}件あります。いまログアウトすると失われます。',
    unsent_other: '未送信の変更が{{count}}件あります。いまログアウトすると失われます。',
  },
};

export const accountErrorTexts = {
  code_malformed: 'メールに届いた6桁の数字を入力してください。',
  code_wrong: 'コードが違います。最新のメールを確認してください。',
  code_expired: 'このコードは使えなくなりました。再送してください。',
  social_sign_in_failed:
    'ログインを確認できませんでした。やり直すか、メールでログインしてください。',
  mail_failed: 'メールを送れませんでした。アドレスを確認するか、あとでお試しください。',
};
