import type { Database } from '../../db/connection';
import { eraseAccount } from '../accounts/erasure.service';
import { personalDataSources } from './personalDataSources';

const EXPORT_VERSION = 1;

export function exportMyData(db: Database, userId: string): Promise<Record<string, unknown>> {
  return db.transaction(
    async (tx) => {
      const data: Record<string, unknown> = {
        version: EXPORT_VERSION,
        exportedAt: new Date().toISOString(),
      };
      for (const source of personalDataSources) data[source.name] = await source.export(tx, userId);
      return data;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export function deleteAccount(db: Database, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    for (const source of personalDataSources) await source.beforeDeletion?.(tx, userId);
    await eraseAccount(tx, userId);
  });
}
