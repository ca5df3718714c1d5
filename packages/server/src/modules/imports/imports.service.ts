import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { pendingImports } from './imports.tables';

export interface PendingImport<Item> {
  fileName: string;
  items: Item[];
  skippedSheets: string[];
}

interface ImportKey {
  id: string;
  /** Only the importer that read the items knows their shape. */
  importer: string;
}

const hasKey = ({ id, importer }: ImportKey): SQL | undefined =>
  and(eq(pendingImports.id, id), eq(pendingImports.importer, importer));

export async function holdImport(
  db: Database,
  importer: string,
  pending: PendingImport<unknown>,
): Promise<string> {
  const insert = db.insert(pendingImports).values({ importer, ...pending });
  return firstRow(await insert.returning({ id: pendingImports.id })).id;
}

export async function getImport<Item>(db: Database, key: ImportKey): Promise<PendingImport<Item>> {
  const pending = firstRow(await db.select().from(pendingImports).where(hasKey(key)));
  return { ...pending, items: pending.items as Item[] };
}

/** Saves every item or none, and at most once. Gives the number of items. */
export function commitImport<Item>(
  db: Database,
  key: ImportKey,
  save: (tx: Database, items: Item[]) => Promise<unknown>,
): Promise<number> {
  return db.transaction(async (tx) => {
    const { items } = firstRow(await tx.delete(pendingImports).where(hasKey(key)).returning());
    await save(tx, items as Item[]);
    return items.length;
  });
}

export async function deleteAbandonedImports(db: Database): Promise<void> {
  await db
    .delete(pendingImports)
    .where(lt(pendingImports.createdAt, sql`now() - interval '1 day'`));
}
