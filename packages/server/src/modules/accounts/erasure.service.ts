import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { signInCodes, users } from './accounts.tables';

/** Foreign keys take the user's other rows along, or strip the user from those that stay. */
export async function eraseAccount(tx: Database, userId: string): Promise<void> {
  const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
  if (user?.email) await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
}
