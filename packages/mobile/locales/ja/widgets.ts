import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  headings: { nextEvent: '次の予定', restring: '張り替えから', monthMatches: '今月の試合' },
  today: '今日',
  tomorrow: '明日',
  noEvents: '予定はありません',
  openCalendar: 'カレンダーを開く',
  days_one: '日',
  days_other: '日',
  matches_one: '試合',
  matches_other: '試合',
  signIn: '羽組にログインすると表示されます',
  openToUpdate: '羽組を開くと更新されます',
};
