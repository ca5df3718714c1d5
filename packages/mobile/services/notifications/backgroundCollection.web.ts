/** A closed tab runs nothing, so what it misses goes by mail. */
export function scheduleBackgroundCollection(): Promise<void> {
  return Promise.resolve();
}
