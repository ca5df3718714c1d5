/** `[6, 7, 6]` gives `6–7`, and equal values give one number. */
export function formatRange(values: number[]): string {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return min === max ? String(min) : `${min}–${max}`;
}
