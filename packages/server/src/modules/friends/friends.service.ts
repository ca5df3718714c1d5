import { ApiError, type Friend, type FriendStatus } from '@hanekumi/shared';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { getAccount } from '../accounts/accounts.service';
import { personColumns, users } from '../accounts/accounts.tables';
import { addMembers } from '../groups/members.service';
import { lockGroup, requireAdmin } from '../groups/roles.service';
import { notify } from '../notifications/notifications.service';
import { blocks, friendships } from './friends.tables';
import { isBetween, isBlock, isNotBlocked, isRequest, shareGroup } from './relations';

const friendsOfUser = prepared('friends_of_user', (db) => {
  const me = sql.placeholder('userId');
  const iAsked = eq(friendships.userId, me);
  const otherId = sql`case when ${iAsked} then ${friendships.friendId} else ${friendships.userId} end`;
  const status = sql<FriendStatus>`case
    when ${friendships.status} = 'accepted' then 'accepted'
    when ${iAsked} then 'sent'
    else 'received' end`;
  return db
    .select({ ...personColumns, status })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherId))
    .where(and(or(iAsked, eq(friendships.friendId, me)), isNotBlocked(me, users.id)))
    .orderBy(users.displayName);
});

export function listFriends(db: Database, userId: string): Promise<Friend[]> {
  return friendsOfUser(db).execute({ userId });
}

/** Two people who ask each other become friends. A blocked person's request is never shown. */
export function sendFriendRequest(
  db: Database,
  userId: string,
  friendId: string,
): Promise<{ status: FriendStatus }> {
  return db.transaction(async (tx) => {
    if (friendId === userId) throw new ApiError('person_is_you');
    if (await tx.$count(blocks, isBlock(userId, friendId))) throw new ApiError('person_blocked');
    const [request] = await tx
      .insert(friendships)
      .values({ userId, friendId, status: 'pending' })
      .onConflictDoNothing()
      .returning();
    if (!request) {
      await tx.update(friendships).set({ status: 'accepted' }).where(isRequest(friendId, userId));
    } else if (!(await tx.$count(blocks, isBlock(friendId, userId)))) {
      const { displayName } = await getAccount(tx, userId);
      await notify(
        tx,
        [friendId],
        { kind: 'friend_request', name: displayName },
        { senderId: userId },
      );
    }
    const pair = firstRow(await tx.select().from(friendships).where(isBetween(userId, friendId)));
    return { status: pair.status === 'pending' ? 'sent' : 'accepted' };
  });
}

export async function requestFellowMember(
  db: Database,
  userId: string,
  personId: string,
): Promise<{ status: FriendStatus }> {
  if (!(await shareGroup(db, userId, personId))) throw new ApiError('not_found');
  return sendFriendRequest(db, userId, personId);
}

export async function acceptFriend(db: Database, userId: string, personId: string): Promise<void> {
  const accepted = await db
    .update(friendships)
    .set({ status: 'accepted' })
    .where(and(isRequest(personId, userId), isNotBlocked(userId, personId)))
    .returning();
  firstRow(accepted);
}

export async function removeFriend(db: Database, userId: string, personId: string): Promise<void> {
  await db.delete(friendships).where(isBetween(userId, personId));
}

export function addFriendsToGroup(
  db: Database,
  userId: string,
  groupId: string,
  friendIds: string[],
): Promise<void> {
  return db.transaction(async (tx) => {
    const group = await lockGroup(tx, groupId);
    await requireAdmin(tx, groupId, userId);
    const statuses = new Map((await listFriends(tx, userId)).map(({ id, status }) => [id, status]));
    if (friendIds.some((id) => statuses.get(id) !== 'accepted')) throw new ApiError('not_a_friend');
    const added = await addMembers(tx, groupId, friendIds);
    await notify(tx, added, { kind: 'added_to_group', groupId, groupName: group.name });
  });
}
