import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'アカウントとデータ',
  export: {
    title: 'データの書き出し',
    hint: 'プロフィール、出欠、メッセージ、記録など、サーバーにあるあなたのデータを1つのJSONファイルにまとめます。',
    action: 'データを書き出す',
  },
  deletion: {
    title: 'アカウントの削除',
    erased: 'プロフィール、記録、出欠、友だち、動画が消去され、すべてのグループを退会します。',
    kept: 'チャットのメッセージは、名前を消したうえでグループに残ります。',
    outcomes: {
      needs_admin: '管理者があなただけです。アカウントを削除する前に引き継いでください。',
      passed_on: '{{name}}さんがオーナーになります。',
      deleted: 'メンバーがあなただけなので、グループも削除されます。',
    },
    handOver: '引き継ぐ人を選ぶ',
    action: 'アカウントを削除',
    confirmTitle: 'アカウントを削除しますか？',
    confirmMessage: 'データはすぐに消去され、すべての端末でログアウトします。元には戻せません。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました',
  },
};

export const privacyErrorTexts = {
  only_admin: '管理者があなただけのグループがあります。先に引き継いでください。',
};
