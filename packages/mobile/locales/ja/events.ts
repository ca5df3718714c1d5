import type * as english from '../en/events';

export const eventsErrorTexts: typeof english.eventsErrorTexts = {
  event_ends_before_start: '終了は開始より後にしてください。',
  event_too_long: '予定の長さは14日までです。',
  answer_deadline_after_start: '回答期限は開始より前にしてください。',
  too_many_events: '今後の予定は400件までです。不要な予定を削除してください。',
  event_cancelled: 'この予定は中止になりました。',
  answers_closed: '回答期限を過ぎています。変更は管理者に依頼してください。',
  roster_full: '名簿に登録できるのは300人までです。',
};
