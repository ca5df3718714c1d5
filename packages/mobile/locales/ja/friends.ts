import type { friends as english } from '../en/friends';

export const friends: typeof english = {
  title: '友だち',
  add: '友だちを追加',
  toFriends: '友だち一覧へ',
  empty: 'まだ友だちが登録されていません',
  emptyHint: 'QRコードやリンクを交換するか、グループのメンバー一覧から申請しましょう。',
  sections: {
    received: '届いた申請',
    accepted: '友だち一覧',
    sent: '申請中',
    blocked: 'ブロック中',
  },
  request: '友だち申請を送る',
  requestSent: '友だち申請を送りました',
  withdraw: '友だち申請を取り消す',
  acceptRequest: '友だち申請を承認する',
  accept: '承認',
  decline: '申請を断る',
  nowFriends: '友だちになりました',
  remove: '友だちから外す',
  removeTitle: '{{name}}さんを友だちから外しますか？',
  removeMessage: '相手には通知されません。一緒に参加しているグループはそのままです。',
  block: 'ブロック',
  blockTitle: '{{name}}さんをブロックしますか？',
  blockMessage:
    '相手のメッセージと申請が表示されなくなり、友だちも解除されます。相手には通知されません。「友だち」の画面から元に戻せます。',
  unblock: 'ブロック解除',
  standing: {
    none: '友だちになると、管理しているグループにお互いを追加できます。',
    sent: '申請を送りました。承認をお待ちください。',
    received: '友だち申請が届いています。',
    accepted: '友だちに登録されています。',
    self: 'これはあなた自身のリンクです。相手に送ってください。',
  },
  link: {
    title: 'マイQRコード',
    hint: '読み取った人が、あなたに友だち申請を送れます',
    greeting: '{{name}}です。羽組で友だちになりましょう。',
    renew: 'QRコードを作り直す',
    renewTitle: 'QRコードを作り直しますか？',
    renewMessage: '今のリンクとQRコードは使えなくなります。友だちはそのままです。',
    renewConfirm: '作り直す',
    dead: 'このリンクは使えません',
    deadHint: '新しいリンクかQRコードを送ってもらってください。',
  },
  toGroup: {
    add: 'グループに追加',
    alreadyMember: '参加済み',
    added_one: '{{count}}人を追加しました',
    added_other: '{{count}}人を追加しました',
  },
};

export const friendErrorTexts = {
  friend_link_expired: 'このリンクは使えません。新しいリンクを送ってもらってください。',
  not_a_friend: '友だちではなくなった人が含まれています。招待リンクを送ってください。',
  person_is_you: 'あなた自身のアカウントです。',
  person_blocked: 'ブロック中の相手です。先に「友だち」の画面で解除してください。',
};
