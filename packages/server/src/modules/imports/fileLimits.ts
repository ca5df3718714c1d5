export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Counts the rows that have a value, over all sheets. */
export const MAX_FILLED_ROWS = 100_000;

export const fileTooLarge = {
  en: 'The file is too large. The limit is 10 MB: split it and import the parts.',
  ja: 'ファイルが大きすぎます。上限は10MBです。分割して取り込んでください。',
};

export const tooManyRows = {
  en: 'The file has more than 100,000 rows. Split it and import the parts.',
  ja: '10万行を超えています。分割して取り込んでください。',
};
