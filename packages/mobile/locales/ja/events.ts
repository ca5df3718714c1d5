import type * as english from '../en/events';

export const events: typeof english.events = {
  event: '予定',
  next: '次の予定',
  upcoming: '今後の予定',
  recent: '最近の予定',
  new: '予定を作成',
  personal: '個人',
  onlyYou: '自分だけに表示される予定',
  cancelled: '中止',
  calledOff: '{{day}}の「{{title}}」は中止になりました。',
  awaitsAnswer: '未回答の予定があります',
  courts_one: 'コート{{count}}面',
  courts_other: 'コート{{count}}面',
  capacity: '定員{{capacity}}人',
  deadline: '回答期限 {{deadline}}',
  makePairings: '組み合わせを作る',
  gone: 'この予定は表示できません',
  goneHint: '削除されたか、参加していないグループの予定です。',
  copy: '別の日にコピー',
  cancel: {
    label: '予定を中止',
    question: 'この予定を中止しますか？',
    effect: 'メンバーに通知されます。回答は残るので、あとで元に戻せます。',
  },
  restore: {
    label: '中止を取り消す',
    question: '中止を取り消しますか？',
    effect: 'メンバーに通知され、これまでの回答が有効に戻ります。',
  },
  delete: {
    label: '予定を削除',
    question: 'この予定を削除しますか？',
    effect: '出欠の回答も削除され、元に戻せません。',
  },
  empty: {
    title: '今後の予定はありません',
    noGroup: 'グループを作るか、招待リンクから参加しましょう。',
    createGroup: 'グループを作る',
    admin: '練習の予定を作ると、すぐに出欠を集められます。',
    member: '管理者が予定を作るとお知らせが届きます。',
  },
};

export const eventsErrorTexts: typeof english.eventsErrorTexts = {
  event_ends_before_start: '終了は開始より後にしてください。',
  event_too_long: '予定の長さは14日までです。',
  answer_deadline_after_start: '回答期限は開始より前にしてください。',
  event_edit_conflict: '編集中に予定が変更されたため、保存していません。入力内容は残っています。',
  too_many_events: '今後の予定は400件までです。不要な予定を削除してください。',
  event_cancelled: 'この予定は中止になりました。',
  event_ended: 'この予定は終了しています。変更は管理者に依頼してください。',
  answers_closed: '回答期限を過ぎています。変更は管理者に依頼してください。',
  roster_full: '名簿に登録できるのは300人までです。',
};
