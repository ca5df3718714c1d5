import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  legend: { attending: '参加', group: 'グループの予定', personal: '個人の予定' },
  personalEvent: '個人の予定',
  emptyDay: 'この日の予定はありません',
  emptyDayHint: '右上の＋から追加できます。',
  laterInMonth: 'この先の予定',
  download: 'カレンダーに追加（.ics）',
  permissionDenied:
    'カレンダーへのアクセスが許可されていないため、参加する予定は端末のカレンダーに追加されません。',
};
