import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { collections } from './collections';
import { recordClocks, recordStates } from './records.tables';

export const recordPrivacy: PersonalData = {
  name: 'records',
  tables: [recordClocks, recordStates, ...Object.values(collections).map(({ table }) => table)],
  async export(db, userId) {
    const records: Record<string, unknown[]> = {};
    for (const [type, { table }] of Object.entries(collections)) {
      records[type] = await db.select().from(table).where(eq(table.userId, userId));
    }
    return records;
  },
};
