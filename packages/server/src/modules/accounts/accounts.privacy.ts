import { eq } from 'drizzle-orm';
import type { PersonalData } from '../privacy/personalData';
import { getAccount } from './accounts.service';
import { identities, sessions, users } from './accounts.tables';

export const accountPrivacy: PersonalData = {
  name: 'account',
  tables: [users, sessions, identities],
  export: async (db, userId) => ({
    ...(await getAccount(db, userId)),
    sessions: await db
      .select({ lastUsedAt: sessions.lastUsedAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    identities: await db
      .select({ issuer: identities.issuer, subject: identities.subject })
      .from(identities)
      .where(eq(identities.userId, userId)),
  }),
};
