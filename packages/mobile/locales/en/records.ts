export const records = {
  date: 'Date',
  allMonths: 'All months',
  byMonth: 'By month',
  deletionOf: 'Deletion: {{label}}',
  incomplete: 'Your earlier records have not reached this device yet',
  gone: 'This record is not here',
  goneHint: 'It may have been deleted on another device.',
};

export const recordsErrorTexts = {
  too_many_records: 'You have reached 50,000 records. Delete some old ones to add more.',
};
