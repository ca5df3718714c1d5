import type { Language } from '../api/fields';
import type { ChangedField, NoticeKind } from '../contract/notifications';

interface Wording {
  titles: Record<NoticeKind, string>;
  fieldNames: Record<ChangedField, string>;
  listSeparator: string;
  listChanges(fieldList: string): string;
  andMore(count: number): string;
  video_done: string;
  video_failed: string;
}

export const noticeWording: Record<Language, Wording> = {
  en: {
    titles: {
      event_created: 'New event',
      event_changed: 'Event changed',
      event_cancelled: 'Event cancelled',
      waitlist_promoted: 'A place opened up: you are in',
      roster_promoted: 'A place opened up for someone on the roster',
      answer_reminder: 'Are you coming?',
      video_done: 'Your video is ready',
      video_failed: 'Your video could not be cut',
      friend_request: 'Friend request',
      added_to_group: 'You were added to a group',
      chat_message: 'New chat messages',
      message_reported: 'A chat message was reported',
    },
    fieldNames: {
      cancellation: 'no longer cancelled',
      time: 'date or time',
      venue: 'venue',
      title: 'title',
      deadline: 'answer deadline',
      capacity: 'capacity',
      courts: 'courts',
      notes: 'notes',
    },
    listSeparator: ', ',
    listChanges: (fieldList) => `Changed: ${fieldList}`,
    andMore: (count) => ` and ${count} more`,
    video_done: 'Preview the rallies and save them.',
    video_failed: 'Open it to see why.',
  },
  ja: {
    titles: {
      event_created: '新しい予定が追加されました',
      event_changed: '予定が変更されました',
      event_cancelled: '予定が中止になりました',
      waitlist_promoted: '空きが出て、参加が確定しました',
      roster_promoted: '名簿メンバーの参加が繰り上げで確定しました',
      answer_reminder: '出欠を回答してください',
      video_done: '動画のカットが完了しました',
      video_failed: '動画をカットできませんでした',
      friend_request: '友だち申請が届きました',
      added_to_group: 'グループに追加されました',
      chat_message: '新着メッセージがあります',
      message_reported: 'メッセージが報告されました',
    },
    fieldNames: {
      cancellation: '中止の取り消し',
      time: '日時',
      venue: '会場',
      title: 'タイトル',
      deadline: '回答期限',
      capacity: '定員',
      courts: 'コート数',
      notes: 'メモ',
    },
    listSeparator: '、',
    listChanges: (fieldList) => `変更点：${fieldList}`,
    andMore: (count) => ` ほか${count}件`,
    video_done: 'ラリーを確認して保存できます。',
    video_failed: '開いて理由を確認してください。',
  },
};
