import type { Group, GroupSummary } from '@hanekumi/shared';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import { aggregateJsonArray } from '../../db/json';
import { firstRow, prepared } from '../../db/queries';
import { personColumns, users } from '../accounts/accounts.tables';
import { notifyGroupDeletion } from '../events/eventNotices.service';
import { groups, memberships } from './groups.tables';
import { addMembers } from './members.service';
import { lockGroup, requireAdmin, requireOwner } from './roles.service';

const mine = alias(memberships, 'mine');
const groupColumns = { id: groups.id, name: groups.name, ownerId: groups.ownerId, role: mine.role };

const groupsOfUser = prepared('groups_of_user', (db) =>
  db
    .select({
      ...groupColumns,
      memberCount: db.$count(memberships, eq(memberships.groupId, groups.id)),
    })
    .from(mine)
    .innerJoin(groups, eq(groups.id, mine.groupId))
    .where(eq(mine.userId, sql.placeholder('userId')))
    .orderBy(mine.joinedAt),
);

const groupWithMembers = prepared('group_with_members', (db) =>
  db
    .select({
      ...groupColumns,
      members: aggregateJsonArray(
        { ...personColumns, role: memberships.role },
        memberships.role,
        memberships.joinedAt,
        users.displayName,
      ),
    })
    .from(mine)
    .innerJoin(groups, eq(groups.id, mine.groupId))
    .innerJoin(memberships, eq(memberships.groupId, mine.groupId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(eq(mine.groupId, sql.placeholder('groupId')), eq(mine.userId, sql.placeholder('userId'))),
    )
    .groupBy(groups.id, mine.role),
);

export function listGroups(db: Database, userId: string): Promise<GroupSummary[]> {
  return groupsOfUser(db).execute({ userId });
}

export async function getGroup(db: Database, userId: string, groupId: string): Promise<Group> {
  return firstRow(await groupWithMembers(db).execute({ groupId, userId }));
}

export async function createGroup(
  db: Database,
  userId: string,
  { id, name }: { id: string; name: string },
): Promise<Group> {
  await db.transaction(async (tx) => {
    const [created] = await tx
      .insert(groups)
      .values({ id, name, ownerId: userId })
      .onConflictDoNothing()
      .returning();
    if (created) await addMembers(tx, id, [userId], 'admin');
  });
  return getGroup(db, userId, id);
}

export async function renameGroup(
  db: Database,
  userId: string,
  groupId: string,
  name: string,
): Promise<void> {
  await requireAdmin(db, groupId, userId);
  await db.update(groups).set({ name }).where(eq(groups.id, groupId));
}

export function deleteGroup(db: Database, userId: string, groupId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await requireOwner(tx, await lockGroup(tx, groupId), userId);
    await notifyGroupDeletion(tx, groupId, userId);
    await tx.delete(groups).where(eq(groups.id, groupId));
  });
}
