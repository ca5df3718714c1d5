import type { Account, Session } from '@hanekumi/shared';
import { and, eq, not, sql } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import type { Caller } from '../../http/router';
import { hashToken, randomToken } from '../../utils/secrets';
import { sessions } from './accounts.tables';

const isExpired = sql`(${sessions.lastUsedAt} < now() - interval '90 days')`;

const liveSession = prepared('live_session', (db) =>
  db
    .select({
      userId: sessions.userId,
      // Recording every use would turn each read into a write.
      needsTouch: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
    })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired))),
);

export async function openSession(db: Database, account: Account): Promise<Session> {
  const token = randomToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId: account.id });
  return { token, account };
}

export async function findSession(db: Database, token: string): Promise<Caller | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await liveSession(db).execute({ tokenHash });
  if (session?.needsTouch) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session && { userId: session.userId, tokenHash };
}

export async function revokeSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(isExpired);
}
