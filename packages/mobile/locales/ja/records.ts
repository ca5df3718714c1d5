import type { records as english, recordsErrorTexts as englishErrors } from '../en/records';

export const records: typeof english = {
  date: '日付',
  allMonths: '全期間',
  byMonth: '月別',
  deletionOf: '削除：{{label}}',
  incomplete: 'これまでの記録をまだ取得できていません',
  gone: 'この記録は見つかりません',
  goneHint: 'ほかの端末で削除された可能性があります。',
};

export const recordsErrorTexts: typeof englishErrors = {
  too_many_records: '記録が上限の50,000件に達しました。古い記録を削除してください。',
};
