import { ApiError, type NamedPerson } from '@hanekumi/shared';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { users } from '../accounts/accounts.tables';
import { chatMessages } from '../chat/chat.tables';
import { memberships } from '../groups/groups.tables';
import { isMembership } from '../groups/roles.service';
import { removeFriend } from './friends.service';
import { blocks, friendships } from './friends.tables';
import { isBetween, isBlock, shareGroup } from './relations';

/** The list of blocked people shows names, so only someone whose name is known can go on it. */
async function hasMet(db: Database, userId: string, personId: string): Promise<boolean> {
  if (await shareGroup(db, userId, personId)) return true;
  if (await db.$count(friendships, isBetween(userId, personId))) return true;
  if (await db.$count(blocks, isBlock(userId, personId))) return true;
  const readable = await db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .innerJoin(memberships, isMembership(chatMessages.groupId, userId))
    .where(eq(chatMessages.userId, personId))
    .limit(1);
  return readable.length > 0;
}

const blockedPeople = prepared('blocked_people', (db) =>
  db
    .select({ id: users.id, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, sql.placeholder('userId')))
    .orderBy(users.displayName),
);

export function listBlockedPeople(db: Database, userId: string): Promise<NamedPerson[]> {
  return blockedPeople(db).execute({ userId });
}

export function blockPerson(db: Database, userId: string, personId: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (personId === userId) throw new ApiError('person_is_you');
    if (!(await hasMet(tx, userId, personId))) throw new ApiError('not_found');
    await tx.insert(blocks).values({ userId, blockedId: personId }).onConflictDoNothing();
    await removeFriend(tx, userId, personId);
  });
}

export async function unblockPerson(db: Database, userId: string, personId: string): Promise<void> {
  await db.delete(blocks).where(isBlock(userId, personId));
}
