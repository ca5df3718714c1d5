interface RecordState {
  generation: number;
  deleted: boolean;
}

/**
 * Whether a write takes effect. Within a generation a deletion is final, so an edit that waited on
 * another device cannot bring the record back. Undo writes the next generation, which a repeat of
 * the old deletion cannot touch.
 */
export function supersedes(generation: number, held: RecordState | undefined): boolean {
  if (!held) return true;
  return held.deleted ? generation > held.generation : generation >= held.generation;
}

interface Dated {
  date?: string;
  createdAt: string;
}

const descending = (a = '', b = ''): number => Number(a < b) - Number(a > b);

export function newestRecordFirst(a: Dated, b: Dated): number {
  return descending(a.date, b.date) || descending(a.createdAt, b.createdAt);
}
