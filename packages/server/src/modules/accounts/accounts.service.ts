import type { Account, Language, Profile } from '@hanekumi/shared';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { users } from './accounts.tables';

const accountById = prepared('account_by_id', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getAccount(db: Database, userId: string): Promise<Account> {
  return firstRow(await accountById(db).execute({ userId }));
}

/** The account that belongs to a verified address, made on first use. */
export async function findOrCreateAccount(db: Database, email: string | null): Promise<Account> {
  const rows = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return firstRow(rows);
}

export async function saveProfile(
  db: Database,
  userId: string,
  profile: Profile,
): Promise<Account> {
  return firstRow(await db.update(users).set(profile).where(eq(users.id, userId)).returning());
}

export async function saveLanguage(
  db: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await db.update(users).set({ language }).where(eq(users.id, userId));
}
