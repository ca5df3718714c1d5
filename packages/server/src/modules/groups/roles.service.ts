import { ApiError, type GroupRole } from '@hanekumi/shared';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { groups, memberships } from './groups.tables';

type GroupRow = typeof groups.$inferSelect;

export function isMembership(
  groupId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));
}

/** A condition for a query that does not join `memberships`. */
export function hasMembership(groupId: SQLWrapper, userId: string): SQL {
  return sql`exists (select from ${memberships} where ${isMembership(groupId, userId)})`;
}

export function listAdmins(db: Database, groupId: string): Promise<{ userId: string }[]> {
  return db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.role, 'admin')));
}

const roleInGroup = prepared('role_in_group', (db) =>
  db
    .select({ role: memberships.role })
    .from(memberships)
    .where(isMembership(sql.placeholder('groupId'), sql.placeholder('userId'))),
);

/** To an outsider, a group does not exist. */
export async function requireMember(
  db: Database,
  groupId: string,
  userId: string,
): Promise<GroupRole> {
  return firstRow(await roleInGroup(db).execute({ groupId, userId })).role;
}

export async function requireAdmin(db: Database, groupId: string, userId: string): Promise<void> {
  if ((await requireMember(db, groupId, userId)) !== 'admin') throw new ApiError('forbidden');
}

export async function requireOwner(db: Database, group: GroupRow, userId: string): Promise<void> {
  await requireMember(db, group.id, userId);
  if (group.ownerId !== userId) throw new ApiError('forbidden');
}

/** Changes of members and roles take turns, so each checks what the one before it left. */
export async function lockGroup(tx: Database, groupId: string): Promise<GroupRow> {
  return firstRow(
    await tx.select().from(groups).where(eq(groups.id, groupId)).for('no key update'),
  );
}
