const BATCH_SIZE = 1000;

/** Splits rows so that no statement passes PostgreSQL's limit on parameters. */
export function* insertBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows.slice(start, start + BATCH_SIZE);
  }
}
