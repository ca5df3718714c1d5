import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { operators } from './operators.tables';

export const operatorPrivacy: PersonalData = {
  name: 'isOperator',
  tables: [operators],
  export: async (db, userId) => (await db.$count(operators, eq(operators.userId, userId))) > 0,
};
