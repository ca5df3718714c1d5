import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import { memberships } from '../groups/groups.tables';
import { isMembership } from '../groups/roles.service';
import { blocks, friendships } from './friends.tables';

type UserRef = string | SQLWrapper;

export function isBlock(userId: UserRef, blockedId: UserRef): SQL | undefined {
  return and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId));
}

export function isNotBlocked(readerId: UserRef, personId: UserRef): SQL {
  return sql`not exists (select from ${blocks} where ${isBlock(readerId, personId)})`;
}

export function isRequest(fromId: UserRef, toId: UserRef): SQL | undefined {
  return and(eq(friendships.userId, fromId), eq(friendships.friendId, toId));
}

export function isBetween(oneId: UserRef, otherId: UserRef): SQL | undefined {
  return or(isRequest(oneId, otherId), isRequest(otherId, oneId));
}

export async function shareGroup(db: Database, userId: string, personId: string): Promise<boolean> {
  const theirs = alias(memberships, 'theirs');
  const shared = await db
    .select({ groupId: theirs.groupId })
    .from(theirs)
    .innerJoin(memberships, isMembership(theirs.groupId, userId))
    .where(eq(theirs.userId, personId))
    .limit(1);
  return shared.length > 0;
}
