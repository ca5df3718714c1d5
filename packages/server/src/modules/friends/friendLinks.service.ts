import {
  ApiError,
  joinLinkUrl,
  type FriendStatus,
  type NamedPerson,
  type ResponseOf,
} from '@hanekumi/shared';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { linkToken } from '../../utils/linkToken';
import { personColumns, users } from '../accounts/accounts.tables';
import { sendFriendRequest } from './friends.service';
import { friendLinks } from './friends.tables';

/** The user's link, made on first use. Renewing it ends the old one. */
export async function ensureFriendLink(
  { db, settings }: Dependencies,
  userId: string,
  { renew }: { renew: boolean },
): Promise<ResponseOf<'getFriendLink'>> {
  const fresh = { userId, token: linkToken() };
  const rows = await db
    .insert(friendLinks)
    .values(fresh)
    .onConflictDoUpdate({ target: friendLinks.userId, set: renew ? fresh : { userId } })
    .returning();
  const { token } = firstRow(rows);
  return { token, url: joinLinkUrl(settings.APP_URL, 'friend', token) };
}

export async function findLinkOwner(db: Database, token: string): Promise<NamedPerson> {
  const [owner] = await db
    .select(personColumns)
    .from(friendLinks)
    .innerJoin(users, eq(users.id, friendLinks.userId))
    .where(eq(friendLinks.token, token));
  if (!owner) throw new ApiError('friend_link_expired');
  return owner;
}

export async function requestFriendByLink(
  db: Database,
  userId: string,
  token: string,
): Promise<{ status: FriendStatus }> {
  return sendFriendRequest(db, userId, (await findLinkOwner(db, token)).id);
}
