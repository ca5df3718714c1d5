import { ApiError, MAX_GROUP_MEMBERS, MAX_GROUPS_PER_USER, type GroupRole } from '@hanekumi/shared';
import { count, eq, gt, inArray } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { releasePlaces } from '../attendance/waitingList.service';
import { invites } from '../invites/invites.tables';
import { groups, memberships, removals } from './groups.tables';
import {
  isMembership,
  lockGroup,
  requireAdmin,
  requireMember,
  requireOwner,
} from './roles.service';

interface MemberKey {
  groupId: string;
  memberId: string;
}

/** Gives those who were not members yet. Call it in a transaction that has locked the group. */
export async function addMembers(
  tx: Database,
  groupId: string,
  userIds: string[],
  role: GroupRole = 'member',
): Promise<string[]> {
  const added = await tx
    .insert(memberships)
    .values(userIds.map((userId) => ({ groupId, userId, role })))
    .onConflictDoNothing()
    .returning();
  const size = await tx.$count(memberships, eq(memberships.groupId, groupId));
  if (size > MAX_GROUP_MEMBERS) throw new ApiError('group_full');
  const inTooMany = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(inArray(memberships.userId, userIds))
    .groupBy(memberships.userId)
    .having(gt(count(), MAX_GROUPS_PER_USER));
  if (inTooMany.length > 0) throw new ApiError('too_many_groups');
  return added.map(({ userId }) => userId);
}

/** The owner stays a member and an admin, which is why no group is ever without one. */
function protectOwner({ ownerId }: { ownerId: string }, memberId: string): void {
  if (memberId === ownerId) throw new ApiError('owner_must_hand_over');
}

async function writeRole(tx: Database, member: MemberKey, role: GroupRole): Promise<void> {
  const isMember = isMembership(member.groupId, member.memberId);
  firstRow(await tx.update(memberships).set({ role }).where(isMember).returning());
}

/** Returns the role that `userId` had, or undefined if there was no membership. */
export async function endMembership(
  tx: Database,
  groupId: string,
  userId: string,
): Promise<GroupRole | undefined> {
  const [deleted] = await tx.delete(memberships).where(isMembership(groupId, userId)).returning();
  await releasePlaces(tx, groupId, userId);
  return deleted?.role;
}

export function setMemberRole(
  db: Database,
  userId: string,
  member: MemberKey,
  role: GroupRole,
): Promise<void> {
  return db.transaction(async (tx) => {
    const group = await lockGroup(tx, member.groupId);
    await requireAdmin(tx, group.id, userId);
    if (role !== 'admin') protectOwner(group, member.memberId);
    await writeRole(tx, member, role);
  });
}

export function handOverGroup(db: Database, userId: string, heir: MemberKey): Promise<void> {
  return db.transaction(async (tx) => {
    await requireOwner(tx, await lockGroup(tx, heir.groupId), userId);
    await writeRole(tx, heir, 'admin');
    await tx.update(groups).set({ ownerId: heir.memberId }).where(eq(groups.id, heir.groupId));
  });
}

export function removeMember(db: Database, userId: string, member: MemberKey): Promise<void> {
  return db.transaction(async (tx) => {
    const group = await lockGroup(tx, member.groupId);
    await requireAdmin(tx, group.id, userId);
    protectOwner(group, member.memberId);
    const removedRole = await endMembership(tx, group.id, member.memberId);
    if (!removedRole) return;
    // An admin has seen every open invite's token, and could use one from another account.
    if (removedRole === 'admin') await tx.delete(invites).where(eq(invites.groupId, group.id));
    await tx
      .insert(removals)
      .values({ groupId: group.id, userId: member.memberId })
      .onConflictDoUpdate({ target: [removals.groupId, removals.userId], set: { removedAt: now } });
  });
}

export function leaveGroup(db: Database, userId: string, groupId: string): Promise<void> {
  return db.transaction(async (tx) => {
    protectOwner(await lockGroup(tx, groupId), userId);
    await requireMember(tx, groupId, userId);
    await endMembership(tx, groupId, userId);
  });
}
