import { ApiError, type OwnedGroup } from '@hanekumi/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { users } from '../accounts/accounts.tables';
import { groups, memberships } from './groups.tables';
import { endMembership } from './members.service';

const outcomeByNextRole = { admin: 'passed_on', member: 'needs_admin', nobody: 'deleted' } as const;

/** What becomes of each group that a user owns if they go. The heir is the admin who joined first. */
export async function planSuccession(
  db: Database,
  userId: string,
): Promise<(OwnedGroup & { heirId: string | null })[]> {
  const next = db
    .select({ userId: memberships.userId, role: memberships.role, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.groupId, groups.id), ne(memberships.userId, userId)))
    .orderBy(memberships.role, memberships.joinedAt, memberships.userId)
    .limit(1)
    .as('next');
  const rows = await db
    .select()
    .from(groups)
    .leftJoinLateral(next, sql`true`)
    .where(eq(groups.ownerId, userId))
    .orderBy(groups.createdAt);
  return rows.map((row) => {
    const heir = row.next?.role === 'admin' ? row.next : null;
    return {
      ...row.groups,
      outcome: outcomeByNextRole[row.next?.role ?? 'nobody'],
      heirId: heir && heir.userId,
      heirName: heir && heir.displayName,
    };
  });
}

export async function leaveEveryGroup(tx: Database, userId: string): Promise<void> {
  const joined = await tx
    .select({ id: groups.id })
    .from(groups)
    .innerJoin(memberships, eq(memberships.groupId, groups.id))
    .where(eq(memberships.userId, userId))
    .orderBy(groups.id)
    .for('no key update', { of: groups });
  for (const { id, outcome, heirId } of await planSuccession(tx, userId)) {
    if (outcome === 'needs_admin') throw new ApiError('only_admin');
    if (heirId) await tx.update(groups).set({ ownerId: heirId }).where(eq(groups.id, id));
    else await tx.delete(groups).where(eq(groups.id, id));
  }
  for (const { id } of joined) await endMembership(tx, id, userId);
}
