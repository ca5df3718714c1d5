import { ApiError } from '@hanekumi/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { memberships } from './groups.tables';

type Role = typeof memberships.$inferSelect.role;

const roleInGroup = prepared('role_in_group', (db) =>
  db
    .select({ role: memberships.role })
    .from(memberships)
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

/** To an outsider, a group does not exist. */
export async function requireMember(db: Database, groupId: string, userId: string): Promise<Role> {
  return firstRow(await roleInGroup(db).execute({ groupId, userId })).role;
}

export async function requireAdmin(db: Database, groupId: string, userId: string): Promise<void> {
  if ((await requireMember(db, groupId, userId)) !== 'admin') throw new ApiError('forbidden');
}
