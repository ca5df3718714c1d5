import {
  ApiError,
  INVITE_DAYS,
  joinLinkUrl,
  type Invite,
  type NewInvite,
  type ResponseOf,
} from '@hanekumi/shared';
import { and, desc, eq, gt, lt, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { linkToken } from '../../utils/linkToken';
import { groups, removals } from '../groups/groups.tables';
import { addMembers } from '../groups/members.service';
import { lockGroup, requireAdmin } from '../groups/roles.service';
import { invites } from './invites.tables';

const isOpen = sql`(${invites.placesLeft} > 0 and ${invites.expiresAt} > now())`;

const openInvites = prepared('open_invites', (db) =>
  db
    .select()
    .from(invites)
    .where(and(eq(invites.groupId, sql.placeholder('groupId')), isOpen))
    .orderBy(desc(invites.expiresAt)),
);

function withUrl(invite: Omit<Invite, 'url'>, appUrl: string): Invite {
  return { ...invite, url: joinLinkUrl(appUrl, 'invite', invite.token) };
}

/** A revoked invite is deleted, so an unknown token reads as expired too. */
function firstOrExpired<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('invite_expired');
  return row;
}

export async function createInvite(
  { db, settings }: Dependencies,
  userId: string,
  { id, groupId, places }: NewInvite,
): Promise<Invite> {
  await requireAdmin(db, groupId, userId);
  const expiresAt = sql`now() + make_interval(days => ${INVITE_DAYS})`;
  const rows = await db
    .insert(invites)
    .values({ id, groupId, places, placesLeft: places, token: linkToken(), expiresAt })
    // A repeated call changes nothing, and gets the invite that the first one made.
    .onConflictDoUpdate({
      target: invites.id,
      set: { groupId },
      setWhere: eq(invites.groupId, groupId),
    })
    .returning();
  return withUrl(firstRow(rows), settings.APP_URL);
}

export async function listOpenInvites(
  { db, settings }: Dependencies,
  userId: string,
  groupId: string,
): Promise<Invite[]> {
  await requireAdmin(db, groupId, userId);
  const rows = await openInvites(db).execute({ groupId });
  return rows.map((invite) => withUrl(invite, settings.APP_URL));
}

export async function revokeInvite(
  db: Database,
  userId: string,
  { groupId, inviteId }: { groupId: string; inviteId: string },
): Promise<void> {
  await requireAdmin(db, groupId, userId);
  await db.delete(invites).where(and(eq(invites.id, inviteId), eq(invites.groupId, groupId)));
}

export async function previewInvite(db: Database, token: string): Promise<{ groupName: string }> {
  const rows = await db
    .select({ groupName: groups.name })
    .from(invites)
    .innerJoin(groups, eq(groups.id, invites.groupId))
    .where(and(eq(invites.token, token), isOpen));
  return firstOrExpired(rows);
}

async function takePlace(tx: Database, token: string, userId: string): Promise<void> {
  const laterRemoval = tx
    .select()
    .from(removals)
    .where(
      and(
        eq(removals.groupId, invites.groupId),
        eq(removals.userId, userId),
        gt(removals.removedAt, invites.createdAt),
      ),
    );
  const taken = await tx
    .update(invites)
    .set({ placesLeft: sql`${invites.placesLeft} - 1` })
    .where(and(eq(invites.token, token), isOpen, notExists(laterRemoval)))
    .returning();
  firstOrExpired(taken);
}

export function acceptInvite(
  db: Database,
  userId: string,
  token: string,
): Promise<ResponseOf<'acceptInvite'>> {
  return db.transaction(async (tx) => {
    const invite = firstOrExpired(await tx.select().from(invites).where(eq(invites.token, token)));
    const group = await lockGroup(tx, invite.groupId);
    const [newcomer] = await addMembers(tx, group.id, [userId]);
    // Finding no place rolls the new membership back.
    if (newcomer) await takePlace(tx, token, userId);
    return { groupId: group.id, groupName: group.name, wasMember: !newcomer };
  });
}

/** A spent invite stays for a month, so that a member who opens it again reaches the group. */
export async function deleteOldInvites(db: Database): Promise<void> {
  await db.delete(invites).where(lt(invites.expiresAt, sql`now() - interval '30 days'`));
}
