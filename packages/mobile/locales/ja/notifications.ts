import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'お知らせ',
  unread: '未読',
  open: '開く',
  markAllRead: 'すべて既読にする',
  empty: 'お知らせはありません',
  emptyHint: '予定の追加や変更、動画の完成をここでお知らせします。',
  alertsOff: 'この端末では通知がオフになっています。',
  turnOn: '通知をオンにする',
  settings: '通知の設定',
  mail: 'メールでも受け取る',
  mailHint: '5分たってもアプリに届かないお知らせをメールで送ります。',
  tellMe: '通知する内容',
  mutedHint: 'オフにした内容も、お知らせの一覧には表示されます。',
  kinds: {
    event_created: '予定の追加',
    event_changed: '予定の変更',
    event_cancelled: '予定の中止',
    waitlist_promoted: 'キャンセル待ちの繰り上げ',
    answer_reminder: '出欠のリマインド',
    video_done: '動画カットの完了',
    video_failed: '動画カットの失敗',
    friend_request: '友だち申請',
    added_to_group: 'グループへの追加',
    message_reported: 'メッセージの報告',
  },
};
