const PAGE_SIZE = 50;

export interface Paged<Item> {
  items: Item[];
  hasMore: boolean;
}

interface OrderedQuery<Item> {
  limit(rows: number): { offset(rows: number): PromiseLike<Item[]> };
}

/** One numbered page of an ordered query, counted from 1. */
export async function readPage<Item>(
  query: OrderedQuery<Item>,
  page: number,
): Promise<Paged<Item>> {
  const rows = await query.limit(PAGE_SIZE + 1).offset((page - 1) * PAGE_SIZE);
  return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
