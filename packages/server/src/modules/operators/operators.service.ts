import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { findOrCreateAccount } from '../accounts/accounts.service';
import { users } from '../accounts/accounts.tables';
import { operators } from './operators.tables';

/** The address need not have signed in yet. */
export async function grantOperator(db: Database, email: string): Promise<void> {
  const account = await findOrCreateAccount(db, email);
  await db.insert(operators).values({ userId: account.id }).onConflictDoNothing();
}

/** Answers whether the address was an operator's. */
export async function revokeOperator(db: Database, email: string): Promise<boolean> {
  const account = db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const { rowCount } = await db.delete(operators).where(inArray(operators.userId, account));
  return Boolean(rowCount);
}

/** Nothing, unless the user is an operator. */
export async function findOperatorEmail(db: Database, userId: string): Promise<string | undefined> {
  const [operator] = await db
    .select({ email: users.email })
    .from(operators)
    .innerJoin(users, eq(users.id, operators.userId))
    .where(eq(operators.userId, userId));
  return operator?.email ?? undefined;
}
